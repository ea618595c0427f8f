import { isEntryOf } from './defineOutboxOperation';
import type { OutboxEntry, OutboxOperation, SyncState } from './types';

export type WithSyncState<TItem> = TItem & {
    syncState: SyncState;
    /** The entry to retry or discard, when `syncState` is `failed`. */
    failedEntry?: OutboxEntry;
};

interface OverlayChange<TItem> {
    id: string;
    /** Returns the item after the change, or undefined when it is deleted or does not exist. */
    apply: (current: TItem | undefined) => TItem | undefined;
}

export type OverlayRule<TItem> = (entry: OutboxEntry) => OverlayChange<TItem> | undefined;

/** Describes how an unsent entry of `operation` changes the item with the id from `getId`. */
export function defineOverlayRule<TItem, TPayload>(
    operation: OutboxOperation<TPayload>,
    getId: (payload: TPayload) => string,
    applyEntry: (current: TItem | undefined, entry: OutboxEntry<TPayload>) => TItem | undefined,
): OverlayRule<TItem> {
    return (entry) =>
        isEntryOf(entry, operation)
            ? { id: getId(entry.payload), apply: (current) => applyEntry(current, entry) }
            : undefined;
}

/** Keeps an unchanged item's identity between calls, so that memoized rows skip rendering. */
const syncedItems = new WeakMap<object, object>();

function markSynced<TItem extends object>(item: TItem): WithSyncState<TItem> {
    if (!syncedItems.has(item)) {
        syncedItems.set(item, { ...item, syncState: 'synced' });
    }
    return syncedItems.get(item) as WithSyncState<TItem>;
}

/**
 * Applies unsent `entries` to the server's `items`. New items come last in queue order, so the
 * caller sorts. A refused deletion shows its item again, as `failed`.
 */
export function overlayEntries<TItem extends object>(
    items: readonly TItem[],
    entries: readonly OutboxEntry[],
    getId: (item: TItem) => string,
    rules: readonly OverlayRule<TItem>[],
): WithSyncState<TItem>[] {
    const itemsById = new Map(items.map((item) => [getId(item), markSynced(item)]));

    for (const entry of entries) {
        for (const change of rules.flatMap((rule) => rule(entry) ?? [])) {
            const current = itemsById.get(change.id);
            const isFailed = entry.syncState === 'failed';
            const item = change.apply(current) ?? (isFailed ? current : undefined);
            const failedEntry = current?.failedEntry ?? (isFailed ? entry : undefined);
            if (item) {
                itemsById.set(change.id, {
                    ...item,
                    syncState: failedEntry ? 'failed' : 'pending',
                    failedEntry,
                });
            } else {
                itemsById.delete(change.id);
            }
        }
    }
    return [...itemsById.values()];
}
