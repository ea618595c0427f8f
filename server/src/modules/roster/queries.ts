import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createPage } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { getLocalDate } from '../../utils/timezones.ts';
import { rankRoster, selectHasCheckedIn } from './ranking.ts';
import type { Member, RosterPage, RosterQuery } from './schemas.ts';

function selectMembers(db: Database, localDate: string): SelectQueryBuilder<DB, 'users', Member> {
    const startDate = sql<string | null>`(
        SELECT start_date FROM sobriety_periods WHERE member_id = users.id AND ended_at IS NULL
    )`;
    return db
        .selectFrom('users')
        .select([
            'id',
            'displayName',
            'status',
            'houseId',
            sql<string | null>`(SELECT name FROM houses WHERE id = users.house_id)`.as('houseName'),
            sql<string | null>`(
                SELECT updated_at FROM check_ins WHERE member_id = users.id
                ORDER BY local_date DESC, updated_at DESC LIMIT 1
            )`.as('lastCheckInAt'),
            selectHasCheckedIn(localDate).as('hasCheckedInToday'),
            startDate.as('sobrietyStartDate'),
            // After a change of zone, the start date can be a day ahead of localDate.
            sql<number | null>`(
                SELECT greatest(0, ${localDate}::date - start_date) FROM sobriety_periods
                WHERE member_id = users.id AND ended_at IS NULL
            )`.as('daysSober'),
            sql<Member['alertTypes']>`to_json(ARRAY(
                SELECT type FROM alerts WHERE member_id = users.id AND alerts.status <> 'resolved'
                ORDER BY type
            ))`.as('alertTypes'),
        ])
        .where('role', '=', 'member');
}

export async function listRoster(
    { db, caller, now }: SessionContext,
    query: RosterQuery,
): Promise<RosterPage> {
    const localDate = getLocalDate(now, caller.timezone);
    const { sortKeys, ...counts } = await rankRoster(db, localDate, query);
    const page = createPage(sortKeys, query.limit, (sortKey) => sortKey);
    const memberIds = page.items.map(([, , memberId]) => memberId);
    const items = await selectMembers(db, localDate)
        .where(sql<boolean>`id = ANY (${memberIds})`)
        .orderBy(sql`array_position(${memberIds}, id)`)
        .execute();
    return { items, nextCursor: page.nextCursor, totals: { localDate, ...counts } };
}

export function getMember({ db, caller, now }: SessionContext, memberId: string): Promise<Member> {
    return selectMembers(db, getLocalDate(now, caller.timezone))
        .where('id', '=', memberId)
        .executeTakeFirstOrThrow(createNotFoundError);
}
