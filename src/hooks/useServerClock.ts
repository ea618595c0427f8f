import type { ServerClock } from '@/api/serverClock';
import { useSessionContext } from '@/session/SessionContext';

export function useServerClock(): ServerClock {
    return useSessionContext().manager.serverClock;
}
