import { z } from 'zod';
import {
    createRequiredTextSchema,
    dateSchema,
    idSchema,
    instantSchema,
    memberParamsSchema,
    noteSchema,
} from '../../http/fields.ts';
import { deletedAtSchema } from '../../http/tombstones.ts';

export const goalParamsSchema = memberParamsSchema.extend({ goalId: idSchema });

export const goalInputSchema = z
    .object({
        title: createRequiredTextSchema(120),
        detail: noteSchema.nullish(),
        dueDate: dateSchema.nullish(),
        updatedAt: instantSchema,
    })
    .meta({ id: 'GoalInput' });

export const completionInputSchema = z.object({
    isCompleted: z.boolean(),
    updatedAt: instantSchema,
});

export const archivalInputSchema = z.object({ isArchived: z.boolean(), updatedAt: instantSchema });

export const goalSchema = z
    .object({
        id: idSchema,
        memberId: idSchema,
        createdById: idSchema.nullable(),
        isCoachSet: z.boolean(),
        title: z.string(),
        detail: z.string().nullable(),
        dueDate: dateSchema.nullable(),
        status: z.enum(['active', 'completed', 'archived']),
        completedAt: instantSchema.nullable(),
        completionUpdatedAt: instantSchema.nullable(),
        archivedAt: instantSchema.nullable(),
        archivalUpdatedAt: instantSchema.nullable(),
        createdAt: instantSchema,
        updatedAt: instantSchema,
        deletedAt: deletedAtSchema,
    })
    .meta({ id: 'Goal' });

export type Goal = z.infer<typeof goalSchema>;
export type GoalKey = z.infer<typeof goalParamsSchema>;
export type GoalInput = z.infer<typeof goalInputSchema>;
export type CompletionInput = z.infer<typeof completionInputSchema>;
export type ArchivalInput = z.infer<typeof archivalInputSchema>;
