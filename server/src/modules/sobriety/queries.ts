import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createNotFoundError } from '../../http/problem.ts';
import type { SobrietyPeriod } from './schemas.ts';

type PeriodChanges = Partial<Omit<SobrietyPeriod, 'id'>>;

/** Oldest first. A null endedAt sorts last, so the current period ends the list. */
export function listPeriods(db: Database, memberId: string): Promise<SobrietyPeriod[]> {
    return db
        .selectFrom('sobrietyPeriods')
        .select(['id', 'startDate', 'endedAt', 'updatedAt'])
        .where('memberId', '=', memberId)
        .orderBy('startDate')
        .orderBy('endedAt')
        .orderBy('updatedAt')
        .execute();
}

/** Serializes a member's writes until the transaction ends. The first has no row to lock. */
export async function lockPeriods(db: Database, memberId: string): Promise<void> {
    const lockName = `sobriety_periods:${memberId}`;
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(db);
}

export async function updatePeriod(
    db: Database,
    id: string,
    changes: PeriodChanges,
): Promise<void> {
    await db.updateTable('sobrietyPeriods').set(changes).where('id', '=', id).execute();
}

/** Throws a 404 when id belongs to another member's period. */
export async function insertPeriod(
    { db, caller }: SessionContext,
    period: Omit<SobrietyPeriod, 'endedAt'>,
): Promise<void> {
    await db
        .insertInto('sobrietyPeriods')
        .values({ ...period, orgId: caller.orgId, memberId: caller.userId })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
}
