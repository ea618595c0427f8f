import { isIPv6 } from 'node:net';
import type pg from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from '../../http/problem.ts';
import { hashToken } from '../../utils/tokens.ts';

const MINUTE_SECONDS = 60;

// A whole house shares one address, so the limits by address are the wider ones.
export const RATE_LIMITS = {
    loginByEmail: { points: 10, duration: 15 * MINUTE_SECONDS },
    loginByAddress: { points: 100, duration: 15 * MINUTE_SECONDS },
    confirmationByUser: { points: 5, duration: 15 * MINUTE_SECONDS },
    emailChangeByUser: { points: 10, duration: 60 * MINUTE_SECONDS },
    resetByEmail: { points: 5, duration: 60 * MINUTE_SECONDS },
    resetByAddress: { points: 50, duration: 60 * MINUTE_SECONDS },
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

interface Counter {
    limitName: RateLimitName;
    /** The email, user id or address that is counted. Only its hash is stored. */
    subject: string;
}

/** One subscriber holds a whole IPv6 /64, so its addresses count as one. */
export function getAddressSubject(address: string): string {
    if (!isIPv6(address) || address.includes('.')) {
        return address;
    }
    const [head = [], tail = []] = address.split('::').map((part) => part.match(/\w+/g) ?? []);
    const omittedGroups = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
    return [...head, ...omittedGroups, ...tail].slice(0, 4).join(':');
}

function createLimiter(ownerPool: pg.Pool, limitName: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
        ...RATE_LIMITS[limitName],
        keyPrefix: limitName,
        storeClient: ownerPool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
    });
}

function createThrottledError({ msBeforeNext }: RateLimiterRes): ProblemError {
    return new ProblemError(429, 'too_many_attempts', 'Too many attempts; see retryAfterSeconds.', {
        retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
    });
}

async function assertBelowLimits(ownerPool: pg.Pool, counters: Counter[]): Promise<void> {
    for (const { limitName, subject } of counters) {
        const state = await createLimiter(ownerPool, limitName).get(hashToken(subject));
        if (state?.remainingPoints === 0) {
            throw createThrottledError(state);
        }
    }
}

/** Increments each counter atomically, then throws a 429 if any has passed its limit. */
export async function countAttempt(ownerPool: pg.Pool, counters: Counter[]): Promise<void> {
    let exceededState: RateLimiterRes | undefined;
    for (const { limitName, subject } of counters) {
        const state = await createLimiter(ownerPool, limitName).penalty(hashToken(subject));
        if (state.consumedPoints > RATE_LIMITS[limitName].points) {
            exceededState = state;
        }
    }
    if (exceededState !== undefined) {
        throw createThrottledError(exceededState);
    }
}

/**
 * Runs attempt, and counts it when it resolves to undefined. The limits are checked again after
 * it, so every attempt of a concurrent burst that ends past a limit gets a 429, right or wrong.
 */
export async function throttleFailures<Result>(
    ownerPool: pg.Pool,
    counters: Counter[],
    attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
    await assertBelowLimits(ownerPool, counters);
    const result = await attempt();
    if (result === undefined) {
        await countAttempt(ownerPool, counters);
    } else {
        await assertBelowLimits(ownerPool, counters);
    }
    return result;
}

export async function resetCounter(
    ownerPool: pg.Pool,
    { limitName, subject }: Counter,
): Promise<void> {
    await createLimiter(ownerPool, limitName).delete(hashToken(subject));
}
