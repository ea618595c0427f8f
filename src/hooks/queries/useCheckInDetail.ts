import { skipToken, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { QueryStatus } from '@/components/ui/QueryError';
import { queryKeys } from '@/query/queryKeys';
import { findCheckIn, type CheckInPeriod } from '@/utils/checkIns';
import { useApi } from '../useApi';
import { useCurrentUser } from '../useCurrentUser';
import { useCheckIns, type CheckInItem } from './useCheckIns';

type CheckInReference = Partial<CheckInPeriod> & { checkInId?: string };

/** Finds a check-in in the list, or fetches one that is older than the loaded pages. */
export function useCheckInDetail({
    checkInId,
    kind,
    localDate,
}: CheckInReference): QueryStatus<CheckInItem | null> {
    const api = useApi();
    const memberId = useCurrentUser().user.id;
    const { query: listQuery, checkIns } = useCheckIns(memberId);
    const listedCheckIn =
        kind && localDate
            ? findCheckIn(checkIns, { kind, localDate })
            : checkIns.find(({ id }) => id === checkInId);
    const unlistedId = listedCheckIn ? undefined : checkInId;
    const detailQuery = useQuery({
        queryKey: queryKeys.forMember('checkIns', memberId, 'detail', checkInId),
        queryFn:
            unlistedId === undefined
                ? skipToken
                : () =>
                      unwrapResponse(
                          api.GET('/members/{memberId}/check-ins/{checkInId}', {
                              params: { path: { memberId, checkInId: unlistedId } },
                          }),
                      ),
        select: (checkIn): CheckInItem => ({ ...checkIn, syncState: 'synced' }),
    });

    if (unlistedId !== undefined) {
        return detailQuery;
    }
    const { isError, isFetching, refetch } = listQuery;
    // Null means that the list has loaded without it, as after a refused check-in is discarded.
    return { data: listedCheckIn ?? (listQuery.data && null), isError, isFetching, refetch };
}
