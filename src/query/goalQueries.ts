import type { QueryKey } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Page } from '@/api/types';
import type { Goal } from '@/utils/goals';
import { createPagedListOptions } from './pagedList';
import { queryKeys } from './queryKeys';

/** The server lists active goals first, so the first page has all of them to sort by due date. */
const PAGE_SIZE = 200;

export function getGoalListKey(memberId: string): QueryKey {
    return queryKeys.forMember('goals', memberId);
}

export function getGoalListOptions(
    api: ApiClient,
    memberId: string,
): ReturnType<typeof createPagedListOptions<Page<Goal>>> {
    return createPagedListOptions(getGoalListKey(memberId), (cursor) =>
        unwrapResponse(
            api.GET('/members/{memberId}/goals', {
                params: { path: { memberId }, query: { cursor, limit: PAGE_SIZE } },
            }),
        ),
    );
}
