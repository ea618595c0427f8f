import { z } from 'zod';
import { instantSchema } from './fields.ts';
import { ProblemError } from './problem.ts';

export const deletionQuerySchema = z.object({ updatedAt: instantSchema });

export const deletedAtSchema = instantSchema.nullable().meta({
    description: 'Set only in the response to a write, when the stored record is a tombstone.',
});

/**
 * A deletion is final. A write from before it simply loses, but one from after it is refused with
 * record_deleted, so that the client keeps the newer text.
 */
export function assertNotDeletedBefore(
    { deletedAt }: { deletedAt: string | null },
    updatedAt: string,
): void {
    if (deletedAt !== null && deletedAt < updatedAt) {
        throw new ProblemError(409, 'record_deleted', 'The record was deleted before updatedAt.');
    }
}
