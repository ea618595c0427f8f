import {
    keepPreviousData,
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { useToday } from '@/hooks/useToday';
import { createPagedListOptions } from '@/query/pagedList';
import { queryKeys } from '@/query/queryKeys';

export interface RosterFilters {
    search: string;
    houseId: string | null;
    needsSupport: boolean;
}

const SEARCH_OPTIONS = { meta: { isPersisted: false }, gcTime: 0 };

export function useRoster(
    filters: RosterFilters,
): UseInfiniteQueryResult<InfiniteData<Schemas['RosterPage']>> {
    const api = useApi();
    const today = useToday();
    const filterQuery = {
        search: filters.search || undefined,
        houseId: filters.houseId ?? undefined,
        needsSupport: filters.needsSupport ? ('true' as const) : undefined,
    };
    const query = useInfiniteQuery({
        ...createPagedListOptions(queryKeys.forResource('roster', filters), (cursor) =>
            unwrapResponse(api.GET('/members', { params: { query: { ...filterQuery, cursor } } })),
        ),
        ...(filters.search !== '' && SEARCH_OPTIONS),
        placeholderData: keepPreviousData,
    });

    // The order and the totals depend on the date, and no row changes at midnight to announce it.
    const { refetch } = query;
    const isFromEarlierDate = (query.data?.pages[0]?.totals.localDate ?? today) < today;
    useEffect(() => {
        if (isFromEarlierDate) {
            void refetch({ cancelRefetch: false });
        }
    }, [isFromEarlierDate, refetch]);

    return query;
}
