import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { ApiError } from '@/api/errors';
import { getListItems, removeListItems, type PagedList } from './pagedList';
import { getKeyMemberId, queryKeys } from './queryKeys';

const MEMBER_LIST_RESOURCES = ['roster', 'alerts', 'conversations', 'notifications'] as const;
/** The queries that only an administrator makes. They name people throughout the organization. */
const ADMINISTRATION_KEYS = [
    queryKeys.forResource('people'),
    queryKeys.forResource('auditLog'),
    queryKeys.forResource('report'),
    queryKeys.forResource('deletionRequests', 'list'),
];

/** A roster row's `id` is its member's. A null `memberId` is a notification about no one member. */
interface MemberRow {
    id: string;
    memberId?: string | null;
}

function getRowMemberId({ id, memberId }: MemberRow): string | undefined {
    return memberId === undefined ? id : (memberId ?? undefined);
}

/** The list resources also have queries that hold only a count. */
function isPagedList({ state }: Query): boolean {
    return typeof state.data === 'object' && state.data !== null && 'pages' in state.data;
}

/** The members of whom the cache holds anything: a query of their own, or a row in a list. */
export function listCachedMemberIds(queryClient: QueryClient): string[] {
    const keyIds = queryClient
        .getQueryCache()
        .findAll({ predicate: ({ state }) => state.data !== undefined })
        .flatMap(({ queryKey }) => getKeyMemberId(queryKey) ?? []);
    const rowIds = MEMBER_LIST_RESOURCES.flatMap((resource) =>
        queryClient.getQueriesData<PagedList<MemberRow>>({
            queryKey: queryKeys.forResource(resource),
            predicate: isPagedList,
        }),
    ).flatMap(([, list]) => getListItems(list).flatMap((row) => getRowMemberId(row) ?? []));
    return [...new Set([...keyIds, ...rowIds])];
}

function removeUnobservedQueries(queryClient: QueryClient, queryKey: QueryKey): void {
    queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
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
            // A response that is still in flight would restore the data.
            void query.cancel({ revert: true });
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
        removeUnobservedQueries(queryClient, queryKey);
        // A mounted list may not refetch for a while: it can be hidden, or the phone offline.
        queryClient.setQueriesData<PagedList<MemberRow>>(
            { queryKey, predicate: isPagedList },
            (list) => removeListItems(list, (row) => droppedIds.has(getRowMemberId(row))),
        );
        void queryClient.invalidateQueries({ queryKey });
    }
    // A member leaves an administrator's scope by erasure, which must leave no name behind.
    ADMINISTRATION_KEYS.forEach((queryKey) => removeUnobservedQueries(queryClient, queryKey));
}

/** Forgets what the caller read as an administrator. */
export function dropAdministrationData(queryClient: QueryClient): void {
    ADMINISTRATION_KEYS.forEach((queryKey) => queryClient.removeQueries({ queryKey }));
}
