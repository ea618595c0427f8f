import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { getUnreadMessageCountOptions } from '@/query/messageQueries';

export function useUnreadMessageCount(): number {
    return useQuery(getUnreadMessageCountOptions(useApi())).data?.unreadCount ?? 0;
}
