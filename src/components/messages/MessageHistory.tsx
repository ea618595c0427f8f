import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasErrorCode } from '@/api/errors';
import type { Message } from '@/api/realtimeClient';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { InlineError } from '@/components/ui/InlineError';
import { QueryContent } from '@/components/ui/QueryContent';
import { QueryError } from '@/components/ui/QueryError';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useMarkMessagesRead } from '@/hooks/mutations/useMarkMessagesRead';
import { useMessages } from '@/hooks/queries/useMessages';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import { createThreadItems } from '@/outbox/threadItems';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';
import { getSenderLabel } from '@/utils/messageText';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

interface MessageHistoryProps {
    memberId: string;
    empty: ReactNode;
}

const SUBJECT = 'the messages';

function describeUnreadMessage(message: Message | undefined, userId: string): string | undefined {
    const isUnread = message && message.senderId !== userId && !message.readBy.includes(userId);
    return isUnread ? `${getSenderLabel(message.senderName, false)}: ${message.body}` : undefined;
}

export function MessageHistory({ memberId, empty }: MessageHistoryProps): ReactElement {
    const { user } = useCurrentUser();
    const outbox = useOutbox();
    const entries = useOutboxEntries();
    const { query, messages, older } = useMessages(memberId);
    const [deletedEntryId, setDeletedEntryId] = useState<string>();
    const [storageError, setStorageError] = useState<unknown>(null);
    const items = useMemo(
        () => createThreadItems(messages, entries, memberId, user),
        [messages, entries, memberId, user],
    );
    const isOutOfScope = hasErrorCode(query.error, 'not_found');
    const isVisible = useIsScreenVisible();
    const hasFailedMessage = items.some(({ status }) => status === 'failed');
    useMarkMessagesRead(memberId, messages);
    useAnnouncement(isVisible ? describeUnreadMessage(messages.at(-1), user.id) : undefined);
    useAnnouncement(isVisible && hasFailedMessage ? 'Message not sent' : undefined);

    function reportOutcome(outboxChange: Promise<void>): void {
        outboxChange.then(() => setStorageError(null), setStorageError);
    }

    function deleteMessage(): void {
        setDeletedEntryId(undefined);
        if (deletedEntryId) {
            reportOutcome(outbox.discard(deletedEntryId));
        }
    }

    function renderPlaceholder(): ReactNode {
        if (isOutOfScope) {
            return (
                <EmptyState
                    icon="lock-closed-outline"
                    tone="neutral"
                    title="This conversation isn’t available"
                    message="This member is no longer assigned to you."
                />
            );
        }
        return (
            <QueryContent
                isFullScreen
                query={query}
                subject={SUBJECT}
                skeleton={<ThreadSkeleton />}
            >
                {() => empty}
            </QueryContent>
        );
    }

    return (
        <>
            <View style={styles.error}>
                {items.length > 0 && !isOutOfScope && (
                    <QueryError query={query} subject={SUBJECT} />
                )}
                {storageError !== null && <InlineError message={getErrorMessage(storageError)} />}
            </View>
            {items.length > 0 ? (
                <MessageList
                    items={items}
                    older={older}
                    onRetry={(entryId) => reportOutcome(outbox.retry(entryId))}
                    onDelete={setDeletedEntryId}
                />
            ) : (
                <ScrollView
                    tabIndex={0}
                    keyboardDismissMode="on-drag"
                    contentContainerStyle={styles.placeholder}
                >
                    {renderPlaceholder()}
                </ScrollView>
            )}
            <ConfirmDialog
                isVisible={deletedEntryId !== undefined}
                title="Delete this message?"
                message="It wasn’t sent, so no one else has seen it."
                confirmLabel="Delete message"
                isDestructive
                onConfirm={deleteMessage}
                onCancel={() => setDeletedEntryId(undefined)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    error: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
    placeholder: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.gutter },
});
