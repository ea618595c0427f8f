import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import { useApi } from '../useApi';

export function useHouses(): UseQueryResult<Schemas['House'][]> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.forResource('houses'),
        queryFn: async () => (await unwrapResponse(api.GET('/houses'))).items,
    });
}
