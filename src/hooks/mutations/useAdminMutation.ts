import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import { queryKeys, type Resource } from '@/query/queryKeys';
import { refreshQueries } from '@/query/refreshQueries';
import { useUserSession } from '../useUserSession';

const AFFECTED_RESOURCES: Resource[] = [
    'me',
    'people',
    'houses',
    'roster',
    'member',
    'alerts',
    'conversations',
    'auditLog',
    'report',
    'deletionRequests',
];

/**
 * An administrator's change, which needs the server's answer and so bypasses the outbox. The
 * queries are refreshed after a failure too, because a refusal usually means that they were stale.
 */
export function useAdminMutation<TResult, TVariables = void>(
    sendChange: (api: ApiClient, variables: TVariables) => Promise<TResult>,
): UseMutationResult<TResult, Error, TVariables> {
    const { api, queryClient } = useUserSession();
    return useMutation({
        mutationFn: (variables: TVariables) => sendChange(api, variables),
        onSettled: () =>
            refreshQueries(
                queryClient,
                AFFECTED_RESOURCES.map((resource) => queryKeys.forResource(resource)),
            ),
    });
}
