import { useQuery } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import { queryKeys } from '@/query/queryKeys';
import { useApi } from '../useApi';

export function useUnreadNotificationCount(): number {
    const api = useApi();
    const { data } = useQuery({
        queryKey: queryKeys.forResource('notifications', 'unreadCount'),
        queryFn: () => unwrapResponse(api.GET('/me/notifications/unread-count')),
    });
    return data?.unreadCount ?? 0;
}
