import { JOURNAL_APIS, type JournalKind, type JournalRecord } from '@/api/journal';
import { applyStoredRecord } from '@/query/applyStoredRecord';
import { getJournalKey } from '@/query/journalQueries';
import type { PagedList } from '@/query/pagedList';
import { defineOutboxOperation } from '../defineOutboxOperation';
import { defineOverlayRule, overlayEntries, type WithSyncState } from '../overlay';
import type { OutboxEntry, OutboxOperation } from '../types';

interface RecordKey {
    kind: JournalKind;
    id: string;
}

type SavePayload = RecordKey & Pick<JournalRecord, 'text' | 'createdAt'>;

const sharedDefinition: Pick<
    OutboxOperation<RecordKey, JournalRecord>,
    'getRecordKey' | 'getQueryKeys' | 'updateCache'
> = {
    getRecordKey: ({ kind, id }) => `${kind}:${id}`,
    getQueryKeys: ({ kind }, userId) => [getJournalKey(kind, userId)],
    updateCache: (record, { kind }, { queryClient, userId }) =>
        queryClient.setQueriesData<PagedList<JournalRecord>>(
            { queryKey: getJournalKey(kind, userId) },
            (list) => applyStoredRecord(list, record),
        ),
};

export const saveJournalRecord = defineOutboxOperation<SavePayload, JournalRecord>({
    ...sharedDefinition,
    type: 'journal.save',
    send: ({ kind, id, text, createdAt }, { api, updatedAt }) =>
        JOURNAL_APIS[kind].save(api, id, { text, createdAt, updatedAt }),
    restampPayload: (payload, updatedAt) =>
        payload.createdAt > updatedAt ? { ...payload, createdAt: updatedAt } : payload,
});

export const deleteJournalRecord = defineOutboxOperation<RecordKey, JournalRecord>({
    ...sharedDefinition,
    type: 'journal.delete',
    supersedes: 'allTypes',
    send: ({ kind, id }, { api, updatedAt }) => JOURNAL_APIS[kind].delete(api, id, updatedAt),
});

export const journalOperations: OutboxOperation[] = [saveJournalRecord, deleteJournalRecord];

const OVERLAY_RULES = [
    defineOverlayRule<JournalRecord, SavePayload>(
        saveJournalRecord,
        ({ id }) => id,
        (_current, { payload: { id, text, createdAt }, updatedAt }) => ({
            id,
            text,
            createdAt,
            updatedAt,
            deletedAt: null,
        }),
    ),
    defineOverlayRule<JournalRecord, RecordKey>(
        deleteJournalRecord,
        ({ id }) => id,
        () => undefined,
    ),
];

function compareNewestFirst(left: JournalRecord, right: JournalRecord): number {
    if (left.createdAt === right.createdAt) {
        return left.id < right.id ? 1 : -1;
    }
    return left.createdAt < right.createdAt ? 1 : -1;
}

/** `records` with the unsent writes of their `kind` applied, newest first. */
export function overlayJournalRecords(
    kind: JournalKind,
    records: readonly JournalRecord[],
    entries: readonly OutboxEntry[],
): WithSyncState<JournalRecord>[] {
    const entriesOfKind = entries.filter(({ recordKey }) => recordKey.startsWith(`${kind}:`));
    return overlayEntries(records, entriesOfKind, ({ id }) => id, OVERLAY_RULES).sort(
        compareNewestFirst,
    );
}
