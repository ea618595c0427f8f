import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '../useApi';

export function useInvitePreview(token: string): UseQueryResult<Schemas['InvitePreview']> {
    const api = useApi();
    return useQuery({
        queryKey: ['invitePreview', token],
        queryFn: () => unwrapResponse(api.POST('/invites/lookup', { body: { token } })),
        // Loaded once for each visit: a refetch could replace a form that is being submitted.
        staleTime: Infinity,
        gcTime: 0,
    });
}
