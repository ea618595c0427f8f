import { useState } from 'react';
import type { JournalKind, JournalRecord } from '@/api/journal';
import { overlayJournalRecords } from '@/outbox/operations/journal';
import { getJournalKey } from '@/query/journalQueries';
import { getListItems, type PagedList } from '@/query/pagedList';
import { useUserSession } from '../useUserSession';

/**
 * The record as a list or a search showed it at mount. It is fixed, so that a deletion from another
 * phone cannot close the form in which it is being edited.
 */
export function useJournalRecordSnapshot(
    kind: JournalKind,
    recordId: string | undefined,
): JournalRecord | undefined {
    const { queryClient, outbox, userId } = useUserSession();
    const [record] = useState(() => {
        const cachedVersions = queryClient
            .getQueriesData<PagedList<JournalRecord>>({ queryKey: getJournalKey(kind, userId) })
            .flatMap(([, list]) => getListItems(list))
            .filter(({ id }) => id === recordId)
            // Of several versions with one id, the overlay keeps the last.
            .sort((left, right) => left.updatedAt.localeCompare(right.updatedAt));
        return overlayJournalRecords(kind, cachedVersions, outbox.getEntries()).find(
            ({ id }) => id === recordId,
        );
    });
    return record;
}
