import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { createPagedListOptions } from './pagedList';
import { queryKeys } from './queryKeys';

type AlertPage = Schemas['AlertPage'];

export type AlertListStatus = 'unresolved' | 'resolved';

export function getAlertListOptions(
    api: ApiClient,
    status: AlertListStatus,
): ReturnType<typeof createPagedListOptions<AlertPage>> {
    return createPagedListOptions(queryKeys.forResource('alerts', status), (cursor) =>
        unwrapResponse(api.GET('/alerts', { params: { query: { status, cursor } } })),
    );
}

/** Shows the new state of `alert` at once, then refetches whatever counts or lists it. */
export function applyAlertChange(queryClient: QueryClient, alert: Schemas['Alert']): void {
    const replacements = alert.status === 'resolved' ? [] : [alert];
    queryClient.setQueryData<InfiniteData<AlertPage>>(
        queryKeys.forResource('alerts', 'unresolved'),
        (list) =>
            list && {
                ...list,
                pages: list.pages.map((page) => ({
                    ...page,
                    items: page.items.flatMap((item) =>
                        item.id === alert.id ? replacements : item,
                    ),
                })),
            },
    );
    for (const queryKey of [
        queryKeys.forResource('alerts'),
        queryKeys.forResource('roster'),
        queryKeys.forMember('member', alert.memberId),
    ]) {
        void queryClient.invalidateQueries({ queryKey });
    }
}
