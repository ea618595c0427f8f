import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { NOTIFICATION_PREFS_KEY } from '@/query/notificationQueries';
import { defineOutboxOperation } from '../defineOutboxOperation';
import type { OutboxOperation } from '../types';

type NotificationPrefs = Schemas['NotificationPrefs'];

export const updateNotificationPrefs = defineOutboxOperation<
    Partial<NotificationPrefs>,
    NotificationPrefs
>({
    type: 'notificationPrefs.update',
    supersedes: 'none',
    getRecordKey: () => 'notificationPrefs',
    send: (changes, { api }) =>
        unwrapResponse(api.PATCH('/me/notification-prefs', { body: changes })),
    getQueryKeys: () => [NOTIFICATION_PREFS_KEY],
    updateCache(prefs, _changes, { queryClient }) {
        queryClient.setQueryData(NOTIFICATION_PREFS_KEY, prefs);
    },
});

export const notificationPrefsOperations: OutboxOperation[] = [updateNotificationPrefs];
