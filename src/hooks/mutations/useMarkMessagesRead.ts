import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapResponse } from '@/api/client';
import { isTransientError } from '@/api/errors';
import type { Message } from '@/api/realtimeClient';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useUserSession } from '@/hooks/useUserSession';
import { cacheReadReceipt } from '@/query/messageQueries';
import { queryKeys } from '@/query/queryKeys';
import { refreshQueries } from '@/query/refreshQueries';

const MAXIMUM_RETRY_COUNT = 3;

/** Marks `messages` as read whenever the screen that shows them is visible. */
export function useMarkMessagesRead(memberId: string, messages: readonly Message[]): void {
    const { api, queryClient, userId } = useUserSession();
    const isVisible = useIsScreenVisible();
    const isOnline = useIsOnline();
    const { mutate } = useMutation({
        mutationFn: (sequence: number) =>
            unwrapResponse(
                api.PUT('/members/{memberId}/messages/read', {
                    params: { path: { memberId } },
                    body: { sequence },
                }),
            ),
        retry: (retryCount, error) => retryCount < MAXIMUM_RETRY_COUNT && isTransientError(error),
        onSuccess(_response, sequence) {
            cacheReadReceipt(queryClient, { memberId, readerId: userId, sequence });
            refreshQueries(queryClient, [queryKeys.forResource('conversations')]);
        },
    });

    const lastReceived = messages.filter(({ senderId }) => senderId !== userId).at(-1);
    const unreadSequence = lastReceived?.readBy.includes(userId)
        ? undefined
        : lastReceived?.sequence;

    useEffect(() => {
        if (unreadSequence !== undefined && isVisible && isOnline) {
            mutate(unreadSequence);
        }
    }, [unreadSequence, isVisible, isOnline, mutate]);
}
