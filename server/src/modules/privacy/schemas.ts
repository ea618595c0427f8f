import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { accessResourceSchema } from '../audit/schemas.ts';
import { roleSchema } from '../me/schemas.ts';

export const dataViewerSchema = z
    .object({
        id: idSchema,
        displayName: z.string(),
        role: roleSchema,
        isCoach: z.boolean().meta({ description: "The caller's coach, who can be an admin." }),
    })
    .meta({ id: 'DataViewer' });

export const accessRecordSchema = z
    .object({
        id: idSchema,
        readerName: z.string().nullable().meta({ description: 'Null for an erased account.' }),
        resource: accessResourceSchema,
        createdAt: instantSchema,
    })
    .meta({ id: 'AccessRecord' });

export type DataViewer = z.infer<typeof dataViewerSchema>;
export type AccessRecord = z.infer<typeof accessRecordSchema>;
