import {
    getAccessRecordOptions,
    getDataViewerOptions,
    getOwnDeletionOptions,
} from '../privacyQueries';
import type { PrefetchContext } from './types';

export async function prefetchPrivacy({ api, queryClient }: PrefetchContext): Promise<void> {
    await Promise.all([
        queryClient.prefetchQuery(getDataViewerOptions(api)),
        queryClient.prefetchInfiniteQuery(getAccessRecordOptions(api)),
        queryClient.prefetchQuery(getOwnDeletionOptions(api)),
    ]);
}
