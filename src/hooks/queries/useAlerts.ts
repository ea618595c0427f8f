import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { getAlertListOptions, type AlertListStatus } from '@/query/alertQueries';

export function useAlerts(
    status: AlertListStatus,
): UseInfiniteQueryResult<InfiniteData<Schemas['AlertPage']>> {
    return useInfiniteQuery(getAlertListOptions(useApi(), status));
}
