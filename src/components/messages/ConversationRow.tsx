import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { CountBadge } from '@/components/ui/CountBadge';
import { RowFrame } from '@/components/ui/RowFrame';
import { Text } from '@/components/ui/Text';
import { spacing, useIsMinimalLayout } from '@/theme';
import { formatTimeOrDay, formatUnreadCount, getSenderLabel } from '@/utils/messageText';

interface ConversationRowProps {
    conversation: Schemas['Conversation'];
    userId: string;
    now: number;
    onPress: () => void;
}

export function ConversationRow({
    conversation,
    userId,
    now,
    onPress,
}: ConversationRowProps): ReactElement {
    const { memberId, memberName, memberStatus, lastSenderId, lastSenderName, unreadCount } =
        conversation;
    const isMinimal = useIsMinimalLayout();
    const isUnread = unreadCount > 0;
    const title = memberStatus === 'deactivated' ? `${memberName} (deactivated)` : memberName;
    const time = formatTimeOrDay(conversation.lastMessageAt, now);
    const text = conversation.lastMessagePreview.replace(/\s+/g, ' ');
    const preview =
        lastSenderId === memberId
            ? text
            : `${getSenderLabel(lastSenderName, lastSenderId === userId)}: ${text}`;
    const label = [title, isUnread && formatUnreadCount(unreadCount), time, preview]
        .filter(Boolean)
        .join(', ');
    return (
        <RowFrame label={label} onPress={onPress}>
            <Decoration>
                <Avatar name={memberName} />
            </Decoration>
            <View style={styles.content}>
                <View style={!isMinimal && styles.line}>
                    <Text
                        variant="cardTitle"
                        numberOfLines={isMinimal ? 2 : 1}
                        style={!isMinimal && styles.fill}
                    >
                        {title}
                    </Text>
                    <Text
                        variant={isUnread ? 'captionStrong' : 'caption'}
                        color={isUnread ? 'accent' : 'tertiary'}
                    >
                        {time}
                    </Text>
                </View>
                <View style={styles.line}>
                    <Text
                        variant={isUnread ? 'secondaryStrong' : 'secondary'}
                        numberOfLines={2}
                        style={styles.fill}
                    >
                        {preview}
                    </Text>
                    <CountBadge count={unreadCount} />
                </View>
            </View>
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, gap: spacing.xxs },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    fill: { flex: 1 },
});
