import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/api/types';
import { isEntryOf } from '@/outbox/defineOutboxOperation';
import { saveSobrietyPeriod } from '@/outbox/operations/sobriety';
import type { WithSyncState } from '@/outbox/overlay';
import { getSobrietyOptions } from '@/query/sobrietyQueries';
import { applyPeriodChange, type SobrietyPeriod } from '@/utils/sobriety';
import { useApi } from '../useApi';
import { useCurrentUser } from '../useCurrentUser';
import { useOutboxEntries } from '../useOutbox';

export type Sobriety = WithSyncState<{
    query: UseQueryResult<Page<SobrietyPeriod>>;
    /** Oldest first, so the last one is the current period. */
    periods: SobrietyPeriod[];
}>;

/** The signed-in member's periods, with unsent changes applied. */
export function useSobriety(): Sobriety {
    const { user } = useCurrentUser();
    const query = useQuery(getSobrietyOptions(useApi(), user.id));
    const entries = useOutboxEntries().filter((entry) => isEntryOf(entry, saveSobrietyPeriod));
    const periods = entries.reduce(
        (current, { payload, updatedAt }) => applyPeriodChange(current, payload, updatedAt),
        query.data?.items ?? [],
    );
    const failedEntry = entries.find(({ syncState }) => syncState === 'failed');
    const syncState = (failedEntry ?? entries[0])?.syncState ?? 'synced';
    return { query, periods, syncState, failedEntry };
}
