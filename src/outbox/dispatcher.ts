import type { Clock } from '@/services/types/clock';
import { getBackoffDelayMs } from '@/utils/backoff';
import type { OutboxEntry } from './types';

const MAXIMUM_CONCURRENT_SEND_COUNT = 4;

interface DispatcherOptions {
    clock: Clock;
    canSend: () => boolean;
    getEntries: () => readonly OutboxEntry[];
    /** Rejects when the entry must be tried again after a delay. */
    processEntry: (entry: OutboxEntry) => Promise<void>;
}

export interface Dispatcher {
    dispatchEntries: () => void;
    cancelBackoff: () => void;
}

/** Decides when entries are sent: each record's first pending entry, with a backoff per record. */
export function createDispatcher({
    clock,
    canSend,
    getEntries,
    processEntry,
}: DispatcherOptions): Dispatcher {
    const sendingRecordKeys = new Set<string>();
    const failureCounts = new Map<string, number>();
    const backoffCancellers = new Map<string, () => void>();

    function startBackoff(recordKey: string): void {
        const failureCount = (failureCounts.get(recordKey) ?? 0) + 1;
        failureCounts.set(recordKey, failureCount);
        const cancelTimer = clock.schedule(() => {
            backoffCancellers.delete(recordKey);
            dispatchEntries();
        }, getBackoffDelayMs(failureCount));
        backoffCancellers.set(recordKey, cancelTimer);
    }

    async function dispatchEntry(entry: OutboxEntry): Promise<void> {
        sendingRecordKeys.add(entry.recordKey);
        try {
            await processEntry(entry);
            failureCounts.delete(entry.recordKey);
        } catch {
            if (canSend()) {
                startBackoff(entry.recordKey);
            }
        }
        sendingRecordKeys.delete(entry.recordKey);
        dispatchEntries();
    }

    function dispatchEntries(): void {
        for (const entry of getEntries()) {
            if (!canSend() || sendingRecordKeys.size >= MAXIMUM_CONCURRENT_SEND_COUNT) {
                return;
            }
            const isRecordBusy =
                sendingRecordKeys.has(entry.recordKey) || backoffCancellers.has(entry.recordKey);
            if (entry.syncState === 'pending' && !isRecordBusy) {
                void dispatchEntry(entry);
            }
        }
    }

    function cancelBackoff(): void {
        backoffCancellers.forEach((cancelTimer) => cancelTimer());
        backoffCancellers.clear();
    }

    return { dispatchEntries, cancelBackoff };
}
