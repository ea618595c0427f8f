import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import { useAdminMutation } from './useAdminMutation';

export function useUpdatePerson(
    userId: string,
): UseMutationResult<void, Error, Schemas['PersonChanges']> {
    const queryClient = useQueryClient();
    return useAdminMutation(async (api, body: Schemas['PersonChanges']) => {
        const person = await unwrapResponse(
            api.PATCH('/users/{userId}', { params: { path: { userId } }, body }),
        );
        const queryKey = queryKeys.forResource('people', 'detail', userId);
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, person);
    });
}

export function useSignOutPerson(userId: string): UseMutationResult<unknown, Error, void> {
    return useAdminMutation((api) =>
        api.DELETE('/users/{userId}/sessions', { params: { path: { userId } } }),
    );
}
