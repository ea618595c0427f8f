import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { SessionContext } from '../../db/sessionTransaction.ts';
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
 * Filtering by org_id reads alerts and check-ins as one index range each, not a lookup a member.
 */
export async function rankRoster(
    { db, caller }: SessionContext,
    localDate: string,
    query: RosterQuery,
): Promise<RosterRanking> {
    const { rows } = await sql<RosterRanking>`
        WITH unresolved_alerts AS MATERIALIZED (
            SELECT member_id,
                array_position('{high_craving,low_mood_streak,missed_checkin}', min(type)) AS priority
            FROM alerts WHERE org_id = ${caller.orgId} AND status <> 'resolved'
            GROUP BY member_id
        ), members AS MATERIALIZED (
            SELECT id, house_id, lower(display_name) AS sort_name, priority AS alert_priority,
                id IN (
                    SELECT member_id FROM check_ins
                    WHERE org_id = ${caller.orgId} AND local_date = ${localDate} AND kind = 'daily'
                ) AS has_checked_in
            FROM users LEFT JOIN unresolved_alerts ON member_id = id
            WHERE role = 'member' AND status = 'active'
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
