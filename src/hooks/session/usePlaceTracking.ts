import { useEffect } from 'react';
import { unwrapResponse } from '@/api/client';
import { queryKeys } from '@/query/queryKeys';
import { readPosition } from '@/services/readPosition';
import { useServices } from '@/services/ServicesContext';
import { MINUTE_MS } from '@/utils/timeUnits';
import { useOwnPlace } from '../queries/useOwnPlace';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useServerClock } from '../useServerClock';
import { useUserSession } from '../useUserSession';

const FIX_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;

/** Sends a fix `FIX_INTERVAL_MS` after the last one, while the app is in the foreground. */
export function usePlaceTracking(): void {
    const services = useServices();
    const serverClock = useServerClock();
    const { api, queryClient, userId } = useUserSession();
    const { activeSession } = useOwnPlace();
    const isForeground = useIsForeground();
    const isOnline = useIsOnline();
    const isTracking = activeSession?.isStartedOnThisDevice && isForeground && isOnline;
    const placeSessionId = isTracking ? activeSession.id : undefined;
    const lastFixAt = activeSession?.lastFixAt;

    useEffect(() => {
        if (placeSessionId === undefined || lastFixAt === undefined) {
            return;
        }
        const queryKey = queryKeys.forMember('place', userId);
        const params = { path: { placeSessionId } };
        let isCancelled = false;

        async function sendFix(): Promise<void> {
            try {
                const body = await readPosition(services);
                if (!isCancelled) {
                    await unwrapResponse(
                        api.PUT('/me/place-sessions/{placeSessionId}/fix', { params, body }),
                    );
                }
            } catch {
                // The retry below covers a failed read or request, and the refetch a refusal.
            }
            if (!isCancelled) {
                // A new lastFixAt, or an ended session, reruns this effect and cancels the retry.
                cancelTimer = services.clock.schedule(() => void sendFix(), RETRY_DELAY_MS);
                await queryClient.invalidateQueries({ queryKey });
            }
        }

        const delayMs = Date.parse(lastFixAt) + FIX_INTERVAL_MS - serverClock.getTime();
        let cancelTimer = services.clock.schedule(() => void sendFix(), Math.max(delayMs, 0));
        return () => {
            isCancelled = true;
            cancelTimer();
        };
    }, [placeSessionId, lastFixAt, services, serverClock, api, queryClient, userId]);
}
