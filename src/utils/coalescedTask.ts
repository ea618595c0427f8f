import { createSerialQueue } from './serialQueue';

/**
 * Returns a function that runs `task` without overlap. The calls made during one run share the
 * next, so each promise settles after a run that started later than its call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
    const runInOrder = createSerialQueue();
    let nextRun: Promise<void> | null = null;
    return () => {
        nextRun ??= runInOrder(() => {
            nextRun = null;
            return task();
        });
        return nextRun;
    };
}
