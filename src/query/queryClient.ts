import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError, isTransientError } from '@/api/errors';
import type { NetworkMonitor } from '@/services/types/network';
import { dropMemberData } from './dropMemberData';
import { getKeyMemberId } from './queryKeys';

const STALE_TIME_MS = 30_000;
const MAXIMUM_RETRY_COUNT = 1;

/** `userId` is null for the client that serves the signed-out screens. */
export function createQueryClient(network: NetworkMonitor, userId: string | null): QueryClient {
    const queryClient: QueryClient = new QueryClient({
        queryCache: new QueryCache({
            onError: (error, query) => {
                const memberId = getKeyMemberId(query.queryKey);
                const isNotFound = error instanceof ApiError && error.status === 404;
                if (isNotFound && memberId !== undefined && memberId !== userId) {
                    dropMemberData(queryClient, memberId);
                }
            },
        }),
        defaultOptions: {
            queries: {
                staleTime: STALE_TIME_MS,
                // A collected query would also leave the persisted cache, and with it offline use.
                gcTime: Infinity,
                // A paused query shows an endless skeleton or spinner. A failed one offers Retry.
                networkMode: 'always',
                refetchOnReconnect: true,
                retry: (retryCount, error) =>
                    retryCount < MAXIMUM_RETRY_COUNT &&
                    network.isOnline() &&
                    isTransientError(error),
            },
            // Variables can hold passwords, so a mutation is dropped once nothing observes it.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
    return queryClient;
}
