import {
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { createPagedListOptions, getListItems } from '@/query/pagedList';
import { queryKeys } from '@/query/queryKeys';
import { useApi } from '../useApi';

export interface PeopleFilter {
    search?: string;
    role?: Schemas['Role'];
    status?: Schemas['UserStatus'];
    coach?: 'none';
}

const SEARCH_OPTIONS = { meta: { isPersisted: false }, gcTime: 60_000 };

export function usePeople(filter: PeopleFilter): UseInfiniteQueryResult<Schemas['Person'][]> {
    const api = useApi();
    return useInfiniteQuery({
        ...createPagedListOptions(queryKeys.forResource('people', 'list', filter), (cursor) =>
            unwrapResponse(api.GET('/users', { params: { query: { ...filter, cursor } } })),
        ),
        select: getListItems<Schemas['Person']>,
        placeholderData: keepPreviousData,
        ...(filter.search ? SEARCH_OPTIONS : {}),
    });
}

export function usePerson(userId: string): UseQueryResult<Schemas['Person']> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.forResource('people', 'detail', userId),
        queryFn: () => unwrapResponse(api.GET('/users/{userId}', { params: { path: { userId } } })),
    });
}

export function useCoaches(): UseQueryResult<Schemas['Coach'][]> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.forResource('people', 'coaches'),
        queryFn: async () => (await unwrapResponse(api.GET('/coaches'))).items,
    });
}

export function useOrganizationSummary(): UseQueryResult<Schemas['OrganizationSummary']> {
    const api = useApi();
    return useQuery({
        queryKey: queryKeys.forResource('people', 'summary'),
        queryFn: () => unwrapResponse(api.GET('/organization/summary')),
    });
}
