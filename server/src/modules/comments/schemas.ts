import { z } from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const commentSchema = z
    .object({
        id: idSchema,
        checkInId: idSchema,
        authorId: idSchema.nullable(),
        authorName: z.string().nullable().meta({ description: 'Null for a former staff member.' }),
        text: z.string(),
        createdAt: instantSchema,
    })
    .meta({ id: 'CheckInComment' });

export const commentInputSchema = z.object({ text: createRequiredTextSchema(2_000) });

export const commentListQuerySchema = pageQuerySchema.extend({ checkInId: idSchema.optional() });

export const commentParamsSchema = z.object({
    memberId: idSchema,
    checkInId: idSchema,
    commentId: idSchema,
});

export type CheckInComment = z.infer<typeof commentSchema>;
export type CommentListQuery = z.infer<typeof commentListQuerySchema>;
export type CommentKey = z.infer<typeof commentParamsSchema>;
