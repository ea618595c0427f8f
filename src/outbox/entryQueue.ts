import type { UserStorage } from '@/services/userStorage';
import { createEmitter } from '@/utils/emitter';
import { createSerialQueue } from '@/utils/serialQueue';
import { deleteEntry, ENTRY_FORMAT_VERSION, readEntries, writeEntry } from './entryStorage';
import type { OutboxEntry, OutboxOperation } from './types';

type NewEntry = Pick<OutboxEntry, 'id' | 'type' | 'recordKey' | 'payload' | 'updatedAt'>;
type EntryChanges = Partial<Pick<OutboxEntry, 'payload' | 'updatedAt' | 'syncState' | 'failure'>>;

/** The ordered entries. Each change reaches the disk before it shows in `getEntries`. */
export interface EntryQueue {
    getEntries: () => readonly OutboxEntry[];
    subscribe: (listener: () => void) => () => void;
    add: (entry: NewEntry) => Promise<void>;
    update: (entryId: string, changes: EntryChanges) => Promise<void>;
    remove: (entryId: string) => Promise<void>;
}

export async function loadEntryQueue(
    storage: UserStorage,
    operations: readonly OutboxOperation[],
): Promise<EntryQueue> {
    const changes = createEmitter();
    const runInOrder = createSerialQueue();
    let entries = await readEntries(
        storage,
        operations.map(({ type }) => type),
    );

    function isSuperseded(entry: OutboxEntry, allEntries: OutboxEntry[]): boolean {
        return (
            entry.syncState === 'failed' &&
            allEntries.some((newer) => {
                if (newer.recordKey !== entry.recordKey || newer.sequence <= entry.sequence) {
                    return false;
                }
                const scope =
                    operations.find(({ type }) => type === newer.type)?.supersedes ?? 'sameType';
                return scope === 'allTypes' || (scope === 'sameType' && newer.type === entry.type);
            })
        );
    }

    async function publishEntries(nextEntries: OutboxEntry[]): Promise<void> {
        const supersededEntries = nextEntries.filter((entry) => isSuperseded(entry, nextEntries));
        // The change itself is durable. A row that fails to delete stays a failed entry.
        const results = await Promise.allSettled(
            supersededEntries.map(({ id }) => deleteEntry(storage, id)),
        );
        const deletedEntries = supersededEntries.filter(
            (_, index) => results[index]?.status === 'fulfilled',
        );
        entries = nextEntries.filter((entry) => !deletedEntries.includes(entry));
        changes.emit();
    }

    await publishEntries(entries);

    return {
        getEntries: () => entries,
        subscribe: changes.subscribe,
        add: (newEntry) =>
            runInOrder(async () => {
                const entry: OutboxEntry = {
                    ...newEntry,
                    formatVersion: ENTRY_FORMAT_VERSION,
                    sequence: (entries.at(-1)?.sequence ?? 0) + 1,
                    syncState: 'pending',
                    failure: null,
                };
                await writeEntry(storage, entry);
                await publishEntries([...entries, entry]);
            }),
        update: (entryId, entryChanges) =>
            runInOrder(async () => {
                const entry = entries.find(({ id }) => id === entryId);
                if (entry) {
                    const updatedEntry = { ...entry, ...entryChanges };
                    await writeEntry(storage, updatedEntry);
                    await publishEntries(
                        entries.map((other) => (other === entry ? updatedEntry : other)),
                    );
                }
            }),
        remove: (entryId) =>
            runInOrder(async () => {
                await deleteEntry(storage, entryId);
                await publishEntries(entries.filter(({ id }) => id !== entryId));
            }),
    };
}
