import { ApiError, hasErrorCode, isTransientError } from '@/api/errors';
import type { Services } from '@/services/types/services';
import type { UserStorage } from '@/services/userStorage';
import { applyResult } from './applyResult';
import { createDispatcher } from './dispatcher';
import { loadEntryQueue } from './entryQueue';
import { createTimestamper } from './timestamper';
import type { OperationContext, OutboxEntry, OutboxOperation } from './types';

export interface EnqueueOptions {
    /** The `updatedAt` of the version that the user edited. The new one is always later. */
    previousUpdatedAt?: string;
}

export interface Outbox {
    /** Resolves once the entry is on disk. After a rejection, nothing is queued. */
    enqueue: <TPayload>(
        operation: OutboxOperation<TPayload>,
        payload: TPayload,
        options?: EnqueueOptions,
    ) => Promise<void>;
    retry: (entryId: string) => Promise<void>;
    discard: (entryId: string) => Promise<void>;
    /** The unsent entries, oldest first. The array is replaced on every change. */
    getEntries: () => readonly OutboxEntry[];
    subscribe: (listener: () => void) => () => void;
    /** Sends pending entries without waiting out their backoff. */
    flush: () => void;
    stop: () => void;
}

export interface OutboxOptions {
    services: Pick<Services, 'clock' | 'network' | 'cipher'>;
    storage: UserStorage;
    operations: readonly OutboxOperation[];
    context: OperationContext;
    getServerTime: () => number;
    saveCache: () => Promise<void>;
}

/** A 401 refuses the session rather than the write, which waits for the user's next sign-in. */
function isRefusal(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}

/** Loads a user's unsent writes and starts sending them. */
export async function startOutbox({
    services,
    storage,
    operations,
    context,
    getServerTime,
    saveCache,
}: OutboxOptions): Promise<Outbox> {
    const queue = await loadEntryQueue(storage, operations);
    const timestamper = createTimestamper(getServerTime, queue.getEntries());
    const restampedEntryIds = new Set<string>();
    let isStopped = false;

    function getOperation(type: string): OutboxOperation {
        const operation = operations.find((candidate) => candidate.type === type);
        if (!operation) {
            throw new Error(`Outbox operation ${type} is not registered.`);
        }
        return operation;
    }

    async function restampEntry(entry: OutboxEntry): Promise<void> {
        const updatedAt = timestamper.correctTimestamp(entry);
        const payload =
            getOperation(entry.type).restampPayload?.(entry.payload, updatedAt) ?? entry.payload;
        await queue.update(entry.id, { updatedAt, payload });
        restampedEntryIds.add(entry.id);
    }

    async function handleSendError(entry: OutboxEntry, error: unknown): Promise<void> {
        if (isStopped || !isRefusal(error)) {
            throw error;
        }
        // One restamp an attempt: a second `clock_skew` has another cause, and would loop.
        if (hasErrorCode(error, 'clock_skew') && !restampedEntryIds.has(entry.id)) {
            return restampEntry(entry);
        }
        const { status, code } = error as ApiError;
        await queue.update(entry.id, { syncState: 'failed', failure: { status, code } });
    }

    async function processEntry(entry: OutboxEntry): Promise<void> {
        const operation = getOperation(entry.type);
        let result: unknown;
        try {
            result = await operation.send(entry.payload, {
                ...context,
                updatedAt: entry.updatedAt,
            });
        } catch (error) {
            return handleSendError(entry, error);
        }
        if (isStopped) {
            return;
        }
        timestamper.recordDelivery(entry);
        await applyResult(operation, entry.payload, result, context);
        await saveCache();
        await queue.remove(entry.id);
    }

    const dispatcher = createDispatcher({
        clock: services.clock,
        canSend: () => !isStopped && services.network.isOnline(),
        getEntries: queue.getEntries,
        processEntry,
    });

    function flush(): void {
        dispatcher.cancelBackoff();
        dispatcher.dispatchEntries();
    }

    const unsubscribeQueue = queue.subscribe(dispatcher.dispatchEntries);
    const unsubscribeNetwork = services.network.subscribe(flush);
    flush();

    return {
        getEntries: queue.getEntries,
        subscribe: queue.subscribe,
        discard: queue.remove,
        flush,
        async enqueue(operation, payload, options) {
            const { type } = getOperation(operation.type);
            const recordKey = operation.getRecordKey(payload);
            const updatedAt = timestamper.createTimestamp(recordKey, options?.previousUpdatedAt);
            await queue.add({
                id: services.cipher.createUuid(),
                type,
                recordKey,
                payload,
                updatedAt,
            });
        },
        async retry(entryId) {
            restampedEntryIds.delete(entryId);
            await queue.update(entryId, { syncState: 'pending', failure: null });
        },
        stop() {
            isStopped = true;
            unsubscribeQueue();
            unsubscribeNetwork();
            dispatcher.cancelBackoff();
        },
    };
}
