import type { ApiClient } from '@/api/client';
import { useSessionContext } from '@/session/SessionContext';

/** The signed-in user's client, or one without a token when signed out. */
export function useApi(): ApiClient {
    const { session, manager } = useSessionContext();
    return session?.api ?? manager.publicApi;
}
