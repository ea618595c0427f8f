import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { idSchema, instantSchema } from '../../http/fields.ts';
import {
    createPage,
    decodeCursor,
    instantSortKeySchema,
    type Page,
} from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import {
    alertTypeSchema,
    MAX_OCCURRENCE_COUNT,
    type Alert,
    type AlertListQuery,
    type AlertPage,
} from './schemas.ts';

// Literals, not parameters: a prepared statement can use a partial index only with a literal.
const isUnresolved = sql<boolean>`alerts.status <> 'resolved'`;
const isResolved = sql<boolean>`alerts.status = 'resolved'`;

const unresolvedSortKeySchema = z.tuple([alertTypeSchema, instantSchema, idSchema]);

function selectDisplayName<Name>(userIdColumn: string): RawBuilder<Name> {
    return sql<Name>`(SELECT display_name FROM users WHERE users.id = ${sql.ref(userIdColumn)})`;
}

function selectAlerts(db: Database): SelectQueryBuilder<DB, 'alerts', Alert> {
    return db.selectFrom('alerts').select([
        'id',
        'memberId',
        'type',
        'status',
        'note',
        'createdAt',
        'lastOccurredAt',
        'acknowledgedAt',
        'acknowledgedById',
        'resolvedAt',
        'resolvedById',
        'isAutoResolved',
        selectDisplayName<string>('alerts.memberId').as('memberName'),
        selectDisplayName<string | null>('alerts.acknowledgedById').as('acknowledgedByName'),
        selectDisplayName<string | null>('alerts.resolvedById').as('resolvedByName'),
        sql<number>`(SELECT count(*) FROM alert_occurrences WHERE alert_id = alerts.id)`.as(
            'occurrenceCount',
        ),
        sql<Alert['occurrences']>`to_json(ARRAY(
            SELECT json_build_object(
                'localDate', local_date, 'checkInId', check_in_id,
                'mood', mood, 'craving', craving, 'sleepHours', sleep_hours
            )
            FROM alert_occurrences WHERE alert_id = alerts.id
            ORDER BY local_date DESC, created_at DESC, craving DESC
            LIMIT ${sql.lit(MAX_OCCURRENCE_COUNT)}
        ))`.as('occurrences'),
    ]);
}

/** Sorts by type first, so that midnight's missed check-ins never bury a high craving. */
async function listUnresolvedAlerts(
    { db, caller }: SessionContext,
    { cursor, limit }: AlertListQuery,
): Promise<Page<Alert>> {
    const sortKey = decodeCursor(cursor, unresolvedSortKeySchema);
    let query = selectAlerts(db)
        .where('orgId', '=', caller.orgId)
        .where(isUnresolved)
        .orderBy('type')
        .orderBy('lastOccurredAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1);
    if (sortKey) {
        const [type, lastOccurredAt, id] = sortKey;
        query = query.where(
            sql<boolean>`(type > ${type} OR (type = ${type} AND (last_occurred_at, id) < (${lastOccurredAt}, ${id})))`,
        );
    }
    return createPage(await query.execute(), limit, (alert) => [
        alert.type,
        alert.lastOccurredAt,
        alert.id,
    ]);
}

async function listResolvedAlerts(
    { db, caller }: SessionContext,
    { cursor, limit }: AlertListQuery,
): Promise<Page<Alert>> {
    const sortKey = decodeCursor(cursor, instantSortKeySchema);
    let query = selectAlerts(db)
        .where('orgId', '=', caller.orgId)
        .where(isResolved)
        .orderBy('resolvedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1);
    if (sortKey) {
        query = query.where((eb) => eb(eb.refTuple('resolvedAt', 'id'), '<', eb.tuple(...sortKey)));
    }
    return createPage(await query.execute(), limit, (alert) => [alert.resolvedAt, alert.id]);
}

async function countUnresolvedAlerts({ db, caller }: SessionContext): Promise<number> {
    const { count } = await db
        .selectFrom('alerts')
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .where('orgId', '=', caller.orgId)
        .where(isUnresolved)
        .executeTakeFirstOrThrow();
    return count;
}

export async function listAlerts(
    context: SessionContext,
    query: AlertListQuery,
): Promise<AlertPage> {
    const listPage = query.status === 'resolved' ? listResolvedAlerts : listUnresolvedAlerts;
    return { ...(await listPage(context, query)), openCount: await countUnresolvedAlerts(context) };
}

export function getAlert(db: Database, alertId: string): Promise<Alert> {
    return selectAlerts(db).where('id', '=', alertId).executeTakeFirstOrThrow(createNotFoundError);
}
