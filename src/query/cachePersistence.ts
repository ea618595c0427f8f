import type { Query, QueryClient } from '@tanstack/react-query';
import {
    persistQueryClientRestore,
    persistQueryClientSave,
    type PersistedClient,
    type Persister,
} from '@tanstack/react-query-persist-client';
import type { UserStorage } from '@/services/userStorage';
import { createCoalescedTask } from '@/utils/coalescedTask';
import { boundPersistedQueries } from './boundPersistedQueries';

const STORAGE_KEY = 'queryCache';
/** Change this when a cached response changes shape, to discard the caches of earlier releases. */
const CACHE_VERSION = '1';
const SAVE_DELAY_MS = 1_000;

export interface CachePersistence {
    /** Resolves once the cache's current content is on disk. */
    save: () => Promise<void>;
    stop: () => void;
}

function isPersistableQuery(query: Query): boolean {
    return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

function createPersister(storage: UserStorage): Persister {
    return {
        persistClient: (client) =>
            storage.setItem(STORAGE_KEY, {
                ...client,
                clientState: {
                    mutations: [],
                    queries: boundPersistedQueries(client.clientState.queries),
                },
            }),
        // The server holds everything in the cache, so an unreadable one counts as empty.
        restoreClient: () => storage.getItem<PersistedClient>(STORAGE_KEY).catch(() => undefined),
        removeClient: () => storage.removeItem(STORAGE_KEY).catch(() => undefined),
    };
}

/** Restores `queryClient` from `storage`, then saves it shortly after each change. */
export async function startCachePersistence(
    queryClient: QueryClient,
    storage: UserStorage,
): Promise<CachePersistence> {
    const options = { queryClient, persister: createPersister(storage), buster: CACHE_VERSION };
    await persistQueryClientRestore({ ...options, maxAge: Infinity });

    const save = createCoalescedTask(() =>
        persistQueryClientSave({
            ...options,
            dehydrateOptions: { shouldDehydrateQuery: isPersistableQuery },
        }),
    );
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        const hasDataChanged =
            event.type === 'removed' ||
            (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
        if (hasDataChanged) {
            timeoutId ??= setTimeout(() => {
                timeoutId = undefined;
                // After a failed write, the next change saves the whole cache again.
                save().catch(() => undefined);
            }, SAVE_DELAY_MS);
        }
    });

    return {
        save,
        stop: () => {
            unsubscribe();
            clearTimeout(timeoutId);
        },
    };
}
