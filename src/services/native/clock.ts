import type { Clock } from '../types/clock';

export const nativeClock: Clock = {
    getTime: () => Date.now(),
    schedule(callback, delayMs) {
        const timeoutId = setTimeout(callback, delayMs);
        return () => clearTimeout(timeoutId);
    },
};
