import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowFrame } from '@/components/ui/RowFrame';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/dateFormat';
import { describeNotification } from './describeNotification';

interface NotificationListRowProps {
    notification: Schemas['Notification'];
    isMember: boolean;
    now: number;
    onPress: () => void;
}

const UNREAD_DOT_SIZE = 10;

export function NotificationListRow({
    notification,
    isMember,
    now,
    onPress,
}: NotificationListRowProps): ReactElement {
    const styles = useStyles();
    const { title, icon, tone } = describeNotification(notification, isMember);
    const age = formatTimeAgo(notification.createdAt, now);
    const isUnread = notification.readAt === null;
    return (
        <RowFrame label={`${title}, ${age}${isUnread ? ', unread' : ''}`} onPress={onPress}>
            <Decoration>
                <IconCircle icon={icon} tone={tone} size={40} />
            </Decoration>
            <View style={styles.text}>
                <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
                <Text variant="secondary">{age}</Text>
            </View>
            {isUnread && <View style={styles.unreadDot} />}
        </RowFrame>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    text: { flex: 1, gap: spacing.xxs },
    unreadDot: {
        width: UNREAD_DOT_SIZE,
        height: UNREAD_DOT_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.accentColor,
    },
}));
