import { z } from 'zod';
import {
    createTextSchema,
    dateSchema,
    idSchema,
    instantSchema,
    noteSchema,
} from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const checkInKindSchema = z.enum(['daily', 'weekly']);

const reflectionSchema = createTextSchema(1_000);
const scoreFields = {
    mood: z.int().min(1).max(5),
    craving: z.int().min(0).max(10),
    // multipleOf tolerates a rounding error, which would admit a value that underflows in PostgreSQL.
    sleepHours: z
        .number()
        .min(0)
        .max(24)
        .refine((hours) => Number.isInteger(hours * 2), 'Expected a multiple of 0.5')
        .meta({ multipleOf: 0.5 }),
};

export const checkInInputSchema = z
    .object({
        ...scoreFields,
        note: noteSchema.nullish(),
        wins: reflectionSchema.nullish(),
        challenges: reflectionSchema.nullish(),
        updatedAt: instantSchema,
    })
    .meta({ id: 'CheckInInput' });

export const checkInSchema = z
    .object({
        id: idSchema,
        memberId: idSchema,
        kind: checkInKindSchema,
        localDate: dateSchema,
        ...scoreFields,
        note: z.string().nullable(),
        wins: z.string().nullable(),
        challenges: z.string().nullable(),
        commentCount: z.int(),
        createdAt: instantSchema,
        updatedAt: instantSchema,
        receivedAt: instantSchema.meta({ description: 'When the server received these values.' }),
    })
    .meta({ id: 'CheckIn' });

export const checkInListQuerySchema = pageQuerySchema.extend({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    kind: checkInKindSchema.optional(),
});

export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInKey = Pick<CheckIn, 'kind' | 'localDate'>;
export type CheckInInput = z.infer<typeof checkInInputSchema>;
export type CheckInListQuery = z.infer<typeof checkInListQuerySchema>;
