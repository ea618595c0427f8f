import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from './durations.ts';

const OFFSET_RANGE_DAYS = 400;

export interface UtcOffset {
    startsAt: string;
    offsetMinutes: number;
}

/** The calendar date, as YYYY-MM-DD, on which instant falls in timezone. */
export function getLocalDate(instant: Date, timezone: string): string {
    const localTime = new Date(instant.getTime() + tzOffset(timezone, instant) * MINUTE_MS);
    return localTime.toISOString().slice(0, 10);
}

/** The first minute after startMs, and at most endMs, with another offset than startMs has. */
function findTransition(timezone: string, startMs: number, endMs: number): number {
    const startOffset = tzOffset(timezone, new Date(startMs));
    let [lowMs, highMs] = [startMs, endMs];
    while (highMs - lowMs > MINUTE_MS) {
        const middleMs = lowMs + Math.floor((highMs - lowMs) / MINUTE_MS / 2) * MINUTE_MS;
        if (tzOffset(timezone, new Date(middleMs)) === startOffset) {
            lowMs = middleMs;
        } else {
            highMs = middleMs;
        }
    }
    return highMs;
}

// tzScan from @date-fns/tz finds a transition only to the hour, and steps in the host's zone.
function computeUtcOffsets(timezone: string, dayIndex: number): UtcOffset[] {
    const createOffset = (timeMs: number): UtcOffset => ({
        startsAt: new Date(timeMs).toISOString(),
        offsetMinutes: tzOffset(timezone, new Date(timeMs)),
    });
    const firstMs = (dayIndex - OFFSET_RANGE_DAYS) * DAY_MS;
    const lastMs = (dayIndex + OFFSET_RANGE_DAYS) * DAY_MS;
    const offsets = [createOffset(firstMs)];
    for (let timeMs = firstMs + DAY_MS; timeMs <= lastMs; timeMs += DAY_MS) {
        if (tzOffset(timezone, new Date(timeMs)) !== offsets.at(-1)?.offsetMinutes) {
            offsets.push(createOffset(findTransition(timezone, timeMs - DAY_MS, timeMs)));
        }
    }
    return offsets;
}

const offsetCache = new Map<string, { dayIndex: number; offsets: UtcOffset[] }>();

/** The offsets of timezone, oldest first, for OFFSET_RANGE_DAYS before and after now. */
export function getUtcOffsets(timezone: string, now: Date): UtcOffset[] {
    const dayIndex = Math.floor(now.getTime() / DAY_MS);
    let entry = offsetCache.get(timezone);
    if (entry?.dayIndex !== dayIndex) {
        entry = { dayIndex, offsets: computeUtcOffsets(timezone, dayIndex) };
        offsetCache.set(timezone, entry);
    }
    return entry.offsets;
}

/** True for an IANA zone name. Abbreviations and offsets are excluded: PostgreSQL reads them otherwise. */
export function isTimezoneName(name: string): boolean {
    if (name !== 'UTC' && !/^[A-Z][A-Za-z]+\/[A-Za-z0-9_+\-/]+$/.test(name)) {
        return false;
    }
    try {
        new Intl.DateTimeFormat('en-US', { timeZone: name });
        return true;
    } catch {
        return false;
    }
}
