import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { queryKeys } from '@/query/queryKeys';
import { useServices } from '@/services/ServicesContext';

type CheckInComment = Schemas['CheckInComment'];

export function useCreateComment(
    memberId: string,
    checkInId: string,
): UseMutationResult<CheckInComment, Error, { id: string; text: string }> {
    const api = useApi();
    const queryClient = useQueryClient();
    const { cipher } = useServices();

    function sendComment(commentId: string, text: string): Promise<CheckInComment> {
        return unwrapResponse(
            api.PUT('/members/{memberId}/check-ins/{checkInId}/comments/{commentId}', {
                params: { path: { memberId, checkInId, commentId } },
                body: { text },
            }),
        );
    }

    return useMutation({
        async mutationFn({ id, text }) {
            const comment = await sendComment(id, text);
            // An earlier attempt was stored although its response was lost, and `text` has been
            // edited since. The edit becomes a second comment, so that it is not dropped.
            return comment.text === text ? comment : sendComment(cipher.createUuid(), text);
        },
        onSuccess(comment) {
            const queryKey = queryKeys.forMember('comments', memberId);
            queryClient.setQueryData<CheckInComment[]>(
                queryKey,
                (comments) =>
                    comments && [...comments.filter(({ id }) => id !== comment.id), comment],
            );
            void queryClient.invalidateQueries({ queryKey });
            void queryClient.invalidateQueries({
                queryKey: queryKeys.forMember('checkIns', memberId),
            });
        },
    });
}
