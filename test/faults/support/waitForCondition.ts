import { waitUntil } from '../../support/waitUntil';

/** Allows for several retries with backoff, and for a killed process's job leases to expire. */
const TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 100;

export function waitForCondition(
    description: string,
    isMet: () => boolean | Promise<boolean>,
): Promise<void> {
    return waitUntil(isMet, {
        description,
        timeoutMs: TIMEOUT_MS,
        pollIntervalMs: POLL_INTERVAL_MS,
    });
}
