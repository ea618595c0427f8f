import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { getDeletionRequestOptions, type DeletionRequestPage } from '@/query/privacyQueries';

/** For administrators: the pending requests, or only that of `userId`. */
export function useDeletionRequests(
    userId?: string,
): UseInfiniteQueryResult<InfiniteData<DeletionRequestPage>> {
    return useInfiniteQuery(getDeletionRequestOptions(useApi(), userId));
}
