import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import {
    createPage,
    decodeCursor,
    instantSortKeySchema,
    type Page,
    type PageQuery,
} from '../../http/pagination.ts';
import type { Notification, NotificationPrefs } from './schemas.ts';

/** Equal to the column defaults of notification_prefs. */
const DEFAULT_PREFS: NotificationPrefs = {
    comments: true,
    goals: true,
    missedCheckins: true,
    messages: true,
    supportAlerts: true,
    reminderEnabled: true,
    reminderTime: '20:00',
};

export async function getPrefs(db: Database, userId: string): Promise<NotificationPrefs> {
    const prefs = await db
        .selectFrom('notificationPrefs')
        .select([
            'comments',
            'goals',
            'missedCheckins',
            'messages',
            'supportAlerts',
            'reminderEnabled',
            'reminderTime',
        ])
        .where('userId', '=', userId)
        .executeTakeFirst();
    return prefs ?? DEFAULT_PREFS;
}

/** Selects the caller's notifications in the API's Notification shape. */
export function selectNotifications(
    db: Database,
): SelectQueryBuilder<DB, 'notifications', Notification> {
    return db
        .selectFrom('notifications')
        .select((eb) => [
            'id',
            'kind',
            'memberId',
            'subjectId',
            'createdAt',
            'readAt',
            eb
                .selectFrom('users')
                .select('displayName')
                .whereRef('users.id', '=', 'notifications.memberId')
                .as('memberName'),
            eb
                .selectFrom('users')
                .select('displayName')
                .whereRef('users.id', '=', 'notifications.actorId')
                .as('actorName'),
        ]);
}

export async function listNotifications(
    db: Database,
    { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
    const sortKey = decodeCursor(cursor, instantSortKeySchema);
    let query = selectNotifications(db)
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1);
    if (sortKey) {
        query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...sortKey)));
    }
    return createPage(await query.execute(), limit, ({ createdAt, id }) => [createdAt, id]);
}
