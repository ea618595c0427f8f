import { QueryObserver } from '@tanstack/react-query';
import { createApiClient } from '@/api/client';
import { createRealtimeClient } from '@/api/realtimeClient';
import type { ServerClock } from '@/api/serverClock';
import type { CurrentUser } from '@/api/types';
import { allOperations } from '@/outbox/operations/allOperations';
import { startOutbox } from '@/outbox/outbox';
import { startCachePersistence } from '@/query/cachePersistence';
import { fetchCurrentUser } from '@/query/currentUserQuery';
import { dropAdministrationData } from '@/query/dropMemberData';
import { prefetchMemberData } from '@/query/prefetch/prefetchMemberData';
import { createQueryClient } from '@/query/queryClient';
import { queryKeys } from '@/query/queryKeys';
import type { Services } from '@/services/types/services';
import type { UserStorage } from '@/services/userStorage';
import { getLocalDate } from '@/utils/organizationTime';
import type { Credentials } from './credentialStore';
import { loadDraftStore } from './draftStore';
import { subscribeToSyncTriggers } from './subscribeToSyncTriggers';
import type { UserSession } from './types';

/** Stored apart from the query cache, which a new release can discard. */
export const CURRENT_USER_STORAGE_KEY = 'currentUser';

interface UserSessionOptions {
    services: Services;
    serverClock: ServerClock;
    credentials: Credentials;
    storage: UserStorage;
    currentUser: CurrentUser;
    isRestored: boolean;
    onUnauthorized: (code: string) => void;
}

/** Builds a user's session from the device's storage, without waiting for the network. */
export async function openUserSession(options: UserSessionOptions): Promise<UserSession> {
    const { services, serverClock, storage, isRestored, onUnauthorized } = options;
    const { userId, token } = options.credentials;
    const api = createApiClient({ services, serverClock, token, onUnauthorized });
    const queryClient = createQueryClient(services.network, userId);
    const [persistence, drafts] = await Promise.all([
        startCachePersistence(queryClient, storage),
        loadDraftStore(storage),
    ]);
    const realtime = createRealtimeClient({
        services,
        token,
        userId,
        verifySession: () => void fetchCurrentUser(api).catch(() => undefined),
    });
    const outbox = await startOutbox({
        services,
        storage,
        operations: allOperations,
        context: { api, realtime, queryClient, userId },
        getServerTime: () => serverClock.getTime(),
        saveCache: persistence.save,
    });

    let currentUser = options.currentUser;
    const currentUserObserver = new QueryObserver(queryClient, {
        queryKey: queryKeys.forResource('me'),
        queryFn: () => fetchCurrentUser(api),
        initialData: currentUser,
        initialDataUpdatedAt: isRestored ? 0 : Date.now(),
        meta: { isPersisted: false },
    });
    const unsubscribeCurrentUser = currentUserObserver.subscribe(({ data }) => {
        if (data && data !== currentUser) {
            currentUser = data;
            if (data.user.role !== 'admin') {
                dropAdministrationData(queryClient);
            }
            // After a failed write, a cold start shows the previous profile until it refetches.
            storage.setItem(CURRENT_USER_STORAGE_KEY, data).catch(() => undefined);
        }
    });

    function synchronizeData(): void {
        outbox.flush();
        if (currentUser.user.role === 'member' && services.network.isOnline()) {
            const today = getLocalDate(serverClock.getTime(), currentUser.organization.utcOffsets);
            void prefetchMemberData({ ...currentUser, api, queryClient, today });
        }
    }

    const unsubscribeSyncTriggers = subscribeToSyncTriggers(services, synchronizeData);
    const unsubscribeAppState = services.appState.subscribe((state) => {
        // The system can kill a background app before a delayed save runs.
        if (state === 'background') {
            void Promise.allSettled([drafts.flush(), persistence.save()]);
        }
    });
    synchronizeData();

    return {
        userId,
        isRestored,
        api,
        realtime,
        queryClient,
        outbox,
        drafts,
        storage,
        getCurrentUser: () => currentUser,
        subscribeToCurrentUser: (listener) => currentUserObserver.subscribe(listener),
        async close() {
            unsubscribeSyncTriggers();
            unsubscribeAppState();
            unsubscribeCurrentUser();
            currentUserObserver.destroy();
            outbox.stop();
            realtime.close();
            persistence.stop();
            await Promise.allSettled([drafts.flush(), persistence.save()]);
            await storage.close();
            queryClient.clear();
        },
    };
}
