import { hasErrorCode } from '@/api/errors';
import type { Services } from '@/services/types/services';
import type { UserSession } from '../types';
import { createLockStorage, type LockStorage } from './lockStorage';
import { matchesVerifier } from './passwordVerifier';

const UNDELAYED_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 60_000;
const MAXIMUM_DELAY_MS = 60 * 60_000;

export type LockSession = Pick<UserSession, 'userId' | 'api' | 'isRestored'>;

export type PasswordCheck =
    { outcome: 'correct' | 'incorrect' } | { outcome: 'throttled'; remainingMs: number };

function getDelayMs(failureCount: number): number {
    if (failureCount < UNDELAYED_ATTEMPT_COUNT) {
        return 0;
    }
    return Math.min(
        FIRST_DELAY_MS * 2 ** (failureCount - UNDELAYED_ATTEMPT_COUNT),
        MAXIMUM_DELAY_MS,
    );
}

/** Returns the remaining delay or, when there is none, counts the attempt and returns 0. */
async function reserveAttempt(storage: LockStorage, time: number): Promise<number> {
    const failures = (await storage.getFailures()) ?? { count: 0, lastTime: time };
    // A clock that was set back restarts the delay instead of lengthening it.
    const lastTime = Math.min(failures.lastTime, time);
    const remainingMs = Math.max(0, lastTime + getDelayMs(failures.count) - time);
    // Counted before the check, so that killing the app does not grant another attempt.
    await storage.setFailures(
        remainingMs > 0
            ? { count: failures.count, lastTime }
            : { count: failures.count + 1, lastTime: time },
    );
    return remainingMs;
}

/**
 * Checks `password` against the stored verifier, which needs no connection. The server is asked
 * only on a mismatch, since a password change whose response was lost leaves the verifier stale.
 */
export async function checkUnlockPassword(
    services: Services,
    { userId, api }: LockSession,
    password: string,
): Promise<PasswordCheck> {
    const storage = createLockStorage(services);
    const remainingMs = await reserveAttempt(storage, services.clock.getTime());
    if (remainingMs > 0) {
        return { outcome: 'throttled', remainingMs };
    }
    const verifier = await storage.getVerifier();
    if (verifier && (await matchesVerifier(verifier, password))) {
        return { outcome: 'correct' };
    }
    try {
        await api.POST('/me/password/confirm', { body: { password } });
    } catch (error) {
        if (verifier || hasErrorCode(error, 'wrong_password')) {
            return { outcome: 'incorrect' };
        }
        throw error;
    }
    await storage.refreshVerifier(userId, password);
    return { outcome: 'correct' };
}
