import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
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

const CHECK_IN_COLUMNS = [
    'id',
    'memberId',
    'kind',
    'localDate',
    'mood',
    'craving',
    'sleepHours',
    'note',
    'wins',
    'challenges',
    'createdAt',
    'updatedAt',
    'receivedAt',
    sql<number>`(
        SELECT count(*) FROM check_in_comments comments
        WHERE comments.member_id = check_ins.member_id AND comments.check_in_id = check_ins.id
    )`.as('commentCount'),
] as const;

const sortKeySchema = z.tuple([dateSchema, checkInKindSchema]);

function selectCheckIns(
    db: Database,
    memberId: string,
): SelectQueryBuilder<DB, 'checkIns', CheckIn> {
    return db.selectFrom('checkIns').select(CHECK_IN_COLUMNS).where('memberId', '=', memberId);
}

export async function listCheckIns(
    db: Database,
    memberId: string,
    { from, to, kind, cursor, limit }: CheckInListQuery,
): Promise<Page<CheckIn>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    let query = selectCheckIns(db, memberId)
        .orderBy('localDate', 'desc')
        .orderBy('kind', 'desc')
        .limit(limit + 1);
    if (from) {
        query = query.where('localDate', '>=', from);
    }
    if (to) {
        query = query.where('localDate', '<=', to);
    }
    if (kind) {
        query = query.where('kind', '=', kind);
    }
    if (sortKey) {
        query = query.where((eb) =>
            eb(eb.refTuple('localDate', 'kind'), '<', eb.tuple(...sortKey)),
        );
    }
    return createPage(await query.execute(), limit, (checkIn) => [checkIn.localDate, checkIn.kind]);
}

export function getCheckIn(db: Database, memberId: string, checkInId: string): Promise<CheckIn> {
    return selectCheckIns(db, memberId)
        .where('id', '=', checkInId)
        .executeTakeFirstOrThrow(createNotFoundError);
}

/** Gets the check-in of the day, or of the ISO week, that contains localDate. */
export function getCheckInForPeriod(
    db: Database,
    memberId: string,
    { kind, localDate }: CheckInKey,
): Promise<CheckIn> {
    const periodUnit = kind === 'daily' ? 'day' : 'week';
    return selectCheckIns(db, memberId)
        .where('kind', '=', kind)
        .where(
            'periodStart',
            '=',
            sql<string>`date_trunc(${periodUnit}, ${localDate}::timestamp)::date`,
        )
        .executeTakeFirstOrThrow();
}

/** Stores input for its period. Returns undefined when the stored updatedAt is not earlier. */
export function upsertCheckIn(
    { db, caller, now }: SessionContext,
    { kind, localDate }: CheckInKey,
    input: CheckInInput,
): Promise<CheckIn | undefined> {
    const values = {
        localDate,
        mood: input.mood,
        craving: input.craving,
        sleepHours: input.sleepHours,
        note: input.note || null,
        wins: input.wins || null,
        challenges: input.challenges || null,
        updatedAt: input.updatedAt,
        receivedAt: now,
    };
    return db
        .insertInto('checkIns')
        .values({
            ...values,
            orgId: caller.orgId,
            memberId: caller.userId,
            kind,
            createdAt: input.updatedAt,
        })
        .onConflict((conflict) =>
            conflict
                .constraint('check_ins_period_key')
                .doUpdateSet(values)
                .where('checkIns.updatedAt', '<', input.updatedAt),
        )
        .returning(CHECK_IN_COLUMNS)
        .executeTakeFirst();
}
