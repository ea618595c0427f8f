import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { unwrapResponse } from '@/api/client';
import type { Page, Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { createPagedListOptions } from '@/query/pagedList';
import { queryKeys } from '@/query/queryKeys';

type ConversationPages = InfiniteData<Page<Schemas['Conversation']>>;

/** The server records each fetch as a read of the previews, so none runs unless `isVisible`. */
export function useConversations(isVisible: boolean): UseInfiniteQueryResult<ConversationPages> {
    const api = useApi();
    return useInfiniteQuery({
        ...createPagedListOptions(queryKeys.forResource('conversations', 'list'), (cursor) =>
            unwrapResponse(api.GET('/conversations', { params: { query: { cursor } } })),
        ),
        enabled: isVisible,
    });
}
