import { unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import { defineOutboxOperation } from '../defineOutboxOperation';
import type { OutboxOperation } from '../types';

/** Names its session, so a check-out that arrives late never ends a later one. */
export const endPlaceSession = defineOutboxOperation<
    { placeSessionId: string },
    Schemas['PlaceStatus']
>({
    type: 'place.end',
    getRecordKey: ({ placeSessionId }) => `place:${placeSessionId}`,
    async send(payload, { api }) {
        try {
            return await unwrapResponse(
                api.POST('/me/place-sessions/{placeSessionId}/end', { params: { path: payload } }),
            );
        } catch (error) {
            if (hasErrorCode(error, 'not_found')) {
                return { activeSession: null, endedSession: null };
            }
            throw error;
        }
    },
    getQueryKeys: (_payload, userId) => [queryKeys.forMember('place', userId)],
    updateCache(status, _payload, { queryClient, userId }) {
        queryClient.setQueryData(queryKeys.forMember('place', userId), status);
    },
});

export const placeOperations: OutboxOperation[] = [endPlaceSession];
