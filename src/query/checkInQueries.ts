import type { QueryKey } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Page } from '@/api/types';
import type { CheckIn } from '@/utils/checkIns';
import { createPagedListOptions } from './pagedList';
import { queryKeys } from './queryKeys';

/** The first page always covers the 90-day chart: 90 daily and at most 14 weekly check-ins. */
const PAGE_SIZE = 105;

export function getCheckInListKey(memberId: string): QueryKey {
    return queryKeys.forMember('checkIns', memberId, 'list');
}

export function getCheckInListOptions(
    api: ApiClient,
    memberId: string,
): ReturnType<typeof createPagedListOptions<Page<CheckIn>>> {
    return createPagedListOptions(getCheckInListKey(memberId), (cursor) =>
        unwrapResponse(
            api.GET('/members/{memberId}/check-ins', {
                params: { path: { memberId }, query: { cursor, limit: PAGE_SIZE } },
            }),
        ),
    );
}
