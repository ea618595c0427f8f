import type { NotificationKind, UserRole } from '../../../db/generatedTypes.ts';
import { getPrefs } from '../../notifications/queries.ts';
import { formatEntry, formatField, type ExportSection } from './formatting.ts';

const ROLE_LABELS: Record<UserRole, string> = {
    member: 'Member',
    coach: 'Coach',
    house_manager: 'House manager',
    admin: 'Administrator',
};

const NOTIFICATION_LABELS: Record<NotificationKind, string> = {
    comment: 'New comment',
    goal_assigned: 'New goal',
    goal_completed: 'Goal completed',
    missed_checkin: 'Missed check-in',
    message: 'New message',
    support_alert: 'Support alert',
};

function formatToggle(label: string, isEnabled: boolean): string {
    return `${label}: ${isEnabled ? 'on' : 'off'}`;
}

export const profileSection: ExportSection = {
    title: 'Account',
    async loadEntries({ db, caller, formatInstant }) {
        const user = await db
            .selectFrom('users')
            .innerJoin('organizations', 'organizations.id', 'users.orgId')
            .leftJoin('houses', 'houses.id', 'users.houseId')
            .leftJoin('users as coach', 'coach.id', 'users.coachId')
            .leftJoin('deletionRequests', 'deletionRequests.userId', 'users.id')
            .select([
                'users.displayName',
                'users.email',
                'users.createdAt',
                'users.agreedAt',
                'organizations.name as programName',
                'houses.name as houseName',
                'coach.displayName as coachName',
                'dueAt',
            ])
            .where('users.id', '=', caller.userId)
            .executeTakeFirstOrThrow();
        return [
            formatEntry(
                'Your details',
                formatField('Name', user.displayName),
                formatField('Email', user.email),
                formatField('Program', user.programName),
                formatField('Role', ROLE_LABELS[caller.role]),
                formatField('House', user.houseName),
                formatField('Coach', user.coachName),
                formatField('Invited', formatInstant(user.createdAt)),
                formatField('Joined', user.agreedAt && formatInstant(user.agreedAt)),
                formatField('To be deleted', user.dueAt && formatInstant(user.dueAt)),
            ),
        ];
    },
};

export const notificationSection: ExportSection = {
    title: 'Notifications',
    async loadEntries({ db, caller, formatInstant }) {
        const prefs = await getPrefs(db, caller.userId);
        const notifications = await db
            .selectFrom('notifications')
            .select(['kind', 'createdAt'])
            .where('userId', '=', caller.userId)
            .orderBy('createdAt')
            .execute();
        return [
            formatEntry(
                'Settings',
                formatToggle('Comments', prefs.comments),
                formatToggle('Goals', prefs.goals),
                formatToggle('Missed check-ins', prefs.missedCheckins),
                formatToggle('Messages', prefs.messages),
                caller.role === 'member'
                    ? formatToggle(`Reminder at ${prefs.reminderTime}`, prefs.reminderEnabled)
                    : formatToggle('Support alerts', prefs.supportAlerts),
            ),
            ...notifications.map(({ kind, createdAt }) =>
                formatEntry(formatInstant(createdAt), NOTIFICATION_LABELS[kind]),
            ),
        ];
    },
};

export const deviceSection: ExportSection = {
    title: 'Signed-in devices',
    async loadEntries({ db, caller, formatInstant }) {
        const sessions = await db
            .selectFrom('sessions')
            .select(['createdAt', 'lastUsedAt'])
            .where('userId', '=', caller.userId)
            .orderBy('createdAt')
            .execute();
        return sessions.map(({ createdAt, lastUsedAt }) =>
            formatEntry(
                `Signed in ${formatInstant(createdAt)}`,
                formatField('Last used', formatInstant(lastUsedAt)),
            ),
        );
    },
};
