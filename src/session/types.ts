import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { RealtimeClient } from '@/api/realtimeClient';
import type { CurrentUser } from '@/api/types';
import type { Outbox } from '@/outbox/outbox';
import type { UserStorage } from '@/services/userStorage';
import type { DraftStore } from './draftStore';

/** The objects that live from one user's sign-in to their sign-out. */
export interface UserSession {
    userId: string;
    /** True after a cold start, and false when the user has just entered a password. */
    isRestored: boolean;
    api: ApiClient;
    realtime: RealtimeClient;
    queryClient: QueryClient;
    outbox: Outbox;
    drafts: DraftStore;
    /** Sign-out clears every row apart from the outbox and the drafts. */
    storage: UserStorage;
    getCurrentUser: () => CurrentUser;
    subscribeToCurrentUser: (listener: () => void) => () => void;
    close: () => Promise<void>;
}

export interface SessionState {
    session: UserSession | null;
    currentUser: CurrentUser | null;
    /** The problem code of the 401 that ended the last session, if one did. */
    signOutReason: string | null;
}

export interface SignInResult {
    token: string;
    user: { id: string };
}

/** Runs before the signed-in screens appear, for example to store a password verifier. */
export type PrepareSession = (session: UserSession) => Promise<void>;
