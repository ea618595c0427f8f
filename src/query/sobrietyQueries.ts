import type { QueryKey } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Page } from '@/api/types';
import type { SobrietyPeriod } from '@/utils/sobriety';
import { queryKeys } from './queryKeys';

export function getSobrietyOptions(
    api: ApiClient,
    memberId: string,
): { queryKey: QueryKey; queryFn: () => Promise<Page<SobrietyPeriod>> } {
    return {
        queryKey: queryKeys.forMember('sobriety', memberId),
        queryFn: () =>
            unwrapResponse(
                api.GET('/members/{memberId}/sobriety-periods', { params: { path: { memberId } } }),
            ),
    };
}
