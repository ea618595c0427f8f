import { z } from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { deletedAtSchema } from '../../http/tombstones.ts';

const timeFields = { createdAt: instantSchema, updatedAt: instantSchema };
const recordSchema = z.object({
    id: idSchema,
    memberId: idSchema,
    ...timeFields,
    deletedAt: deletedAtSchema,
});

export const recordParamsSchema = z.object({ id: idSchema });

export const journalEntryInputSchema = z
    .object({ body: createRequiredTextSchema(20_000), ...timeFields })
    .meta({ id: 'JournalEntryInput' });

export const journalEntrySchema = recordSchema
    .extend({ body: z.string() })
    .meta({ id: 'JournalEntry' });

export const journalSearchSchema = z.object({
    text: createRequiredTextSchema(200).meta({
        description: 'An entry matches when it contains every word, in any case.',
    }),
    cursor: pageQuerySchema.shape.cursor,
});

export const gratitudeItemInputSchema = z
    .object({ text: createRequiredTextSchema(280), ...timeFields })
    .meta({ id: 'GratitudeItemInput' });

export const gratitudeItemSchema = recordSchema
    .extend({ text: z.string() })
    .meta({ id: 'GratitudeItem' });

/** A journal entry (TextField is body) or a gratitude item (TextField is text). */
export type JournalRecord<TextField extends string> = z.infer<typeof recordSchema> &
    Record<TextField, string>;
