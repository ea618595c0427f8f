import type { QueryClient } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { getListItems, type PagedList } from './pagedList';
import { queryKeys } from './queryKeys';

/** The row of `memberId` in any cached roster. */
export function findRosterMember(
    queryClient: QueryClient,
    memberId: string,
): Schemas['Member'] | undefined {
    return queryClient
        .getQueriesData<PagedList<Schemas['Member']>>({ queryKey: queryKeys.forResource('roster') })
        .flatMap(([, roster]) => getListItems(roster))
        .find(({ id }) => id === memberId);
}
