import {
    useInfiniteQuery,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { getAccessRecordOptions, getDataViewerOptions } from '@/query/privacyQueries';

export function useDataViewers(): UseQueryResult<Page<Schemas['DataViewer']>> {
    // No socket frame tells a member that their house or program has new staff.
    return useQuery({ ...getDataViewerOptions(useApi()), refetchOnMount: 'always' });
}

export function useAccessRecords(): UseInfiniteQueryResult<
    InfiniteData<Page<Schemas['AccessRecord']>>
> {
    return useInfiniteQuery(getAccessRecordOptions(useApi()));
}
