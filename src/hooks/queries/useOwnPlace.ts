import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { isEntryOf } from '@/outbox/defineOutboxOperation';
import { endPlaceSession } from '@/outbox/operations/place';
import { getPlaceStatusOptions } from '@/query/placeQueries';
import { applyStaleTimeout } from '@/utils/placeStatus';
import { useApi } from '../useApi';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { useOutboxEntries } from '../useOutbox';

interface OwnPlace {
    query: UseQueryResult<Schemas['PlaceStatus']>;
    /** Null from the moment that a check-out is queued. */
    activeSession: Schemas['ActivePlaceSession'] | null;
    /** True while the server still shares a session that the member has checked out of. */
    isCheckOutPending: boolean;
}

export function useOwnPlace(): OwnPlace {
    const { user, organization } = useCurrentUser();
    const now = useNow();
    const entries = useOutboxEntries();
    const isEnabled = organization.placeCheckinEnabled;
    const query = useQuery({
        ...getPlaceStatusOptions(useApi(), user.id),
        select: (status) => applyStaleTimeout(status, now),
        enabled: isEnabled,
    });

    const serverSession = (isEnabled && query.data?.activeSession) || null;
    const isCheckOutPending = entries.some(
        (entry) =>
            isEntryOf(entry, endPlaceSession) && entry.payload.placeSessionId === serverSession?.id,
    );
    return { query, activeSession: isCheckOutPending ? null : serverSession, isCheckOutPending };
}
