import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import type { OlderMessages } from '@/hooks/queries/useMessages';
import { useClockValue } from '@/hooks/useClockValue';
import type { ThreadItem } from '@/outbox/threadItems';
import { radii, spacing } from '@/theme';
import { serializeLocalDate } from '@/utils/localDates';
import { MessageRow } from './MessageRow';
import type { FailedMessageActions } from './MessageStatus';
import { OlderMessagesHeader } from './OlderMessagesHeader';

interface MessageListProps extends FailedMessageActions {
    items: ThreadItem[];
    older: OlderMessages;
}

/** Within this fraction of the viewport from the end, the list follows new messages. */
const END_THRESHOLD = 0.3;
const SCROLL_ANCHORING = {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: END_THRESHOLD,
};

export function MessageList({ items, older, ...actions }: MessageListProps): ReactElement {
    const listRef = useRef<FlashListRef<ThreadItem>>(null);
    const previousOffset = useRef(0);
    const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
    const today = useClockValue((time) => serializeLocalDate(new Date(time)));
    const lastItem = items.at(-1);
    const sendingKey = lastItem?.status === 'sending' ? lastItem.key : undefined;

    useEffect(() => {
        if (sendingKey) {
            listRef.current?.scrollToEnd();
        }
    }, [sendingKey]);

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
        if (remainingHeight <= layoutMeasurement.height * END_THRESHOLD) {
            setIsAwayFromEnd(false);
        } else if (contentOffset.y < previousOffset.current) {
            // Only scrolling up leaves the end; a shrinking viewport also adds to `remainingHeight`.
            setIsAwayFromEnd(true);
        }
        previousOffset.current = contentOffset.y;
    }

    /** Keeps the newest message in view when the keyboard opens or the composer grows. */
    function handleLayout(): void {
        if (!isAwayFromEnd) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        }
    }

    return (
        <View onLayout={handleLayout} style={styles.list}>
            <FlashList
                ref={listRef}
                testID="message-list"
                tabIndex={0}
                data={items}
                keyExtractor={({ key }) => key}
                renderItem={({ item }) => <MessageRow item={item} today={today} {...actions} />}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                onStartReached={older.load}
                onStartReachedThreshold={1}
                onScroll={handleScroll}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                ListHeaderComponent={<OlderMessagesHeader older={older} />}
            />
            {isAwayFromEnd && (
                <IconButton
                    icon="arrow-down"
                    label="Go to the latest message"
                    variant="secondary"
                    onPress={() => listRef.current?.scrollToEnd({ animated: true })}
                    style={styles.endButton}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    endButton: {
        position: 'absolute',
        right: spacing.gutter,
        bottom: spacing.sm,
        borderRadius: radii.pill,
    },
});
