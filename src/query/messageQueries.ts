import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Message } from '@/api/realtimeClient';
import { hasSequenceGap, mergeMessages } from '@/utils/messageSequences';
import { queryKeys } from './queryKeys';
import { refreshQueries } from './refreshQueries';

/** The cache holds one page of a conversation, so opening it costs the same at any length. */
const PAGE_SIZE = 50;

export interface ReadReceipt {
    memberId: string;
    readerId: string;
    sequence: number;
}

function getRecentMessagesKey(memberId: string): QueryKey {
    return queryKeys.forMember('messages', memberId);
}

/** Fetches the page below the sequence `before`, or the newest page. The result is oldest first. */
export async function fetchMessages(
    api: ApiClient,
    memberId: string,
    before?: number,
): Promise<Message[]> {
    const { items } = await unwrapResponse(
        api.GET('/members/{memberId}/messages', {
            params: { path: { memberId }, query: { before, limit: PAGE_SIZE } },
        }),
    );
    return [...items].reverse();
}

export function getRecentMessagesOptions(
    api: ApiClient,
    memberId: string,
): UseQueryOptions<Message[]> {
    return {
        queryKey: getRecentMessagesKey(memberId),
        async queryFn({ client, queryKey }) {
            const messages = await fetchMessages(api, memberId);
            // The socket can deliver a message while the response is on its way.
            const cachedMessages = client.getQueryData<Message[]>(queryKey) ?? [];
            return mergeMessages(cachedMessages, messages).slice(-PAGE_SIZE);
        },
    };
}

export function getUnreadMessageCountOptions(
    api: ApiClient,
): UseQueryOptions<{ unreadCount: number }> {
    return {
        queryKey: queryKeys.forResource('conversations', 'unreadCount'),
        queryFn: () => unwrapResponse(api.GET('/me/unread-message-count')),
    };
}

function updateRecentMessages(
    queryClient: QueryClient,
    memberId: string,
    update: (messages: Message[] | undefined) => Message[] | undefined,
): void {
    const queryKey = getRecentMessagesKey(memberId);
    const { data, isInvalidated } = queryClient.getQueryState<Message[]>(queryKey) ?? {};
    const messages = queryClient.setQueryData<Message[]>(queryKey, update);
    // setQueryData marks the query as fresh, whatever it still lacks.
    if (data === undefined || isInvalidated || hasSequenceGap(messages ?? [])) {
        refreshQueries(queryClient, [queryKey]);
    }
}

function appendMessage(messages: Message[], message: Message): Message[] {
    return mergeMessages(messages, [message]).slice(-PAGE_SIZE);
}

/** Leaves a conversation that the user has never opened uncached. */
export function cacheReceivedMessage(queryClient: QueryClient, message: Message): void {
    updateRecentMessages(
        queryClient,
        message.memberId,
        (messages) => messages && appendMessage(messages, message),
    );
}

/** Caches `message` even before its conversation has loaded, since its outbox entry is removed next. */
export function cacheSentMessage(queryClient: QueryClient, message: Message): void {
    updateRecentMessages(queryClient, message.memberId, (messages = []) =>
        appendMessage(messages, message),
    );
}

export function cacheReadReceipt(
    queryClient: QueryClient,
    { memberId, readerId, sequence }: ReadReceipt,
): void {
    const isNewlyRead = (message: Message): boolean =>
        message.sequence <= sequence &&
        message.senderId !== readerId &&
        !message.readBy.includes(readerId);
    updateRecentMessages(queryClient, memberId, (messages) =>
        messages?.map((message) =>
            isNewlyRead(message) ? { ...message, readBy: [...message.readBy, readerId] } : message,
        ),
    );
}
