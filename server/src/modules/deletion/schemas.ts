import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { roleSchema } from '../me/schemas.ts';

export const deletionRequestSchema = z
    .object({
        id: idSchema,
        userId: idSchema,
        displayName: z.string(),
        role: roleSchema,
        status: z.enum(['requested', 'done']),
        isOpenedByAdmin: z.boolean(),
        createdAt: instantSchema,
        dueAt: instantSchema.meta({ description: 'The account is erased within an hour of it.' }),
    })
    .meta({ id: 'DeletionRequest' });

export const deletionRequestPageSchema = createPageSchema(deletionRequestSchema).extend({
    totalCount: z.int(),
});

export const deletionRequestQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional() });
export const requestParamsSchema = z.object({ requestId: idSchema });

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export type DeletionRequestPage = z.infer<typeof deletionRequestPageSchema>;
export type DeletionRequestQuery = z.infer<typeof deletionRequestQuerySchema>;
