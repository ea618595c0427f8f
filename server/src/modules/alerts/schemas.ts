import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, noteSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';

export const MAX_OCCURRENCE_COUNT = 14;

export const alertTypeSchema = z
    .enum(['high_craving', 'low_mood_streak', 'missed_checkin'])
    .meta({ id: 'AlertType' });

const occurrenceSchema = z
    .object({
        localDate: dateSchema,
        checkInId: idSchema.nullable().meta({
            description: 'For a missed date, null unless its check-in arrived late.',
        }),
        mood: z.int().nullable(),
        craving: z.int().nullable(),
        sleepHours: z.number().nullable(),
    })
    .meta({ id: 'AlertOccurrence', description: 'The values as they were when they alerted.' });

export const alertSchema = z
    .object({
        id: idSchema,
        memberId: idSchema,
        memberName: z.string(),
        type: alertTypeSchema,
        status: z.enum(['open', 'acknowledged', 'resolved']),
        note: z.string().nullable(),
        occurrences: z.array(occurrenceSchema).meta({
            description: `The latest ${MAX_OCCURRENCE_COUNT}, newest first.`,
        }),
        occurrenceCount: z.int(),
        createdAt: instantSchema,
        lastOccurredAt: instantSchema,
        acknowledgedAt: instantSchema.nullable(),
        acknowledgedById: idSchema.nullable(),
        acknowledgedByName: z.string().nullable(),
        resolvedAt: instantSchema.nullable(),
        resolvedById: idSchema.nullable(),
        resolvedByName: z.string().nullable(),
        isAutoResolved: z.boolean(),
    })
    .meta({ id: 'Alert' });

export const alertPageSchema = createPageSchema(alertSchema)
    .extend({
        openCount: z.int().meta({ description: "The unresolved alerts in the caller's scope." }),
    })
    .meta({ id: 'AlertPage' });

export const alertListQuerySchema = pageQuerySchema.extend({
    status: z.enum(['unresolved', 'resolved']).default('unresolved'),
});

export const alertUpdateSchema = z
    .object({
        status: z.enum(['acknowledged', 'resolved']),
        note: noteSchema.nullish(),
        occurrenceCount: z.int().min(0).optional().meta({
            description:
                'The count that the caller saw. Another count is refused as alert_changed.',
        }),
    })
    .meta({ id: 'AlertUpdate' });

export type Alert = z.infer<typeof alertSchema>;
export type AlertPage = z.infer<typeof alertPageSchema>;
export type AlertListQuery = z.infer<typeof alertListQuerySchema>;
export type AlertUpdate = z.infer<typeof alertUpdateSchema>;
