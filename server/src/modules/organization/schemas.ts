import { z } from 'zod';
import { nameSchema, timezoneSchema } from '../../http/fields.ts';

const phoneSchema = z
    .string()
    .trim()
    .max(32)
    .regex(/^\+?[ ().-]*(\d[ ().-]*){2,}$/, 'Expected a phone number such as +1 (555) 010-0199');

export const organizationChangesSchema = z
    .strictObject({
        name: nameSchema,
        timezone: timezoneSchema,
        placeCheckinEnabled: z.boolean(),
        weeklyCheckinEnabled: z.boolean(),
        weeklyDueWeekday: z.int().min(1).max(7),
        crisisPhone: phoneSchema,
        emergencyPhone: phoneSchema,
        programPhone: phoneSchema.nullable(),
    })
    .partial()
    .meta({ id: 'OrganizationChanges' });

export const organizationSummarySchema = z
    .object({
        houseCount: z.int(),
        memberCount: z.int(),
        staffCount: z.int(),
        invitedCount: z.int(),
        withoutCoachCount: z.int(),
    })
    .meta({ id: 'OrganizationSummary', description: 'No count includes deactivated users.' });

export const timezoneOptionSchema = z
    .object({
        name: z.string().meta({ example: 'America/New_York' }),
        genericName: z.string().meta({ example: 'Eastern Time' }),
        offsetMinutes: z.number(),
    })
    .meta({ id: 'TimezoneOption' });

export type OrganizationChanges = z.infer<typeof organizationChangesSchema>;
export type OrganizationSummary = z.infer<typeof organizationSummarySchema>;
export type TimezoneOption = z.infer<typeof timezoneOptionSchema>;
