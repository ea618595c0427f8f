import type { UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { paths } from '@/api/generatedSchema';
import type { Schemas } from '@/api/types';
import { useAdminMutation } from './useAdminMutation';

type Invitee = NonNullable<paths['/invites']['post']['requestBody']>['content']['application/json'];

export function useCreateInvite(): UseMutationResult<Schemas['Invite'], Error, Invitee> {
    return useAdminMutation((api, body: Invitee) => unwrapResponse(api.POST('/invites', { body })));
}

export function useResendInvite(
    inviteId: string,
): UseMutationResult<Schemas['Invite'], Error, void> {
    return useAdminMutation((api) =>
        unwrapResponse(api.POST('/invites/{inviteId}/resend', { params: { path: { inviteId } } })),
    );
}

export function useRevokeInvite(inviteId: string): UseMutationResult<unknown, Error, void> {
    return useAdminMutation((api) =>
        api.POST('/invites/{inviteId}/revoke', { params: { path: { inviteId } } }),
    );
}
