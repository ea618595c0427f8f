import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page, Schemas } from '@/api/types';
import { getNotificationListOptions } from '@/query/notificationQueries';
import { useApi } from '../useApi';

export function useNotifications(): UseInfiniteQueryResult<
    InfiniteData<Page<Schemas['Notification']>>
> {
    return useInfiniteQuery(getNotificationListOptions(useApi()));
}
