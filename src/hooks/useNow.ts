import { MINUTE_MS } from '@/utils/timeUnits';
import { useClockValue } from './useClockValue';

/** The server's time in epoch milliseconds, rounded down to the minute. For display only. */
export function useNow(): number {
    return useClockValue((time) => time - (time % MINUTE_MS));
}
