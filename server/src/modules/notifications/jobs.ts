import { subDays } from 'date-fns/subDays';
import type { NotificationKind } from '../../db/generatedTypes.ts';
import type { Job } from '../../jobs/job.ts';
import { getPrefs } from './queries.ts';
import type { NotificationPrefs } from './schemas.ts';

const RETENTION_DAY_COUNT = 90;

interface PushRule {
    toggle: Exclude<keyof NotificationPrefs, 'reminderEnabled' | 'reminderTime'>;
    /** Shown on the lock screen, so it holds no name, score or recovery term. */
    body: string;
    isSilent: boolean;
}

const PUSH_RULES: Record<NotificationKind, PushRule> = {
    comment: { toggle: 'comments', body: 'You have a new comment', isSilent: false },
    goal_assigned: { toggle: 'goals', body: 'You have a new goal', isSilent: false },
    goal_completed: { toggle: 'goals', body: 'A goal was completed', isSilent: false },
    // Sent at the organization's midnight.
    missed_checkin: { toggle: 'missedCheckins', body: 'You have a new update', isSilent: true },
    message: { toggle: 'messages', body: 'You have a new message', isSilent: false },
    support_alert: {
        toggle: 'supportAlerts',
        body: 'Something needs your attention',
        isSilent: false,
    },
};

/** Enqueued by the SQL function create_notifications. */
export const sendPushJob: Job<{ notificationId: string }> = {
    name: 'send_push',
    async run({ notificationId }, { ownerDb, pushGateway }) {
        // A retry can run hours later, after the notification was read or its user was removed.
        const notification = await ownerDb
            .selectFrom('notifications')
            .innerJoin('users', 'users.id', 'notifications.userId')
            .select(['notifications.userId', 'notifications.kind'])
            .where('notifications.id', '=', notificationId)
            .where('notifications.readAt', 'is', null)
            .where('users.status', '=', 'active')
            .executeTakeFirst();
        if (notification === undefined) {
            return;
        }
        const { userId, kind } = notification;
        const { toggle, body, isSilent } = PUSH_RULES[kind];
        const prefs = await getPrefs(ownerDb, userId);
        if (prefs[toggle]) {
            await pushGateway.send(userId, kind, { notificationId, body, isSilent });
        }
    },
};

export const deleteOldNotificationsJob: Job = {
    name: 'delete_old_notifications',
    schedule: '20 9 * * *',
    async run(_payload, { ownerDb, clock }) {
        await ownerDb
            .deleteFrom('notifications')
            .where('createdAt', '<', subDays(clock.now(), RETENTION_DAY_COUNT).toISOString())
            .execute();
    },
};
