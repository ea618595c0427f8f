import { DAY_MS, MINUTE_MS } from './timeUnits';

/** Epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = number | string;

/** The organization's offset transitions from `GET /me`, oldest first. */
export type UtcOffsets = readonly { startsAt: string; offsetMinutes: number }[];

/** An instant outside the transitions' range takes the nearest known offset. */
function getOffsetMinutes(instant: Instant, utcOffsets: UtcOffsets): number {
    const time = new Date(instant).getTime();
    const startedOffsets = utcOffsets.filter(({ startsAt }) => Date.parse(startsAt) <= time);
    return (startedOffsets.at(-1) ?? utcOffsets[0])?.offsetMinutes ?? 0;
}

/** The organization's date at `instant`, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Instant, utcOffsets: UtcOffsets): string {
    const wallClockTime =
        new Date(instant).getTime() + getOffsetMinutes(instant, utcOffsets) * MINUTE_MS;
    return new Date(wallClockTime).toISOString().slice(0, 10);
}

/** The first instant after the organization's `localDate`, in epoch milliseconds. */
export function getDayEndTime(localDate: string, utcOffsets: UtcOffsets): number {
    const utcMidnight = Date.parse(localDate) + DAY_MS;
    // The day ends at midnight under one of the offsets, or at a transition that skips midnight.
    const candidates = utcOffsets.flatMap(({ startsAt, offsetMinutes }) => [
        utcMidnight - offsetMinutes * MINUTE_MS,
        Date.parse(startsAt),
    ]);
    const laterTimes = candidates.filter((time) => getLocalDate(time, utcOffsets) > localDate);
    return laterTimes.length > 0 ? Math.min(...laterTimes) : utcMidnight;
}
