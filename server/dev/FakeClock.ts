import type { Clock } from '../src/adapters/clock.ts';

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
    private timeMs: number;

    constructor(startTime: Date | string) {
        this.timeMs = new Date(startTime).getTime();
    }

    now(): Date {
        return new Date(this.timeMs);
    }

    setTime(time: Date | string): void {
        this.timeMs = new Date(time).getTime();
    }

    advanceTime(durationMs: number): void {
        this.timeMs += durationMs;
    }
}
