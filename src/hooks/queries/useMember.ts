import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { queryKeys } from '@/query/queryKeys';

export function useMember(memberId: string): UseQueryResult<Schemas['Member']> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.forMember('member', memberId),
        queryFn: () =>
            unwrapResponse(api.GET('/members/{memberId}', { params: { path: { memberId } } })),
    });
}
