import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Decoration } from '@/components/ui/Decoration';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { ThreadItem } from '@/outbox/threadItems';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatRelativeDay, formatTime } from '@/utils/dateFormat';
import { ROLE_LABELS } from '@/utils/roles';
import { getSenderLabel } from '@/utils/messageText';
import { MessageStatus, type FailedMessageActions } from './MessageStatus';

interface MessageRowProps extends FailedMessageActions {
    item: ThreadItem;
    /** The phone's date. */
    today: string;
}

export const MESSAGE_AVATAR_SIZE = 36;

export function MessageRow({ item, today, ...actions }: MessageRowProps): ReactElement {
    const styles = useStyles();
    const { body, isOwn, senderName, senderRole, separatorDate, status } = item;
    const time = formatTime(item.createdAt);
    const isOtherStaff = !isOwn && senderRole !== null && senderRole !== 'member';
    return (
        <View style={styles.item}>
            {separatorDate && (
                <Pill label={formatRelativeDay(separatorDate, today)} style={styles.day} />
            )}
            <View style={styles.row}>
                <Decoration>
                    <Avatar
                        name={senderName ?? ''}
                        size={MESSAGE_AVATAR_SIZE}
                        tone={isOwn ? 'accent' : undefined}
                    />
                </Decoration>
                <View style={styles.content}>
                    <Text variant="caption" style={styles.byline}>
                        <Text variant="secondaryStrong">{getSenderLabel(senderName, isOwn)}</Text>
                        {isOtherStaff ? `  ${ROLE_LABELS[senderRole]} · ${time}` : `  ${time}`}
                    </Text>
                    <View style={[styles.bubble, isOwn && styles.ownBubble]}>
                        <Text selectable>{body}</Text>
                    </View>
                    {status && <MessageStatus status={status} entry={item.entry} {...actions} />}
                </View>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
    item: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
    day: { justifyContent: 'center', marginTop: spacing.xs },
    row: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
    content: { flex: 1, alignItems: 'flex-start' },
    byline: { marginBottom: spacing.xs },
    bubble: {
        maxWidth: '100%',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        borderTopLeftRadius: spacing.xs,
        borderWidth: sizes.border,
        borderColor: colors.borderColor,
        backgroundColor: colors.cardBackground,
    },
    ownBubble: { borderColor: 'transparent', backgroundColor: tints.accent },
}));
