import type { QueryClient } from '@tanstack/react-query';
import type { RealtimeClient, ServerFrame } from '@/api/realtimeClient';
import type { Clock } from '@/services/types/clock';
import { getChangedQueryKeys } from './changedQueryKeys';
import { dropMemberData, listCachedMemberIds } from './dropMemberData';
import { cacheReadReceipt, cacheReceivedMessage } from './messageQueries';
import { queryKeys } from './queryKeys';
import { createRefreshBatcher, refreshQueries } from './refreshQueries';

const MAXIMUM_CHECKED_MEMBER_COUNT = 5_000;
const EVERY_QUERY_KEY = [] as const;

interface RealtimeCacheOptions {
    realtime: RealtimeClient;
    queryClient: QueryClient;
    clock: Clock;
    userId: string;
}

/** Keeps `queryClient` current from the socket's frames. Returns a function that disconnects. */
export function connectRealtimeCache({
    realtime,
    queryClient,
    clock,
    userId,
}: RealtimeCacheOptions): () => void {
    const batcher = createRefreshBatcher(queryClient, clock);

    function handleFrame(frame: ServerFrame): void {
        switch (frame.type) {
            case 'sync.required':
                refreshQueries(queryClient, [EVERY_QUERY_KEY]);
                // A member can have been reassigned while the app was closed.
                realtime.checkScope(
                    listCachedMemberIds(queryClient).slice(0, MAXIMUM_CHECKED_MEMBER_COUNT),
                );
                break;
            case 'message.new':
                cacheReceivedMessage(queryClient, frame.message);
                batcher.addKeys([queryKeys.forResource('conversations')]);
                break;
            case 'message.read':
                cacheReadReceipt(queryClient, frame);
                if (frame.readerId === userId) {
                    batcher.addKeys([queryKeys.forResource('conversations')]);
                }
                break;
            case 'resource.changed':
                batcher.addKeys(getChangedQueryKeys(frame.resource, frame.memberId));
                break;
            case 'member.removed':
                dropMemberData(queryClient, ...frame.memberIds);
                batcher.addKeys([queryKeys.forResource('people')]);
                break;
        }
    }

    const unsubscribe = realtime.subscribe(handleFrame);
    return () => {
        unsubscribe();
        batcher.stop();
    };
}
