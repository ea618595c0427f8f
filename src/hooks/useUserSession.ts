import { useSessionContext } from '@/session/SessionContext';
import type { UserSession } from '@/session/types';

export function useUserSession(): UserSession {
    const { session } = useSessionContext();
    if (!session) {
        throw new Error('useUserSession requires a signed-in user.');
    }
    return session;
}
