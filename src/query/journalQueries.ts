import type { QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import { JOURNAL_APIS, type JournalKind, type JournalRecord } from '@/api/journal';
import type { Page } from '@/api/types';
import { createPagedListOptions } from './pagedList';
import { queryKeys } from './queryKeys';

/** The prefix of the list and of every search. Each of those queries is a paged list. */
export function getJournalKey(kind: JournalKind, userId: string): QueryKey {
    return queryKeys.forMember(kind, userId);
}

export function getJournalListOptions(
    api: ApiClient,
    kind: JournalKind,
    userId: string,
): ReturnType<typeof createPagedListOptions<Page<JournalRecord>>> {
    return createPagedListOptions([...getJournalKey(kind, userId), 'list'], (cursor) =>
        JOURNAL_APIS[kind].list(api, cursor),
    );
}
