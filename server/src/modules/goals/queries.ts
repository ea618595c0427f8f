import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import type { Goal, GoalKey } from './schemas.ts';

const GOAL_COLUMNS = [
    'id',
    'memberId',
    'createdById',
    'isCoachSet',
    'title',
    'detail',
    'dueDate',
    sql<Goal['status']>`CASE
        WHEN archived_at IS NOT NULL THEN 'archived'
        WHEN completed_at IS NOT NULL THEN 'completed'
        ELSE 'active'
    END`.as('status'),
    'completedAt',
    'completionUpdatedAt',
    'archivedAt',
    'archivalUpdatedAt',
    'createdAt',
    'updatedAt',
    'deletedAt',
] as const;

// In descending order: active, completed, then archived goals, each with the most recent first.
const SORT_KEY = sql`(
    archived_at IS NULL, completed_at IS NULL, coalesce(completed_at, created_at), id
)`;
const sortKeySchema = z.tuple([z.boolean(), z.boolean(), instantSchema, idSchema]);

function getSortKey({ archivedAt, completedAt, createdAt, id }: Goal): unknown[] {
    return [archivedAt === null, completedAt === null, completedAt ?? createdAt, id];
}

function selectGoals(db: Database, memberId: string): SelectQueryBuilder<DB, 'goals', Goal> {
    return db.selectFrom('goals').select(GOAL_COLUMNS).where('memberId', '=', memberId);
}

export async function listGoals(
    db: Database,
    memberId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Goal>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    let query = selectGoals(db, memberId)
        .where('deletedAt', 'is', null)
        .orderBy(SORT_KEY, 'desc')
        .limit(limit + 1);
    if (sortKey) {
        query = query.where(SORT_KEY, '<', sql`(${sql.join(sortKey)})`);
    }
    return createPage(await query.execute(), limit, getSortKey);
}

/** Also returns a tombstone. */
export function getGoal(db: Database, { memberId, goalId }: GoalKey): Promise<Goal> {
    return selectGoals(db, memberId)
        .where('id', '=', goalId)
        .executeTakeFirstOrThrow(createNotFoundError);
}
