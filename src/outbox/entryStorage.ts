import type { UserStorage } from '@/services/userStorage';
import type { OutboxEntry } from './types';

export const OUTBOX_KEY_PREFIX = 'outbox.';
export const ENTRY_FORMAT_VERSION = 1;

/** Skips, and never deletes, a row that this release cannot read: another release may send it. */
export async function readEntries(
    storage: UserStorage,
    knownTypes: string[],
): Promise<OutboxEntry[]> {
    const keys = await storage.getKeys(OUTBOX_KEY_PREFIX);
    const rows = await Promise.all(
        keys.map((key) => storage.getItem<OutboxEntry>(key).catch(() => undefined)),
    );
    return rows
        .filter(
            (row): row is OutboxEntry =>
                row?.formatVersion === ENTRY_FORMAT_VERSION && knownTypes.includes(row.type),
        )
        .sort((left, right) => left.sequence - right.sequence);
}

export function writeEntry(storage: UserStorage, entry: OutboxEntry): Promise<void> {
    return storage.setItem(OUTBOX_KEY_PREFIX + entry.id, entry);
}

export function deleteEntry(storage: UserStorage, entryId: string): Promise<void> {
    return storage.removeItem(OUTBOX_KEY_PREFIX + entryId);
}
