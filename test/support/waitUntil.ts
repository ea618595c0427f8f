import { setTimeout as sleep } from 'node:timers/promises';

interface WaitOptions {
    /** Completes "Timed out waiting until …". */
    description?: string;
    timeoutMs?: number;
    pollIntervalMs?: number;
    /** Runs after each poll that found the condition unmet. */
    onPoll?: () => void;
}

/** Polls `isMet`, for tests that render nothing. */
export async function waitUntil(
    isMet: () => boolean | Promise<boolean>,
    {
        description = String(isMet),
        timeoutMs = 30_000,
        pollIntervalMs = 1,
        onPoll,
    }: WaitOptions = {},
): Promise<void> {
    const deadline = Date.now() + timeoutMs;
    while (!(await isMet())) {
        if (Date.now() > deadline) {
            throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
        }
        onPoll?.();
        await sleep(pollIntervalMs);
    }
}
