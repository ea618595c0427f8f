import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';

export const roleSchema = z
    .enum(['member', 'coach', 'house_manager', 'admin'])
    .meta({ id: 'Role' });
export const userStatusSchema = z
    .enum(['invited', 'active', 'deactivated'])
    .meta({ id: 'UserStatus' });

export const userSchema = z
    .object({
        id: idSchema,
        orgId: idSchema,
        role: roleSchema,
        status: userStatusSchema,
        email: z.string(),
        displayName: z.string(),
        houseId: idSchema.nullable(),
        houseName: z.string().nullable(),
        coachId: idSchema.nullable(),
        coachName: z.string().nullable(),
        createdAt: instantSchema,
    })
    .meta({ id: 'User' });

export const organizationSchema = z
    .object({
        id: idSchema,
        name: z.string(),
        timezone: z.string(),
        placeCheckinEnabled: z.boolean(),
        weeklyCheckinEnabled: z.boolean(),
        weeklyDueWeekday: z.int().min(1).max(7),
        crisisPhone: z.string(),
        emergencyPhone: z.string(),
        programPhone: z.string().nullable(),
        utcOffsets: z
            .array(z.object({ startsAt: instantSchema, offsetMinutes: z.number() }))
            .meta({ description: "The zone's offsets for the surrounding year, oldest first." }),
    })
    .meta({ id: 'Organization' });

export type User = z.infer<typeof userSchema>;
export type Organization = z.infer<typeof organizationSchema>;
