import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@/api/types';
import { overlayGoals } from '@/outbox/operations/goals';
import type { WithSyncState } from '@/outbox/overlay';
import { getGoalListOptions } from '@/query/goalQueries';
import { getListItems } from '@/query/pagedList';
import { compareGoals, type Goal } from '@/utils/goals';
import { useApi } from '../useApi';
import { useOutboxEntries } from '../useOutbox';

export interface GoalList {
    query: UseInfiniteQueryResult<InfiniteData<Page<Goal>>>;
    goals: WithSyncState<Goal>[];
}

/** A member's goals, including unsent changes, in display order. */
export function useGoals(memberId: string): GoalList {
    const query = useInfiniteQuery(getGoalListOptions(useApi(), memberId));
    const entries = useOutboxEntries();
    const goals = useMemo(
        () => overlayGoals(memberId, getListItems(query.data), entries).sort(compareGoals),
        [memberId, query.data, entries],
    );
    return { query, goals };
}
