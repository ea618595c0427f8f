import type { CurrentUser } from '@/api/types';
import { useSessionContext } from '@/session/SessionContext';
import type { SessionManager } from '@/session/sessionManager';

interface Session extends Pick<SessionManager, 'signIn' | 'signOut'> {
    status: 'signedOut' | 'signedIn';
    currentUser: CurrentUser | null;
    /** The problem code of the 401 that ended the last session, if one did. */
    signOutReason: string | null;
}

export function useSession(): Session {
    const { manager, currentUser, signOutReason } = useSessionContext();
    return {
        status: currentUser ? 'signedIn' : 'signedOut',
        currentUser,
        signOutReason,
        signIn: manager.signIn,
        signOut: manager.signOut,
    };
}
