import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { searchJournalEntries, type JournalKind, type JournalRecord } from '@/api/journal';
import type { Page } from '@/api/types';
import { overlayJournalRecords } from '@/outbox/operations/journal';
import type { WithSyncState } from '@/outbox/overlay';
import { getJournalKey, getJournalListOptions } from '@/query/journalQueries';
import { createPagedListOptions, getListItems } from '@/query/pagedList';
import { createWordPatterns } from '@/utils/textSearch';
import { useDebouncedValue } from '../useDebouncedValue';
import { useIsOnline } from '../useIsOnline';
import { useOutboxEntries } from '../useOutbox';
import { useUserSession } from '../useUserSession';

interface JournalRecords {
    query: UseInfiniteQueryResult<InfiniteData<Page<JournalRecord>>>;
    records: WithSyncState<JournalRecord>[];
}

interface JournalEntries extends JournalRecords {
    /** Empty when there is no search. */
    searchPatterns: RegExp[];
    /** True while offline, when the journal has entries that the phone does not hold. */
    isSearchPartial: boolean;
}

/** The server refuses a longer text. Its results are filtered by the whole text on the phone. */
const SEARCH_TEXT_LIMIT = 200;

/** The member's records of `kind`, including unsent ones, newest first. */
export function useJournalRecords(kind: JournalKind): JournalRecords {
    const { api, userId } = useUserSession();
    const query = useInfiniteQuery(getJournalListOptions(api, kind, userId));
    const entries = useOutboxEntries();
    const records = useMemo(
        () => overlayJournalRecords(kind, getListItems(query.data), entries),
        [kind, query.data, entries],
    );
    return { query, records };
}

/** Matches on the phone show at once. The server is asked only for entries that are not loaded. */
export function useJournalEntries(searchText: string): JournalEntries {
    const { api, userId } = useUserSession();
    const isOnline = useIsOnline();
    const entries = useOutboxEntries();
    const list = useJournalRecords('journal');
    const searchPatterns = useMemo(() => createWordPatterns(searchText), [searchText]);
    const needsServerSearch = searchPatterns.length > 0 && list.query.hasNextPage;
    const isServerSearch = needsServerSearch && isOnline;

    const requestText = useDebouncedValue(
        Array.from(searchText.trim()).slice(0, SEARCH_TEXT_LIMIT).join(''),
    );
    const searchQuery = useInfiniteQuery({
        ...createPagedListOptions(
            [...getJournalKey('journal', userId), 'search', requestText],
            (cursor) => searchJournalEntries(api, requestText, cursor),
        ),
        enabled: isServerSearch && requestText !== '',
        gcTime: 0,
        meta: { isPersisted: false },
    });

    const records = useMemo(() => {
        if (searchPatterns.length === 0) {
            return list.records;
        }
        const candidates = [...getListItems(searchQuery.data), ...getListItems(list.query.data)];
        return overlayJournalRecords('journal', candidates, entries).filter(({ text }) =>
            searchPatterns.every((pattern) => pattern.test(text)),
        );
    }, [list.records, list.query.data, searchQuery.data, entries, searchPatterns]);

    return {
        query: isServerSearch ? searchQuery : list.query,
        records,
        searchPatterns,
        isSearchPartial: needsServerSearch && !isOnline,
    };
}
