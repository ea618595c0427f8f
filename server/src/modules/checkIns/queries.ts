import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { dateSchema } from '../../http/fields.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import {
    checkInKindSchema,
    type CheckIn,
    type CheckInInput,
    type CheckInKey,
    type CheckInListQuery,
} from './schemas.ts';

// These are the busiest statements, so they are plain SQL: building them with the query builder
// takes a seventh of a check-in's processor time.
const CHECK_IN_COLUMNS = sql`
    id, member_id, kind, local_date, mood, craving, sleep_hours, note, wins, challenges,
    created_at, updated_at, received_at,
    (
        SELECT count(*) FROM check_in_comments comments
        WHERE comments.member_id = check_ins.member_id AND comments.check_in_id = check_ins.id
    ) AS comment_count`;

const sortKeySchema = z.tuple([dateSchema, checkInKindSchema]);

async function selectCheckIns(
    db: Database,
    conditions: RawBuilder<unknown>[],
    limit: number,
): Promise<CheckIn[]> {
    const { rows } = await sql<CheckIn>`
        SELECT ${CHECK_IN_COLUMNS} FROM check_ins
        WHERE ${sql.join(conditions, sql` AND `)}
        ORDER BY local_date DESC, kind DESC
        LIMIT ${limit}`.execute(db);
    return rows;
}

async function selectCheckIn(db: Database, condition: RawBuilder<unknown>): Promise<CheckIn> {
    const [checkIn] = await selectCheckIns(db, [condition], 1);
    if (checkIn === undefined) {
        throw createNotFoundError();
    }
    return checkIn;
}

export async function listCheckIns(
    db: Database,
    memberId: string,
    { from, to, kind, cursor, limit }: CheckInListQuery,
): Promise<Page<CheckIn>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    const conditions = [sql`member_id = ${memberId}`];
    if (from) {
        conditions.push(sql`local_date >= ${from}`);
    }
    if (to) {
        conditions.push(sql`local_date <= ${to}`);
    }
    if (kind) {
        conditions.push(sql`kind = ${kind}`);
    }
    if (sortKey) {
        conditions.push(sql`(local_date, kind) < (${sql.join(sortKey)})`);
    }
    const rows = await selectCheckIns(db, conditions, limit + 1);
    return createPage(rows, limit, (checkIn) => [checkIn.localDate, checkIn.kind]);
}

export function getCheckIn(db: Database, memberId: string, checkInId: string): Promise<CheckIn> {
    return selectCheckIn(db, sql`member_id = ${memberId} AND id = ${checkInId}`);
}

/** Gets the check-in of the day, or of the ISO week, that contains localDate. */
export function getCheckInForPeriod(
    db: Database,
    memberId: string,
    { kind, localDate }: CheckInKey,
): Promise<CheckIn> {
    const periodUnit = kind === 'daily' ? 'day' : 'week';
    return selectCheckIn(
        db,
        sql`member_id = ${memberId} AND kind = ${kind}
            AND period_start = date_trunc(${periodUnit}, ${localDate}::timestamp)::date`,
    );
}

/** Stores input for its period. Returns undefined when the stored updatedAt is not earlier. */
export async function upsertCheckIn(
    { db, caller, now }: SessionContext,
    { kind, localDate }: CheckInKey,
    { mood, craving, sleepHours, note, wins, challenges, updatedAt }: CheckInInput,
): Promise<CheckIn | undefined> {
    const { rows } = await sql<CheckIn>`
        INSERT INTO check_ins (
            org_id, member_id, kind, local_date, mood, craving, sleep_hours,
            note, wins, challenges, created_at, updated_at, received_at
        ) VALUES (
            ${caller.orgId}, ${caller.userId}, ${kind}, ${localDate}, ${mood}, ${craving}, ${sleepHours},
            ${note || null}, ${wins || null}, ${challenges || null}, ${updatedAt}, ${updatedAt}, ${now}
        )
        ON CONFLICT ON CONSTRAINT check_ins_period_key DO UPDATE
        SET local_date = excluded.local_date, mood = excluded.mood, craving = excluded.craving,
            sleep_hours = excluded.sleep_hours, note = excluded.note, wins = excluded.wins,
            challenges = excluded.challenges, updated_at = excluded.updated_at,
            received_at = excluded.received_at
        WHERE check_ins.updated_at < excluded.updated_at
        RETURNING ${CHECK_IN_COLUMNS}`.execute(db);
    return rows[0];
}
