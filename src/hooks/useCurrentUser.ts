import type { CurrentUser } from '@/api/types';
import { useSessionContext } from '@/session/SessionContext';

export function useCurrentUser(): CurrentUser {
    const { currentUser } = useSessionContext();
    if (!currentUser) {
        throw new Error('useCurrentUser requires a signed-in user.');
    }
    return currentUser;
}
