import { useEffect } from 'react';
import { useUserSession } from '@/hooks/useUserSession';
import { connectRealtimeCache } from '@/query/connectRealtimeCache';
import { useServices } from '@/services/ServicesContext';

export function useRealtimeConnection(): void {
    const { clock } = useServices();
    const { realtime, queryClient, outbox, userId } = useUserSession();

    useEffect(
        () => connectRealtimeCache({ realtime, queryClient, clock, userId }),
        [realtime, queryClient, clock, userId],
    );

    // A new connection shows that the server is reachable, so no write waits out its backoff.
    useEffect(
        () =>
            realtime.subscribe(({ type }) => {
                if (type === 'sync.required') {
                    outbox.flush();
                }
            }),
        [realtime, outbox],
    );
}
