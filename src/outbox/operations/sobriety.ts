import { unwrapResponse } from '@/api/client';
import type { Page } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import type { PeriodChange, SobrietyPeriod } from '@/utils/sobriety';
import { defineOutboxOperation } from '../defineOutboxOperation';
import type { OutboxOperation } from '../types';

export const saveSobrietyPeriod = defineOutboxOperation<PeriodChange, Page<SobrietyPeriod>>({
    type: 'sobriety.save',
    // Each period bounds the next one, so all of them share a key and go in order.
    getRecordKey: () => 'sobriety',
    send: ({ id, ...fields }, { api, updatedAt }) =>
        unwrapResponse(
            api.PUT('/me/sobriety-periods/{id}', {
                params: { path: { id } },
                body: { ...fields, updatedAt },
            }),
        ),
    getQueryKeys: (_payload, userId) => [queryKeys.forMember('sobriety', userId)],
    updateCache(periods, _payload, { queryClient, userId }) {
        queryClient.setQueryData(queryKeys.forMember('sobriety', userId), periods);
    },
});

export const sobrietyOperations: OutboxOperation[] = [saveSobrietyPeriod];
