import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useUnreadNotificationCount } from '@/hooks/queries/useUnreadNotificationCount';
import { iconSizes, sizes, spacing } from '@/theme';

export function NotificationBell(): ReactElement {
    const navigation = useNavigation();
    const unreadCount = useUnreadNotificationCount();
    return (
        <Touchable
            label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
            onPress={() => navigation.navigate('Notifications')}
            style={styles.bell}
        >
            <Icon name="notifications-outline" size={iconSizes.lg} color="primary" />
            <CountBadge count={unreadCount} style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    bell: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    badge: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
