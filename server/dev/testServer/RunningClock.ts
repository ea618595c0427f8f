import type { Clock } from '../../src/adapters/clock.ts';

/** Runs at real speed from the time that it was last set to, as the fake device's clock does. */
export class RunningClock implements Clock {
    private offsetMs = 0;

    now(): Date {
        return new Date(Date.now() + this.offsetMs);
    }

    setTime(time: string): void {
        this.offsetMs = Date.parse(time) - Date.now();
    }
}
