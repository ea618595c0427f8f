import { unwrapResponse } from '@/api/client';
import { getCheckInListKey } from '@/query/checkInQueries';
import { upsertListItem, type PagedList } from '@/query/pagedList';
import { queryKeys } from '@/query/queryKeys';
import { getPeriodKey, type CheckIn, type CheckInPeriod } from '@/utils/checkIns';
import type { CheckInAnswers } from '@/utils/checkInForm';
import { getLocalDate, type UtcOffsets } from '@/utils/organizationTime';
import { defineOutboxOperation } from '../defineOutboxOperation';
import type { OutboxOperation } from '../types';

interface SaveCheckInPayload extends CheckInPeriod {
    answers: CheckInAnswers;
    /** Lets `restampPayload` keep `localDate` on the day of the corrected `updatedAt`. */
    utcOffsets: UtcOffsets;
}

export const saveCheckIn = defineOutboxOperation<SaveCheckInPayload, CheckIn>({
    type: 'checkIn.save',
    getRecordKey: (payload) => `checkIn:${getPeriodKey(payload)}`,
    send: ({ kind, localDate, answers }, { api, updatedAt }) =>
        unwrapResponse(
            api.PUT('/me/check-ins/{kind}/{localDate}', {
                params: { path: { kind, localDate } },
                body: { ...answers, updatedAt },
            }),
        ),
    getQueryKeys: (_payload, userId) => [queryKeys.forMember('checkIns', userId)],
    updateCache(checkIn, _payload, { queryClient, userId }) {
        queryClient.setQueryData<PagedList<CheckIn>>(getCheckInListKey(userId), (list) =>
            upsertListItem(list, checkIn, ({ id }) => id),
        );
    },
    restampPayload: (payload, updatedAt) => ({
        ...payload,
        localDate: getLocalDate(updatedAt, payload.utcOffsets),
    }),
});

export const checkInOperations: OutboxOperation[] = [saveCheckIn];
