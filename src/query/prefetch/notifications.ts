import { getNotificationListOptions, getNotificationPrefsOptions } from '../notificationQueries';
import type { PrefetchContext } from './types';

export async function prefetchNotifications({ api, queryClient }: PrefetchContext): Promise<void> {
    await Promise.all([
        queryClient.prefetchInfiniteQuery(getNotificationListOptions(api)),
        queryClient.prefetchQuery(getNotificationPrefsOptions(api)),
    ]);
}
