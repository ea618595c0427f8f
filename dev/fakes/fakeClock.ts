import type { Clock } from '@/services/types/clock';

export interface FakeClock extends Clock {
    /** Lets `durationMs` elapse, and runs the timers that become due. */
    advance(durationMs: number): void;
    /** A later `time` elapses like `advance`. An earlier one sets the clock back. */
    setTime(time: number | string | Date): void;
}

interface Timer {
    dueTime: number;
    run: () => void;
}

/** Runs at real speed from wherever it was last moved to. */
export function createFakeClock(): FakeClock {
    const timers = new Set<Timer>();
    let offsetMs = 0;

    function getTime(): number {
        return Date.now() + offsetMs;
    }

    function advance(durationMs: number): void {
        offsetMs += durationMs;
        for (const timer of [...timers].sort((left, right) => left.dueTime - right.dueTime)) {
            if (timers.has(timer) && timer.dueTime <= getTime()) {
                timer.run();
            }
        }
    }

    function schedule(callback: () => void, delayMs: number): () => void {
        const timer: Timer = {
            dueTime: getTime() + delayMs,
            run: () => {
                cancel();
                callback();
            },
        };
        const timeoutId = setTimeout(timer.run, delayMs);
        function cancel(): void {
            clearTimeout(timeoutId);
            timers.delete(timer);
        }
        timers.add(timer);
        return cancel;
    }

    return {
        getTime,
        schedule,
        advance,
        setTime: (time) => advance(new Date(time).getTime() - getTime()),
    };
}
