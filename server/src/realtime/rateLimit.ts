import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from '../http/problem.ts';

export const MAX_FRAMES_PER_WINDOW = 120;
const WINDOW_SECONDS = 5;

/** Counts one frame or handshake of userId, and throws a 429 above the limit. */
export type RateLimit = (userId: string) => Promise<void>;

/** The count is per instance, since it protects that instance's database connections. */
export function createRateLimit(): RateLimit {
    const limiter = new RateLimiterMemory({
        points: MAX_FRAMES_PER_WINDOW,
        duration: WINDOW_SECONDS,
    });
    return async (userId) => {
        await limiter.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
            throw new ProblemError(
                429,
                'rate_limited',
                `The user exceeded ${MAX_FRAMES_PER_WINDOW} frames in ${WINDOW_SECONDS} seconds.`,
                { retryAfterSeconds: Math.ceil(msBeforeNext / 1_000) },
            );
        });
    };
}
