import type { JournalKind, JournalRecord } from '@/api/journal';
import { getGoalListOptions } from '../goalQueries';
import { getJournalListOptions } from '../journalQueries';
import type { PagedList } from '../pagedList';
import { getPlanOptions } from '../planQueries';
import type { PrefetchContext } from './types';

/** As many pages as the cache persists, so that offline search covers all that it can. */
const JOURNAL_PAGE_COUNT = 3;

function prefetchJournal(
    { api, queryClient, user }: PrefetchContext,
    kind: JournalKind,
): Promise<void> {
    const options = getJournalListOptions(api, kind, user.id);
    // Fewer pages than are loaded would shorten a list that the member has scrolled through.
    const loadedPageCount =
        queryClient.getQueryData<PagedList<JournalRecord>>(options.queryKey)?.pages.length ?? 0;
    return queryClient.prefetchInfiniteQuery({
        ...options,
        pages: Math.max(JOURNAL_PAGE_COUNT, loadedPageCount),
    });
}

export async function prefetchWriting(context: PrefetchContext): Promise<void> {
    const { api, queryClient, user } = context;
    await Promise.all([
        queryClient.prefetchInfiniteQuery(getGoalListOptions(api, user.id)),
        queryClient.prefetchQuery(getPlanOptions(api, user.id)),
        prefetchJournal(context, 'journal'),
        prefetchJournal(context, 'gratitude'),
    ]);
}
