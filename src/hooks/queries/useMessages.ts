import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Message } from '@/api/realtimeClient';
import { useApi } from '@/hooks/useApi';
import { fetchMessages, getRecentMessagesOptions } from '@/query/messageQueries';
import { prependHistory } from '@/utils/messageSequences';

export interface OlderMessages {
    hasMore: boolean;
    isLoading: boolean;
    isError: boolean;
    load: () => void;
}

interface Messages {
    query: UseQueryResult<Message[]>;
    /** Oldest first: the cached page, after every earlier message loaded since the mount. */
    messages: Message[];
    older: OlderMessages;
}

/** `memberId` is fixed at mount. */
export function useMessages(memberId: string): Messages {
    const api = useApi();
    const query = useQuery(getRecentMessagesOptions(api, memberId));
    const [loaded, setLoaded] = useState({ recent: query.data, messages: query.data ?? [] });
    if (loaded.recent !== query.data) {
        setLoaded({
            recent: query.data,
            messages: prependHistory(loaded.messages, query.data ?? []),
        });
    }

    const firstSequence = loaded.messages[0]?.sequence ?? 1;
    const { mutate, isPending, isError } = useMutation({
        mutationFn: (before: number) => fetchMessages(api, memberId, before),
        onSuccess: (page) =>
            setLoaded(({ recent, messages }) => ({
                recent,
                messages: prependHistory(page, messages),
            })),
    });

    function fetchOlderPage(): void {
        if (firstSequence > 1 && !isPending) {
            mutate(firstSequence);
        }
    }

    return {
        query,
        messages: loaded.messages,
        older: {
            hasMore: firstSequence > 1,
            isLoading: isPending,
            isError,
            load: fetchOlderPage,
        },
    };
}
