import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { CurrentUser, Schemas } from '@/api/types';
import { queryKeys } from '@/query/queryKeys';
import { useAdminMutation } from './useAdminMutation';

export function useUpdateOrganization(): UseMutationResult<
    void,
    Error,
    Schemas['OrganizationChanges']
> {
    const queryClient = useQueryClient();
    return useAdminMutation(async (api, body: Schemas['OrganizationChanges']) => {
        const organization = await unwrapResponse(api.PATCH('/organization', { body }));
        const queryKey = queryKeys.forResource('me');
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<CurrentUser>(
            queryKey,
            (current) => current && { ...current, organization },
        );
    });
}
