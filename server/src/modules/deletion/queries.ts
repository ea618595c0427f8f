import { addHours } from 'date-fns/addHours';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createPage, decodeCursor, instantSortKeySchema } from '../../http/pagination.ts';
import { ProblemError } from '../../http/problem.ts';
import type { DeletionRequest, DeletionRequestPage, DeletionRequestQuery } from './schemas.ts';

const WAITING_PERIOD_HOURS = 30 * 24;

/** The join leaves out the completed requests, whose users no longer exist. */
export function selectPendingRequests(
    db: Database,
): SelectQueryBuilder<DB, 'deletionRequests' | 'users', DeletionRequest> {
    return db
        .selectFrom('deletionRequests')
        .innerJoin('users', 'users.id', 'deletionRequests.userId')
        .select([
            'deletionRequests.id',
            'userId',
            'displayName',
            'role',
            'deletionRequests.status',
            'isOpenedByAdmin',
            'deletionRequests.createdAt',
            'dueAt',
        ]);
}

/** Lists the organization's pending requests, the earliest due date first. */
export async function listPendingRequests(
    { db, caller }: SessionContext,
    { userId, cursor, limit }: DeletionRequestQuery,
): Promise<DeletionRequestPage> {
    const sortKey = decodeCursor(cursor, instantSortKeySchema);
    let query = selectPendingRequests(db)
        .where('deletionRequests.orgId', '=', caller.orgId)
        .where('deletionRequests.status', '=', 'requested');
    if (userId !== undefined) {
        query = query.where('userId', '=', userId);
    }
    const { totalCount } = await query
        .clearSelect()
        .select(sql<number>`count(*)`.as('totalCount'))
        .executeTakeFirstOrThrow();
    if (sortKey !== undefined) {
        query = query.where(sql<boolean>`(due_at, deletion_requests.id) > (${sql.join(sortKey)})`);
    }
    const rows = await query
        .orderBy('dueAt')
        .orderBy('deletionRequests.id')
        .limit(limit + 1)
        .execute();
    return { ...createPage(rows, limit, ({ dueAt, id }) => [dueAt, id]), totalCount };
}

/** Creates a request for userId. An existing one is returned unchanged, with its date. */
export async function createRequest(
    { db, caller, now }: SessionContext,
    userId: string,
): Promise<{ request: DeletionRequest; isCreated: boolean }> {
    const insertedRow = await db
        .insertInto('deletionRequests')
        .values({
            orgId: caller.orgId,
            userId,
            isOpenedByAdmin: userId !== caller.userId,
            createdAt: now,
            dueAt: addHours(now, WAITING_PERIOD_HOURS),
        })
        .onConflict((conflict) => conflict.column('userId').doNothing())
        .returning('id')
        .executeTakeFirst();
    const request = await selectPendingRequests(db)
        .where('userId', '=', userId)
        .executeTakeFirstOrThrow(
            () => new ProblemError(409, 'deletion_cancelled', 'The request was just cancelled.'),
        );
    return { request, isCreated: insertedRow !== undefined };
}

/**
 * Throws last_admin unless an active administrator other than userId is staying. This gives an
 * early refusal; the trigger require_active_admin is what stops the erasure itself.
 */
export async function requireRemainingAdmin(
    { db, caller }: SessionContext,
    userId: string,
): Promise<void> {
    await db
        .selectFrom('users')
        .leftJoin('deletionRequests', 'deletionRequests.userId', 'users.id')
        .select('users.id')
        .where('users.orgId', '=', caller.orgId)
        .where('role', '=', 'admin')
        .where('users.status', '=', 'active')
        .where('users.id', '<>', userId)
        .where('deletionRequests.id', 'is', null)
        .limit(1)
        .executeTakeFirstOrThrow(
            () =>
                new ProblemError(409, 'last_admin', 'No other active administrator would remain.'),
        );
}
