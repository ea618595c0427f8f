import { sql } from 'kysely';
import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { ALL_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { getPrefs, listNotifications, selectNotifications } from './queries.ts';
import { deviceTokenSchema, notificationPrefsSchema, notificationSchema } from './schemas.ts';

export const listNotificationsRoute = defineRoute({
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    method: 'get',
    path: '/me/notifications',
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: ({ db, query }) => listNotifications(db, query),
});

export const getUnreadNotificationCountRoute = defineRoute({
    operationId: 'getUnreadNotificationCount',
    summary: "Count the caller's unread notifications",
    method: 'get',
    path: '/me/notifications/unread-count',
    roles: ALL_ROLES,
    response: z.object({ unreadCount: z.int() }),
    handler: ({ db }) =>
        db
            .selectFrom('notifications')
            .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
            .where('readAt', 'is', null)
            .executeTakeFirstOrThrow(),
});

export const markNotificationReadRoute = defineRoute({
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read, and get it',
    method: 'post',
    path: '/me/notifications/{notificationId}/read',
    roles: ALL_ROLES,
    params: z.object({ notificationId: idSchema }),
    response: notificationSchema,
    async handler({ db, now, params: { notificationId } }) {
        await db
            .updateTable('notifications')
            .set({ readAt: now })
            .where('id', '=', notificationId)
            .where('readAt', 'is', null)
            .execute();
        return selectNotifications(db)
            .where('id', '=', notificationId)
            .executeTakeFirstOrThrow(createNotFoundError);
    },
});

export const markAllNotificationsReadRoute = defineRoute({
    operationId: 'markAllNotificationsRead',
    summary: "Mark all of the caller's notifications as read",
    method: 'post',
    path: '/me/notifications/read',
    roles: ALL_ROLES,
    async handler({ db, now }) {
        await db
            .updateTable('notifications')
            .set({ readAt: now })
            .where('readAt', 'is', null)
            .execute();
    },
});

export const getNotificationPrefsRoute = defineRoute({
    operationId: 'getNotificationPrefs',
    summary: "Get the caller's notification preferences",
    method: 'get',
    path: '/me/notification-prefs',
    roles: ALL_ROLES,
    response: notificationPrefsSchema,
    handler: ({ db, caller }) => getPrefs(db, caller.userId),
});

export const updateNotificationPrefsRoute = defineRoute({
    operationId: 'updateNotificationPrefs',
    summary: "Change any of the caller's notification preferences",
    method: 'patch',
    path: '/me/notification-prefs',
    roles: ALL_ROLES,
    body: notificationPrefsSchema.partial(),
    response: notificationPrefsSchema,
    async handler({ db, caller: { userId }, body }) {
        // userId keeps the SET list from being empty when body is.
        const values = { ...body, userId };
        await db
            .insertInto('notificationPrefs')
            .values(values)
            .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
            .execute();
        return getPrefs(db, userId);
    },
});

export const registerDeviceTokenRoute = defineRoute({
    operationId: 'registerDeviceToken',
    summary: "Set the push token of the caller's session, taking it from any other session",
    method: 'put',
    path: '/me/device-token',
    roles: ALL_ROLES,
    body: deviceTokenSchema,
    async handler({ db, caller, body: { token, platform }, dependencies }) {
        await sql`SELECT register_device_token(${caller.sessionId}, ${token}, ${platform})`.execute(
            db,
        );
        await dependencies.pushGateway.register(token, platform);
    },
});
