import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { createTextSchema, idSchema } from '../../http/fields.ts';
import { decodeCursor } from '../../http/pagination.ts';
import type { RosterQuery } from './schemas.ts';

// Priorities 1 to 3 are the positions of the alert types.
const NOT_CHECKED_IN_PRIORITY = 4;
const CHECKED_IN_PRIORITY = 5;

const sortKeySchema = z.tuple([
    z.int().min(1).max(CHECKED_IN_PRIORITY),
    createTextSchema(240),
    idSchema,
]);

type SortKey = [priority: number, sortName: string, memberId: string];

interface RosterRanking {
    memberCount: number;
    checkedInCount: number;
    needsSupportCount: number;
    /** Of up to limit + 1 members that pass the filters, in roster order. */
    sortKeys: SortKey[];
}

/** Whether the current row of `users` has a daily check-in on localDate. */
export function selectHasCheckedIn(localDate: string): RawBuilder<boolean> {
    return sql`EXISTS (
        SELECT FROM check_ins WHERE member_id = users.id AND local_date = ${localDate} AND kind = 'daily'
    )`;
}

function createFilter({ search, houseId, needsSupport, cursor }: RosterQuery): RawBuilder<boolean> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    const conditions = [sql`true`];
    if (search) {
        conditions.push(sql`strpos(fold_text(sort_name), fold_text(${search})) > 0`);
    }
    if (houseId) {
        conditions.push(sql`house_id = ${houseId}`);
    }
    if (needsSupport === 'true') {
        conditions.push(sql`alert_priority IS NOT NULL`);
    }
    if (sortKey) {
        conditions.push(sql`(priority, sort_name, id) > (${sql.join(sortKey)})`);
    }
    return sql`${sql.join(conditions, sql` AND `)}`;
}

/**
 * Computes the totals and one page's order in a single pass over the visible members: by most
 * urgent alert, then those who have not checked in on localDate, then the rest, each by name.
 */
export async function rankRoster(
    db: Database,
    localDate: string,
    query: RosterQuery,
): Promise<RosterRanking> {
    const { rows } = await sql<RosterRanking>`
        WITH members AS MATERIALIZED (
            SELECT id, house_id, lower(display_name) AS sort_name,
                ${selectHasCheckedIn(localDate)} AS has_checked_in,
                (
                    SELECT min(array_position('{high_craving,low_mood_streak,missed_checkin}', type))
                    FROM alerts WHERE member_id = users.id AND alerts.status <> 'resolved'
                ) AS alert_priority
            FROM users WHERE role = 'member' AND status = 'active'
        ), page AS (
            SELECT priority, sort_name, id
            FROM members, coalesce(alert_priority, CASE
                WHEN has_checked_in THEN ${sql.lit(CHECKED_IN_PRIORITY)}
                ELSE ${sql.lit(NOT_CHECKED_IN_PRIORITY)}
            END) priority
            WHERE ${createFilter(query)}
            ORDER BY priority, sort_name, id
            LIMIT ${query.limit + 1}
        )
        SELECT count(*) AS member_count,
            count(*) FILTER (WHERE has_checked_in) AS checked_in_count,
            count(alert_priority) AS needs_support_count,
            to_json(ARRAY(
                SELECT json_build_array(priority, sort_name, id) FROM page
                ORDER BY priority, sort_name, id
            )) AS sort_keys
        FROM members
    `.execute(db);
    // An aggregate without GROUP BY returns exactly one row.
    return rows[0] as RosterRanking;
}
