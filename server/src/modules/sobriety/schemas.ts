import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';

const sobrietyPeriodSchema = z
    .object({
        id: idSchema,
        startDate: dateSchema,
        endedAt: dateSchema.nullable().meta({ description: "The next period's startDate." }),
        updatedAt: instantSchema,
    })
    .meta({ id: 'SobrietyPeriod' });

export const sobrietyPeriodListSchema = createPageSchema(sobrietyPeriodSchema);

export const sobrietyPeriodInputSchema = z
    .object({
        periodIndex: z
            .int()
            .min(0)
            .meta({
                description:
                    'The index of the period in the list, oldest first. It matches the period when ' +
                    'another device created it under a different id. An index past the end adds one.',
            }),
        startDate: dateSchema,
        updatedAt: instantSchema,
    })
    .meta({ id: 'SobrietyPeriodInput' });

export type SobrietyPeriod = z.infer<typeof sobrietyPeriodSchema>;
export type SobrietyPeriodInput = z.infer<typeof sobrietyPeriodInputSchema>;
