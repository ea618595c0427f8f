import type { Message } from '@/api/realtimeClient';

/** Joins two lists, oldest first. `newer` wins for a message in both, except that readers add up. */
export function mergeMessages(older: readonly Message[], newer: readonly Message[]): Message[] {
    const messagesBySequence = new Map(older.map((message) => [message.sequence, message]));
    for (const message of newer) {
        const knownReaderIds = messagesBySequence.get(message.sequence)?.readBy ?? [];
        const readBy = [...new Set([...message.readBy, ...knownReaderIds])];
        const hasMoreReaders = readBy.length > message.readBy.length;
        messagesBySequence.set(message.sequence, hasMoreReaders ? { ...message, readBy } : message);
    }
    return [...messagesBySequence.values()].sort((left, right) => left.sequence - right.sequence);
}

export function hasSequenceGap(messages: readonly Message[]): boolean {
    const firstSequence = messages[0]?.sequence ?? 0;
    return messages.some(({ sequence }, index) => sequence !== firstSequence + index);
}

/**
 * Puts before `recent` the messages of `history` that lead up to it without a gap. Those beyond a
 * gap are left out, so that paging backwards fetches the gap rather than skipping it.
 */
export function prependHistory(history: readonly Message[], recent: readonly Message[]): Message[] {
    const firstSequence = recent[0]?.sequence ?? 0;
    const earlier = history.filter(({ sequence }) => sequence < firstSequence);
    const adjoining = earlier.filter(
        ({ sequence }, index) => sequence === firstSequence - (earlier.length - index),
    );
    return [...adjoining, ...recent];
}
