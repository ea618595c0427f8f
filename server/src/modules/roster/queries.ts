import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createPage } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { getLocalDate } from '../../utils/timezones.ts';
import { rankRoster } from './ranking.ts';
import type { Member, RosterPage, RosterQuery } from './schemas.ts';

function selectMembers(db: Database, localDate: string): SelectQueryBuilder<DB, 'users', Member> {
    return db
        .selectFrom('users')
        .leftJoin('houses', 'houses.id', 'users.houseId')
        .leftJoin('sobrietyPeriods', (join) =>
            join.onRef('memberId', '=', 'users.id').on('endedAt', 'is', null),
        )
        .select([
            'users.id',
            'displayName',
            'status',
            'houseId',
            'houses.name as houseName',
            sql<string | null>`(
                SELECT updated_at FROM check_ins WHERE member_id = users.id
                ORDER BY local_date DESC, updated_at DESC LIMIT 1
            )`.as('lastCheckInAt'),
            sql<boolean>`EXISTS (
                SELECT FROM check_ins
                WHERE member_id = users.id AND local_date = ${localDate} AND kind = 'daily'
            )`.as('hasCheckedInToday'),
            'startDate as sobrietyStartDate',
            // After a change of zone, the start date can be a day ahead of localDate.
            sql<number | null>`greatest(${localDate}, start_date) - start_date`.as('daysSober'),
            sql<Member['alertTypes']>`to_json(ARRAY(
                SELECT type FROM alerts WHERE member_id = users.id AND alerts.status <> 'resolved'
                ORDER BY type
            ))`.as('alertTypes'),
        ])
        .where('role', '=', 'member');
}

export async function listRoster(context: SessionContext, query: RosterQuery): Promise<RosterPage> {
    const { db, caller, now } = context;
    const localDate = getLocalDate(now, caller.timezone);
    const { sortKeys, ...counts } = await rankRoster(context, localDate, query);
    const page = createPage(sortKeys, query.limit, (sortKey) => sortKey);
    const memberIds = page.items.map(([, , memberId]) => memberId);
    const items = await selectMembers(db, localDate)
        .where(sql<boolean>`users.id = ANY (${memberIds})`)
        .orderBy(sql`array_position(${memberIds}, users.id)`)
        .execute();
    return { items, nextCursor: page.nextCursor, totals: { localDate, ...counts } };
}

export function getMember({ db, caller, now }: SessionContext, memberId: string): Promise<Member> {
    return selectMembers(db, getLocalDate(now, caller.timezone))
        .where('users.id', '=', memberId)
        .executeTakeFirstOrThrow(createNotFoundError);
}
