import type { Message, OutgoingMessage } from '@/api/realtimeClient';
import { cacheSentMessage } from '@/query/messageQueries';
import { defineOutboxOperation } from '../defineOutboxOperation';
import type { OutboxOperation } from '../types';

export const sendMessage = defineOutboxOperation<OutgoingMessage, Message>({
    type: 'message.send',
    supersedes: 'none',
    getRecordKey: ({ memberId }) => `messages:${memberId}`,
    send: (message, { realtime }) => realtime.sendMessage(message),
    // The acknowledgement is the stored message, and a refetch merges rather than overwrites.
    getQueryKeys: () => [],
    updateCache: (message, _payload, { queryClient }) => cacheSentMessage(queryClient, message),
});

export const messageOperations: OutboxOperation[] = [sendMessage];
