import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import { useApi } from '../useApi';

export function useMarkNotificationRead(): UseMutationResult<
    Schemas['Notification'],
    Error,
    string
> {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (notificationId) =>
            unwrapResponse(
                api.POST('/me/notifications/{notificationId}/read', {
                    params: { path: { notificationId } },
                }),
            ),
        onSuccess: () =>
            void queryClient.invalidateQueries({
                queryKey: queryKeys.forResource('notifications'),
            }),
    });
}
