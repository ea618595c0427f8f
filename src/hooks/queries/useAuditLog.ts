import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { createPagedListOptions, getListItems } from '@/query/pagedList';
import { queryKeys } from '@/query/queryKeys';
import { useApi } from '../useApi';

export type AuditLogKind = 'all' | 'change' | 'access';

export function useAuditLog(kind: AuditLogKind): UseInfiniteQueryResult<Schemas['AuditEntry'][]> {
    const api = useApi();
    return useInfiniteQuery({
        ...createPagedListOptions(queryKeys.forResource('auditLog', kind), (cursor) =>
            unwrapResponse(
                api.GET('/audit-log', {
                    params: { query: { kind: kind === 'all' ? undefined : kind, cursor } },
                }),
            ),
        ),
        select: getListItems<Schemas['AuditEntry']>,
        staleTime: 0,
    });
}
