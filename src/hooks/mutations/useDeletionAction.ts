import type { UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import { useAdminMutation } from './useAdminMutation';

/** An administrator's action on someone's deletion. */
export type DeletionAction =
    { type: 'open'; userId: string } | { type: 'complete' | 'withdraw'; requestId: string };

function sendAction(api: ApiClient, action: DeletionAction): Promise<unknown> {
    if (action.type === 'open') {
        return api.POST('/deletion-requests', { body: { userId: action.userId } });
    }
    const params = { path: { requestId: action.requestId } };
    return action.type === 'complete'
        ? api.POST('/deletion-requests/{requestId}/complete', { params })
        : api.DELETE('/deletion-requests/{requestId}', { params });
}

export function useDeletionAction(): UseMutationResult<unknown, Error, DeletionAction> {
    return useAdminMutation(sendAction);
}
