import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import { queryKeys } from '@/query/queryKeys';
import { useApi } from '../useApi';

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => unwrapResponse(api.POST('/me/notifications/read')),
        onSuccess: () =>
            queryClient.invalidateQueries({ queryKey: queryKeys.forResource('notifications') }),
    });
}
