import type { Message, OutgoingMessage } from '@/api/realtimeClient';
import type { User } from '@/api/types';
import { serializeLocalDate } from '@/utils/localDates';
import { isEntryOf } from './defineOutboxOperation';
import { sendMessage } from './operations/messages';
import type { OutboxEntry } from './types';

export type DeliveryStatus = 'sending' | 'sent' | 'read' | 'failed';

export interface ThreadItem extends Pick<
    Message,
    'body' | 'createdAt' | 'senderName' | 'senderRole'
> {
    /** Stays the same when an unsent message is acknowledged. */
    key: string;
    isOwn: boolean;
    /** Set on the first message of each day. The date is the phone's, like the times beside it. */
    separatorDate?: string;
    /** Set on unsent messages, and on the newest sent and the newest read one. */
    status?: DeliveryStatus;
    entry?: OutboxEntry;
}

export function listUnsentMessages(
    entries: readonly OutboxEntry[],
): OutboxEntry<OutgoingMessage>[] {
    return entries.filter((entry) => isEntryOf(entry, sendMessage));
}

/** A staff message counts as read when the member has read it, whatever colleagues have. */
function isRead({ senderId, memberId, readBy }: Message): boolean {
    return senderId === memberId ? readBy.length > 0 : readBy.includes(memberId);
}

function createStoredItems(messages: readonly Message[], userId: string): ThreadItem[] {
    const ownMessages = messages.filter(({ senderId }) => senderId === userId);
    const statuses = new Map<Message | undefined, DeliveryStatus>([
        [ownMessages.at(-1), 'sent'],
        [ownMessages.filter(isRead).at(-1), 'read'],
    ]);
    return messages.map((message) => ({
        key: `${message.senderId}:${message.clientId}`,
        body: message.body,
        createdAt: message.createdAt,
        senderName: message.senderName,
        senderRole: message.senderRole,
        isOwn: message.senderId === userId,
        status: statuses.get(message),
    }));
}

function createUnsentItem(entry: OutboxEntry<OutgoingMessage>, user: User): ThreadItem {
    return {
        key: `${user.id}:${entry.payload.clientId}`,
        body: entry.payload.body,
        createdAt: entry.updatedAt,
        senderName: user.displayName,
        senderRole: user.role,
        isOwn: true,
        status: entry.syncState === 'failed' ? 'failed' : 'sending',
        entry,
    };
}

function addDaySeparators(items: ThreadItem[]): ThreadItem[] {
    let latestDate = '';
    return items.map((item) => {
        const date = serializeLocalDate(new Date(item.createdAt));
        // An unsent message can be older than the stored one above it.
        if (date <= latestDate) {
            return item;
        }
        latestDate = date;
        return { ...item, separatorDate: date };
    });
}

/** The stored `messages` in the server's order, then the `entries` still unsent to `memberId`. */
export function createThreadItems(
    messages: readonly Message[],
    entries: readonly OutboxEntry[],
    memberId: string,
    user: User,
): ThreadItem[] {
    const storedItems = createStoredItems(messages, user.id);
    const unsentItems = listUnsentMessages(entries)
        .filter(({ payload }) => payload.memberId === memberId)
        .map((entry) => createUnsentItem(entry, user))
        .filter(({ key }) => !storedItems.some((stored) => stored.key === key));
    return addDaySeparators([...storedItems, ...unsentItems]);
}
