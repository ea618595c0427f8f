const INITIAL_DELAY_MS = 1_000;
const MAXIMUM_DELAY_MS = 60_000;

/** Exponential, with jitter so that phones do not return together after an outage. */
export function getBackoffDelayMs(failureCount: number, randomFraction = Math.random()): number {
    const ceilingMs = Math.min(MAXIMUM_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
    return Math.round((ceilingMs * (1 + randomFraction)) / 2);
}
