import { z } from 'zod';
import { emailSchema, idSchema, instantSchema, nameSchema } from '../../http/fields.ts';
import { roleSchema } from '../me/schemas.ts';

export const inviteeSchema = z.object({
    email: emailSchema,
    role: roleSchema,
    displayName: nameSchema.optional(),
    houseId: idSchema.nullish(),
    coachId: idSchema.nullish(),
});

export const inviteSchema = z
    .object({
        id: idSchema,
        orgId: idSchema,
        userId: idSchema,
        email: z.string(),
        role: roleSchema,
        displayName: z.string(),
        houseId: idSchema.nullable(),
        coachId: idSchema.nullable(),
        status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
        expiresAt: instantSchema,
        link: z.string().meta({ description: 'Returned once: only its hash is stored.' }),
    })
    .meta({ id: 'Invite' });

export const invitePreviewSchema = z
    .object({
        organizationName: z.string(),
        email: z.string(),
        role: roleSchema,
        displayName: z.string().nullable().meta({ description: 'Null when the invite gave none.' }),
    })
    .meta({ id: 'InvitePreview' });

export type Invitee = z.infer<typeof inviteeSchema>;
export type Invite = z.infer<typeof inviteSchema>;
