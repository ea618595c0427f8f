import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { alertTypeSchema } from '../alerts/schemas.ts';
import { userStatusSchema } from '../me/schemas.ts';

export const memberSchema = z
    .object({
        id: idSchema,
        displayName: z.string(),
        status: userStatusSchema,
        houseId: idSchema.nullable(),
        houseName: z.string().nullable(),
        lastCheckInAt: instantSchema.nullable(),
        hasCheckedInToday: z.boolean().meta({ description: 'Counts the daily check-in only.' }),
        sobrietyStartDate: dateSchema.nullable(),
        daysSober: z.int().nullable(),
        alertTypes: z
            .array(alertTypeSchema)
            .meta({ description: 'Of the unresolved alerts, most urgent first.' }),
    })
    .meta({ id: 'Member' });

const totalsSchema = z
    .object({
        localDate: dateSchema,
        memberCount: z.int(),
        checkedInCount: z.int(),
        needsSupportCount: z.int(),
    })
    .meta({
        id: 'RosterTotals',
        description: "Of the caller's whole scope, whatever the filters.",
    });

export const rosterPageSchema = createPageSchema(memberSchema)
    .extend({ totals: totalsSchema })
    .meta({ id: 'RosterPage' });

export const rosterQuerySchema = pageQuerySchema.extend({
    search: createTextSchema(120).trim().optional(),
    houseId: idSchema.optional(),
    needsSupport: z.enum(['true', 'false']).optional(),
});

export type Member = z.infer<typeof memberSchema>;
export type RosterPage = z.infer<typeof rosterPageSchema>;
export type RosterQuery = z.infer<typeof rosterQuerySchema>;
