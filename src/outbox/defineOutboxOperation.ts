import type { OutboxEntry, OutboxOperation } from './types';

/** Infers `TPayload` and `TResult` from the definition's `send`. */
export function defineOutboxOperation<TPayload, TResult>(
    operation: OutboxOperation<TPayload, TResult>,
): OutboxOperation<TPayload, TResult> {
    return operation;
}

export function isEntryOf<TPayload>(
    entry: OutboxEntry,
    operation: OutboxOperation<TPayload>,
): entry is OutboxEntry<TPayload> {
    return entry.type === operation.type;
}
