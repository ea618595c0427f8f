import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { hashToken } from '../../utils/tokens.ts';

/** Removes what no foreign key ties to the user. */
async function deleteUnlinkedRows(db: Database, userId: string, email: string): Promise<void> {
    await db
        .deleteFrom('rateLimits')
        .where(sql`split_part(key, ':', 2)`, 'in', [hashToken(userId), hashToken(email)])
        .execute();
    // graphile-worker's public view has no payload column, and complete_jobs skips a locked job.
    await sql`DELETE FROM graphile_worker._private_jobs WHERE strpos(payload::text, ${userId}) > 0`.execute(
        db,
    );
}

/**
 * Erases the user of requestId in the owner's transaction db, unless the request was cancelled, is
 * complete or is not yet due. Foreign keys delete the user's rows, and clear a staff member's id
 * from the members' records.
 */
export async function eraseAccount(db: Database, requestId: string, now: Date): Promise<void> {
    // Before any row lock, in the same order as an administrator's changes.
    await sql`SELECT lock_administration(org_id) FROM deletion_requests WHERE id = ${requestId}`.execute(
        db,
    );
    const request = await db
        .updateTable('deletionRequests')
        .set({ status: 'done', completedAt: now })
        .where('id', '=', requestId)
        .where('status', '=', 'requested')
        .where('dueAt', '<=', now.toISOString())
        .returning('userId')
        .executeTakeFirst();
    if (request === undefined) {
        return;
    }
    const { userId } = request;
    // The sessions remain to answer account_erased, without times that could identify their user.
    await db
        .updateTable('sessions')
        .set({ createdAt: new Date(0), lastUsedAt: new Date(0) })
        .where('userId', '=', userId)
        .execute();
    const { email } = await db
        .deleteFrom('users')
        .where('id', '=', userId)
        .returning('email')
        .executeTakeFirstOrThrow();
    await db.deleteFrom('deletionCancelTokens').where('requestId', '=', requestId).execute();
    await deleteUnlinkedRows(db, userId, email);
}
