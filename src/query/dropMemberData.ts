import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api/errors';
import { getKeyMemberId, queryKeys } from './queryKeys';

const MEMBER_LIST_RESOURCES = ['roster', 'alerts', 'conversations'] as const;

/** Forgets a member who has left the caller's scope. */
export function dropMemberData(queryClient: QueryClient, memberId: string): void {
    const cache = queryClient.getQueryCache();
    for (const query of cache.findAll({
        predicate: ({ queryKey }) => getKeyMemberId(queryKey) === memberId,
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
