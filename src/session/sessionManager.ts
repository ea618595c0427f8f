import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '@/api/client';
import { loadServerClock, type ServerClock } from '@/api/serverClock';
import type { CurrentUser } from '@/api/types';
import { fetchCurrentUser } from '@/query/currentUserQuery';
import type { Services } from '@/services/types/services';
import { createUserStorage, type UserStorage } from '@/services/userStorage';
import { createCoalescedTask } from '@/utils/coalescedTask';
import { createSerialQueue } from '@/utils/serialQueue';
import { ACCOUNT_ERASED_CODE, clearUserData } from './clearUserData';
import { completePendingLogouts } from './completePendingLogouts';
import { createCredentialStore, type Credentials } from './credentialStore';
import { CURRENT_USER_STORAGE_KEY, openUserSession } from './openUserSession';
import { runSignOutTasks } from './signOutTasks/runSignOutTasks';
import { subscribeToSyncTriggers } from './subscribeToSyncTriggers';
import type { PrepareSession, SessionState, SignInResult, UserSession } from './types';

export interface SessionManager {
    store: StoreApi<SessionState>;
    serverClock: ServerClock;
    /** The client for routes that need no session. */
    publicApi: ApiClient;
    /** Loads `GET /me` first. After a rejection, it can be called again with the same `result`. */
    signIn: (result: SignInResult, prepareSession?: PrepareSession) => Promise<void>;
    /** Works offline: the server's session is revoked at the next connection. */
    signOut: () => Promise<void>;
    /** Stops all background work, and leaves the user signed in for the next start. */
    stop: () => Promise<void>;
}

/** Restores the stored session, if any, without using the network. */
export async function startSessionManager(services: Services): Promise<SessionManager> {
    const store = createStore<SessionState>(() => ({
        session: null,
        currentUser: null,
        signOutReason: null,
    }));
    const credentialStore = createCredentialStore(services);
    const serverClock = await loadServerClock(services.clock, services.keyValueStorage);
    const runTransition = createSerialQueue();
    // A logout that fails stays pending until the next sync trigger.
    const sendPendingLogouts = createCoalescedTask(() =>
        completePendingLogouts(services, serverClock, credentialStore).catch(() => undefined),
    );
    let activeCredentials: Credentials | null = null;

    async function openStorage(userId: string): Promise<UserStorage> {
        return createUserStorage(
            services,
            userId,
            await credentialStore.getOrCreateEncryptionKey(userId),
        );
    }

    function openSession(
        credentials: Credentials,
        storage: UserStorage,
        currentUser: CurrentUser,
        isRestored: boolean,
    ): Promise<UserSession> {
        function onUnauthorized(code: string): void {
            // A late 401 for an earlier token must not end the current session. If the clean-up
            // fails, the next start gets the same 401 and repeats it.
            runTransition(async () => {
                if (activeCredentials === credentials) {
                    await endSession(code);
                }
            }).catch(() => undefined);
        }
        return openUserSession({
            services,
            serverClock,
            credentials,
            storage,
            currentUser,
            isRestored,
            onUnauthorized,
        });
    }

    function publishSession(session: UserSession, credentials: Credentials): void {
        activeCredentials = credentials;
        store.setState({ session, currentUser: session.getCurrentUser(), signOutReason: null });
        session.subscribeToCurrentUser(() => {
            if (store.getState().session === session) {
                store.setState({ currentUser: session.getCurrentUser() });
            }
        });
    }

    /** `signOutReason` is the code of a 401, or null when the user chose to sign out. */
    async function endSession(signOutReason: string | null): Promise<void> {
        const { session } = store.getState();
        if (!session || !activeCredentials) {
            return;
        }
        // After a 401 too: if a kill interrupts an erasure, the logout's own 401 completes it.
        await credentialStore.addPendingLogout(activeCredentials);
        activeCredentials = null;
        store.setState({ session: null, currentUser: null, signOutReason });
        try {
            await credentialStore.removeCredentials();
        } finally {
            await session.close();
            await runSignOutTasks(services);
            await clearUserData(
                services.keyValueStorage,
                credentialStore,
                session.userId,
                signOutReason === ACCOUNT_ERASED_CODE,
            );
            void sendPendingLogouts();
        }
    }

    async function beginSession(
        { token, user }: SignInResult,
        prepareSession?: PrepareSession,
    ): Promise<void> {
        if (activeCredentials?.token === token) {
            return;
        }
        const currentUser = await fetchCurrentUser(
            createApiClient({ services, serverClock, token }),
        );
        await endSession(null);
        const credentials = { userId: user.id, token };
        const storage = await openStorage(user.id);
        await storage.setItem(CURRENT_USER_STORAGE_KEY, currentUser);
        const session = await openSession(credentials, storage, currentUser, false);
        try {
            await prepareSession?.(session);
            await credentialStore.setCredentials(credentials);
        } catch (error) {
            await session.close();
            throw error;
        }
        publishSession(session, credentials);
    }

    async function restoreSession(): Promise<void> {
        await credentialStore.clearPreviousInstall();
        const credentials = await credentialStore.getCredentials();
        if (!credentials) {
            return;
        }
        const storage = await openStorage(credentials.userId);
        // Without a readable profile the user signs in again, which keeps their unsent writes.
        const currentUser = await storage
            .getItem<CurrentUser>(CURRENT_USER_STORAGE_KEY)
            .catch(() => undefined);
        if (currentUser) {
            publishSession(await openSession(credentials, storage, currentUser, true), credentials);
        }
    }

    await runTransition(restoreSession);
    const unsubscribeSyncTriggers = subscribeToSyncTriggers(
        services,
        () => void sendPendingLogouts(),
    );
    void sendPendingLogouts();

    return {
        store,
        serverClock,
        publicApi: createApiClient({ services, serverClock }),
        signIn: (result, prepareSession) =>
            runTransition(() => beginSession(result, prepareSession)),
        signOut: () => runTransition(() => endSession(null)),
        stop: () =>
            runTransition(async () => {
                unsubscribeSyncTriggers();
                activeCredentials = null;
                await store.getState().session?.close();
            }),
    };
}
