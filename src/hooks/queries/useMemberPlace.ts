import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { getPlaceStatusOptions } from '@/query/placeQueries';
import { applyStaleTimeout } from '@/utils/placeStatus';
import { useApi } from '../useApi';
import { useNow } from '../useNow';

/** For staff. A member's position is never written to a staff phone's storage. */
export function useMemberPlace(memberId: string): UseQueryResult<Schemas['PlaceStatus']> {
    const now = useNow();
    return useQuery({
        ...getPlaceStatusOptions(useApi(), memberId),
        select: (status) => applyStaleTimeout(status, now),
        staleTime: 0,
        gcTime: 0,
        meta: { isPersisted: false },
    });
}
