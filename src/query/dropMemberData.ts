import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api/errors';
import type { PagedList } from './pagedList';
import { getKeyMemberId, queryKeys } from './queryKeys';

const MEMBER_LIST_RESOURCES = ['roster', 'alerts', 'conversations'] as const;

type MemberList = Partial<PagedList<{ id: string; memberId?: string }>>;

/** The members of whom the cache holds anything: a query of their own, or a row in a list. */
export function listCachedMemberIds(queryClient: QueryClient): string[] {
    const keyIds = queryClient
        .getQueryCache()
        .findAll({ predicate: ({ state }) => state.data !== undefined })
        .flatMap(({ queryKey }) => getKeyMemberId(queryKey) ?? []);
    const rowIds = MEMBER_LIST_RESOURCES.flatMap((resource) =>
        queryClient.getQueriesData<MemberList>({ queryKey: queryKeys.forResource(resource) }),
    )
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap(({ items }) => items.map(({ id, memberId }) => memberId ?? id));
    return [...new Set([...keyIds, ...rowIds])];
}

/** Forgets members who have left the caller's scope. */
export function dropMemberData(queryClient: QueryClient, ...memberIds: string[]): void {
    const droppedIds = new Set<string | undefined>(memberIds);
    const cache = queryClient.getQueryCache();
    for (const query of cache.findAll({
        predicate: ({ queryKey }) => droppedIds.has(getKeyMemberId(queryKey)),
    })) {
        if (query.getObserversCount() === 0) {
            cache.remove(query);
        } else {
            // Removing or resetting an observed query would fetch it again, and repeat the 404.
            query.setState({
                data: undefined,
                dataUpdatedAt: 0,
                status: 'error',
                error: new ApiError(404, 'not_found'),
            });
        }
    }
    for (const resource of MEMBER_LIST_RESOURCES) {
        const queryKey = queryKeys.forResource(resource);
        queryClient.removeQueries({
            queryKey,
            predicate: (query) => query.getObserversCount() === 0,
        });
        void queryClient.invalidateQueries({ queryKey });
    }
}
