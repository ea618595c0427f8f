import { z } from 'zod';
import { roleSchema } from '../me/schemas.ts';

export const importFileSchema = z.object({
    content: z.base64().meta({ description: "The CSV file's bytes: UTF-8, at most 1 MiB." }),
});

const rowOutcomeSchema = z
    .enum([
        'invite',
        'already_invited',
        'already_active',
        'already_deactivated',
        'email_missing',
        'email_invalid',
        'email_repeated',
        'name_too_long',
        'house_too_long',
        'text_garbled',
        'role_unknown',
        'coach_unknown',
        'coach_ambiguous',
        'too_many_cells',
    ])
    .meta({ id: 'ImportOutcome', description: 'Only a row with the outcome invite is imported.' });

const importRowSchema = z
    .object({
        rowNumber: z.int().meta({ description: 'As a spreadsheet shows it, from 1.' }),
        outcome: rowOutcomeSchema,
        invalidValue: z
            .string()
            .nullable()
            .meta({ description: 'The cell that the outcome is about.' }),
        email: z.string(),
        displayName: z.string().nullable(),
        role: roleSchema,
        houseName: z.string().nullable(),
        coachEmail: z.string().nullable(),
        coachName: z.string().nullable(),
    })
    .meta({ id: 'ImportRow' });

export const importPlanSchema = z
    .object({
        rows: z.array(importRowSchema),
        newHouseNames: z.array(z.string()),
        ignoredColumnNames: z.array(z.string()),
    })
    .meta({ id: 'ImportPlan' });

export type ImportOutcome = z.infer<typeof rowOutcomeSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportPlan = z.infer<typeof importPlanSchema>;
