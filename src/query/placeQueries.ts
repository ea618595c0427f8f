import type { UseQueryOptions } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { queryKeys } from './queryKeys';

export function getPlaceStatusOptions(
    api: ApiClient,
    memberId: string,
): UseQueryOptions<Schemas['PlaceStatus']> {
    return {
        queryKey: queryKeys.forMember('place', memberId),
        queryFn: () =>
            unwrapResponse(
                api.GET('/members/{memberId}/place', { params: { path: { memberId } } }),
            ),
    };
}
