import { unwrapResponse } from '@/api/client';
import { useUserSession } from '@/hooks/useUserSession';
import { getOwnDeletionOptions, type OwnDeletion } from '@/query/privacyQueries';

interface OwnDeletionActions {
    requestDeletion: (password: string) => Promise<void>;
    cancelDeletion: () => Promise<void>;
}

/** Not queued in the outbox: the user must know that the server has their decision. */
export function useOwnDeletionActions(): OwnDeletionActions {
    const { api, queryClient } = useUserSession();

    async function storeRequest(request: OwnDeletion['request']): Promise<void> {
        const { queryKey } = getOwnDeletionOptions(api);
        // A response that is still in flight would restore the earlier state.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<OwnDeletion>(queryKey, { request });
    }

    return {
        async requestDeletion(password) {
            await storeRequest(
                await unwrapResponse(api.POST('/me/deletion-request', { body: { password } })),
            );
        },
        async cancelDeletion() {
            await api.DELETE('/me/deletion-request');
            await storeRequest(null);
        },
    };
}
