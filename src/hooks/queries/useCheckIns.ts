import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@/api/types';
import { saveCheckIn } from '@/outbox/operations/checkIns';
import { defineOverlayRule, overlayEntries, type WithSyncState } from '@/outbox/overlay';
import { getCheckInListOptions } from '@/query/checkInQueries';
import { getListItems } from '@/query/pagedList';
import { compareNewestFirst, getPeriodKey, type CheckIn } from '@/utils/checkIns';
import { useApi } from '../useApi';
import { useOutboxEntries } from '../useOutbox';

/** `id` and `receivedAt` are undefined until the server has stored the check-in. */
type LocalCheckIn = Omit<CheckIn, 'id' | 'memberId' | 'receivedAt'> &
    Partial<Pick<CheckIn, 'id' | 'receivedAt'>>;

export type CheckInItem = WithSyncState<LocalCheckIn>;

export interface CheckInList {
    query: UseInfiniteQueryResult<InfiniteData<Page<CheckIn>>>;
    /** Newest first. It holds unsent check-ins even while `query.data` is undefined. */
    checkIns: CheckInItem[];
}

const OVERLAY_RULES = [
    defineOverlayRule(
        saveCheckIn,
        getPeriodKey,
        (current: LocalCheckIn | undefined, { payload, updatedAt }): LocalCheckIn => ({
            commentCount: 0,
            createdAt: updatedAt,
            ...current,
            ...payload.answers,
            kind: payload.kind,
            localDate: payload.localDate,
            updatedAt,
        }),
    ),
];

/** Only a member's outbox holds check-ins, so staff always get the server's list unchanged. */
export function useCheckIns(memberId: string): CheckInList {
    const query = useInfiniteQuery(getCheckInListOptions(useApi(), memberId));
    const entries = useOutboxEntries();
    const checkIns = useMemo(
        () =>
            overlayEntries<LocalCheckIn>(
                getListItems(query.data),
                entries,
                getPeriodKey,
                OVERLAY_RULES,
            ).sort(compareNewestFirst),
        [query.data, entries],
    );
    return { query, checkIns };
}
