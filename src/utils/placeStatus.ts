import type { Schemas } from '@/api/types';
import { MINUTE_MS } from './timeUnits';

/** The server ends a session after this long without a fix. */
const STALE_TIMEOUT_MS = 30 * MINUTE_MS;

/** Applies the server's timeout to a cached `status`, which can be older than it. */
export function applyStaleTimeout(
    status: Schemas['PlaceStatus'],
    now: number,
): Schemas['PlaceStatus'] {
    if (status.activeSession === null) {
        return status;
    }
    const { id, lastFixAt } = status.activeSession;
    const endTime = Date.parse(lastFixAt) + STALE_TIMEOUT_MS;
    if (now < endTime) {
        return status;
    }
    const endedAt = new Date(endTime).toISOString();
    return { activeSession: null, endedSession: { id, lastFixAt, endedAt, endReason: 'stale' } };
}

/** "Within 20 m" or "Within 2.4 km". */
export function formatAccuracy(accuracyM: number | null): string {
    if (accuracyM === null) {
        return 'Not known';
    }
    return accuracyM < 1_000
        ? `Within ${Math.max(accuracyM, 1)} m`
        : `Within ${(accuracyM / 1_000).toFixed(1)} km`;
}

/** "40.7359° N, 73.9911° W". */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
    const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
    const longitude = `${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
    return `${latitude}, ${longitude}`;
}
