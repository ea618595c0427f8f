import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/fields.ts';

export const planSectionSchema = z.enum(['triggers', 'copingSteps', 'supportContacts']);

export const planSectionInputSchema = z.object({
    text: createTextSchema(5_000),
    updatedAt: instantSchema,
});

export const recoveryPlanSchema = z
    .object({
        memberId: idSchema,
        triggers: z.string(),
        copingSteps: z.string(),
        supportContacts: z.string(),
        updatedAt: instantSchema.nullable().meta({ description: 'Null until the first save.' }),
    })
    .meta({ id: 'RecoveryPlan' });

export type PlanSection = z.infer<typeof planSectionSchema>;
export type PlanSectionInput = z.infer<typeof planSectionInputSchema>;
export type RecoveryPlan = z.infer<typeof recoveryPlanSchema>;
