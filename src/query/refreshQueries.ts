import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Clock } from '@/services/types/clock';

const MINIMUM_BATCH_DELAY_MS = 200;
const BATCH_INTERVAL_MS = 1_500;

function refreshQuery(queryClient: QueryClient, query: Query): void {
    function invalidateQuery(): void {
        void queryClient.invalidateQueries(
            { predicate: (candidate) => candidate === query },
            { cancelRefetch: false },
        );
    }
    // A read in progress can predate the change. Cancelling it would starve a busy list instead.
    if (query.state.fetchStatus === 'fetching' && query.promise) {
        query.promise.then(invalidateQuery, invalidateQuery);
    } else {
        invalidateQuery();
    }
}

/** Makes the queries under `queryKeys` read the server again, in a request that starts after now. */
export function refreshQueries(queryClient: QueryClient, queryKeys: QueryKey[]): void {
    const cache = queryClient.getQueryCache();
    const queries = new Set(queryKeys.flatMap((queryKey) => cache.findAll({ queryKey })));
    queries.forEach((query) => refreshQuery(queryClient, query));
}

export interface RefreshBatcher {
    addKeys: (queryKeys: QueryKey[]) => void;
    stop: () => void;
}

/** Batches refreshes, because an administrator gets a frame for every change in the program. */
export function createRefreshBatcher(queryClient: QueryClient, clock: Clock): RefreshBatcher {
    const pendingKeys: QueryKey[] = [];
    let cancelTimer: (() => void) | undefined;

    function refreshPendingKeys(): void {
        cancelTimer =
            pendingKeys.length > 0
                ? clock.schedule(refreshPendingKeys, BATCH_INTERVAL_MS)
                : undefined;
        refreshQueries(queryClient, pendingKeys.splice(0));
    }

    return {
        addKeys(queryKeys) {
            pendingKeys.push(...queryKeys);
            cancelTimer ??= clock.schedule(refreshPendingKeys, MINIMUM_BATCH_DELAY_MS);
        },
        stop: () => cancelTimer?.(),
    };
}
