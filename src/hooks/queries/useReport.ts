import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import type { ReportRange } from '@/utils/admin/reportRanges';
import { useApi } from '../useApi';

export function useReport(range: ReportRange): UseQueryResult<Schemas['Report']> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.forResource('report', range),
        queryFn: () => unwrapResponse(api.GET('/report', { params: { query: range } })),
        // A preset's range moves every day, so a stored report would never be read again.
        meta: { isPersisted: false },
        gcTime: 5 * 60_000,
    });
}
