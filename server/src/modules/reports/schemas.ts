import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/fields.ts';
import { DAY_MS } from '../../utils/durations.ts';

const MAX_RANGE_DAYS = 366;

export const reportRangeSchema = z
    .object({ from: dateSchema, to: dateSchema })
    .refine(
        ({ from, to }) => from <= to && Date.parse(to) - Date.parse(from) < MAX_RANGE_DAYS * DAY_MS,
        {
            path: ['to'],
            message: `Expected a range of 1 to ${MAX_RANGE_DAYS} days`,
        },
    );

const periodShape = {
    from: dateSchema,
    to: dateSchema,
    activeMemberCount: z.int().meta({ description: 'Active on at least one day of the period.' }),
    checkInCount: z.int().meta({ description: 'Daily check-ins, which the averages also use.' }),
    checkInRate: z.number().nullable().meta({
        description:
            "From 0 to 1, over members' whole active days: today, and the days of joining and deactivation, are excluded.",
    }),
    averageMood: z.number().nullable(),
    averageCraving: z.number().nullable(),
    averageSleepHours: z.number().nullable(),
};

const reportPeriodSchema = z.object(periodShape).meta({ id: 'ReportPeriod' });

const reportSectionSchema = z
    .object({
        ...periodShape,
        weeks: z
            .array(reportPeriodSchema)
            .meta({ description: 'ISO weeks, clipped to the range.' }),
        alertCounts: z
            .object({ highCraving: z.int(), lowMoodStreak: z.int(), missedCheckin: z.int() })
            .meta({ description: 'Alerts opened in the range.' }),
        medianAcknowledgeMinutes: z.number().nullable().meta({
            description: 'From opening an alert until staff first acknowledged or resolved it.',
        }),
    })
    .meta({ id: 'ReportSection' });

export const reportSchema = z
    .object({
        program: reportSectionSchema,
        houses: z
            .array(
                z.object({
                    houseId: idSchema.nullable(),
                    houseName: z.string().nullable(),
                    section: reportSectionSchema,
                }),
            )
            .meta({ description: "By the members' current house; null for members without one." }),
    })
    .meta({ id: 'Report' });

export type ReportRange = z.infer<typeof reportRangeSchema>;
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;
export type ReportSection = z.infer<typeof reportSectionSchema>;
export type Report = z.infer<typeof reportSchema>;
