import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/services/ServicesContext';
import { MINUTE_MS } from '@/utils/timeUnits';
import { useServerClock } from './useServerClock';

/**
 * Derives a value from the server's time, and re-renders only when that value changes. It is
 * checked on each minute boundary, which includes every zone's midnight, and on resume.
 */
export function useClockValue<TValue extends string | number | boolean>(
    selectValue: (time: number) => TValue,
): TValue {
    const { clock, appState } = useServices();
    const serverClock = useServerClock();

    const subscribe = useCallback(
        (listener: () => void) => {
            let cancelTimer: (() => void) | undefined;
            function handleTick(): void {
                cancelTimer?.();
                cancelTimer = clock.schedule(
                    handleTick,
                    MINUTE_MS - (serverClock.getTime() % MINUTE_MS),
                );
                listener();
            }
            const unsubscribeAppState = appState.subscribe(handleTick);
            const unsubscribeServerClock = serverClock.subscribe(handleTick);
            handleTick();
            return () => {
                cancelTimer?.();
                unsubscribeAppState();
                unsubscribeServerClock();
            };
        },
        [clock, appState, serverClock],
    );

    return useSyncExternalStore(subscribe, () => selectValue(serverClock.getTime()));
}
