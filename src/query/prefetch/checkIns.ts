import { getCheckInListOptions } from '../checkInQueries';
import { getSobrietyOptions } from '../sobrietyQueries';
import type { PrefetchContext } from './types';

export async function prefetchCheckIns({ api, queryClient, user }: PrefetchContext): Promise<void> {
    await Promise.all([
        queryClient.prefetchInfiniteQuery(getCheckInListOptions(api, user.id)),
        queryClient.prefetchQuery(getSobrietyOptions(api, user.id)),
    ]);
}
