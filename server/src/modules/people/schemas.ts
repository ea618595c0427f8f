import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { inviteSchema } from '../invites/schemas.ts';
import { roleSchema, userSchema, userStatusSchema } from '../me/schemas.ts';

export const personSchema = z
    .object({
        ...userSchema.shape,
        coachedMemberCount: z
            .int()
            .meta({ description: 'Invited and active members whose coach this person is.' }),
        invite: z
            .object(inviteSchema.pick({ id: true, status: true, expiresAt: true }).shape)
            .nullable()
            .meta({ description: 'The latest invite.' }),
    })
    .meta({ id: 'Person' });

export const coachSchema = personSchema
    .pick({ id: true, displayName: true, role: true, status: true, coachedMemberCount: true })
    .meta({ id: 'Coach' });

export const peopleQuerySchema = pageQuerySchema.extend({
    search: createTextSchema(254).trim().optional().meta({ description: 'In the name or email.' }),
    role: roleSchema.optional(),
    status: userStatusSchema.optional(),
    coach: z.literal('none').optional().meta({ description: 'Only members who need a coach.' }),
});

export const userParamsSchema = z.object({ userId: idSchema });

export const personChangesSchema = z
    .strictObject({
        role: roleSchema,
        status: z.enum(['active', 'deactivated']).meta({
            description: 'Reactivating a person who never accepted an invite makes them invited.',
        }),
        houseId: idSchema.nullable(),
        coachId: idSchema.nullable(),
        successorCoachId: idSchema.nullable().meta({
            description:
                'Takes over the members when the change ends their coaching, and is required then. Null leaves them without a coach.',
        }),
    })
    .partial()
    .meta({ id: 'PersonChanges' });

export type Person = z.infer<typeof personSchema>;
export type Coach = z.infer<typeof coachSchema>;
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;
export type PersonChanges = z.infer<typeof personChangesSchema>;
