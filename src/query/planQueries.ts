import type { QueryKey } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { queryKeys } from './queryKeys';

export type RecoveryPlan = Schemas['RecoveryPlan'];
export type PlanSectionName = Exclude<keyof RecoveryPlan, 'memberId' | 'updatedAt'>;

export function getPlanKey(memberId: string): QueryKey {
    return queryKeys.forMember('plan', memberId);
}

export function getPlanOptions(
    api: ApiClient,
    memberId: string,
): { queryKey: QueryKey; queryFn: () => Promise<RecoveryPlan> } {
    return {
        queryKey: getPlanKey(memberId),
        queryFn: () =>
            unwrapResponse(api.GET('/members/{memberId}/plan', { params: { path: { memberId } } })),
    };
}
