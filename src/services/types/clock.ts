export interface Clock {
    /** The device's time in epoch milliseconds. Domain time comes from `ServerClock`. */
    getTime(): number;
    /** Runs `callback` once after `delayMs`, and returns a function that cancels it. */
    schedule(callback: () => void, delayMs: number): () => void;
}
