import type { UseQueryOptions } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Page, Schemas } from '@/api/types';
import { createPagedListOptions } from './pagedList';
import { queryKeys } from './queryKeys';

const NOTIFICATION_LIST_KEY = queryKeys.forResource('notifications', 'list');
export const NOTIFICATION_PREFS_KEY = queryKeys.forResource('notificationPrefs', 'values');

export function getNotificationListOptions(
    api: ApiClient,
): ReturnType<typeof createPagedListOptions<Page<Schemas['Notification']>>> {
    return createPagedListOptions(NOTIFICATION_LIST_KEY, (cursor) =>
        unwrapResponse(api.GET('/me/notifications', { params: { query: { cursor } } })),
    );
}

export function getNotificationPrefsOptions(
    api: ApiClient,
): UseQueryOptions<Schemas['NotificationPrefs']> {
    return {
        queryKey: NOTIFICATION_PREFS_KEY,
        queryFn: () => unwrapResponse(api.GET('/me/notification-prefs')),
    };
}
