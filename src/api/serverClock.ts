import type { Clock } from '@/services/types/clock';
import type { KeyValueStorage } from '@/services/types/storage';
import { createEmitter } from '@/utils/emitter';

const OFFSET_STORAGE_KEY = 'serverClockOffsetMs';
const DATE_HEADER_RESOLUTION_MS = 1_000;
/** A longer request spanned a suspension of the app, or a change of the device's clock. */
const MAXIMUM_ROUND_TRIP_MS = 60_000;

/** The device's clock, corrected by its last known offset from the server. */
export interface ServerClock {
    getTime(): number;
    /** `startTime` and `endTime` are the device's times around the request. */
    recordResponse(dateHeader: string | null, startTime: number, endTime: number): void;
    /** Reports changes of the offset. */
    subscribe(listener: () => void): () => void;
}

export async function loadServerClock(
    clock: Clock,
    storage: KeyValueStorage,
): Promise<ServerClock> {
    const changes = createEmitter();
    let offsetMs = Number(await storage.getItem(OFFSET_STORAGE_KEY)) || 0;

    return {
        getTime: () => clock.getTime() + offsetMs,
        subscribe: changes.subscribe,
        recordResponse(dateHeader, startTime, endTime) {
            const serverTime = Date.parse(dateHeader ?? '');
            if (Number.isNaN(serverTime) || Math.abs(endTime - startTime) > MAXIMUM_ROUND_TRIP_MS) {
                return;
            }
            // A response only bounds the offset. Keeping an offset that is within the bounds
            // stops latency from moving the clock on every request.
            const minimumOffsetMs = serverTime - endTime;
            const maximumOffsetMs = serverTime + DATE_HEADER_RESOLUTION_MS - startTime;
            if (offsetMs >= minimumOffsetMs && offsetMs <= maximumOffsetMs) {
                return;
            }
            offsetMs = minimumOffsetMs;
            changes.emit();
            // After a failed write, the next launch measures the offset again.
            storage.setItem(OFFSET_STORAGE_KEY, String(offsetMs)).catch(() => undefined);
        },
    };
}
