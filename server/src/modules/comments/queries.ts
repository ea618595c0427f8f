import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import {
    createPage,
    decodeCursor,
    instantSortKeySchema,
    type Page,
} from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import type { CheckInComment, CommentKey, CommentListQuery } from './schemas.ts';

function selectComments(
    db: Database,
    memberId: string,
): SelectQueryBuilder<DB, 'checkInComments', CheckInComment> {
    return db
        .selectFrom('checkInComments')
        .select((eb) => [
            'id',
            'checkInId',
            'authorId',
            'text',
            'createdAt',
            eb
                .selectFrom('users')
                .select('displayName')
                .whereRef('users.id', '=', 'checkInComments.authorId')
                .as('authorName'),
        ])
        .where('memberId', '=', memberId);
}

export async function listComments(
    db: Database,
    memberId: string,
    { checkInId, cursor, limit }: CommentListQuery,
): Promise<Page<CheckInComment>> {
    const sortKey = decodeCursor(cursor, instantSortKeySchema);
    let query = selectComments(db, memberId)
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1);
    if (checkInId) {
        query = query.where('checkInId', '=', checkInId);
    }
    if (sortKey) {
        query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...sortKey)));
    }
    return createPage(await query.execute(), limit, (comment) => [comment.createdAt, comment.id]);
}

/** Returns false, and stores nothing, when commentId is taken. */
export async function insertComment(
    { db, caller, now }: SessionContext,
    { memberId, checkInId, commentId }: CommentKey,
    text: string,
): Promise<boolean> {
    const insertedRow = await db
        .insertInto('checkInComments')
        .values({
            id: commentId,
            orgId: caller.orgId,
            memberId,
            checkInId,
            authorId: caller.userId,
            text,
            createdAt: now,
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst();
    return insertedRow !== undefined;
}

/** Throws a 404 when commentId belongs to another author or another check-in. */
export function getOwnComment(
    { db, caller }: SessionContext,
    { memberId, checkInId, commentId }: CommentKey,
): Promise<CheckInComment> {
    return selectComments(db, memberId)
        .where('id', '=', commentId)
        .where('checkInId', '=', checkInId)
        .where('authorId', '=', caller.userId)
        .executeTakeFirstOrThrow(createNotFoundError);
}
