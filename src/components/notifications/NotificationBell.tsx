import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';

export function NotificationBell(): ReactElement {
    const navigation = useNavigation();
    return (
        <IconButton
            icon="notifications-outline"
            label="Notifications"
            color="primary"
            onPress={() => navigation.navigate('Notifications')}
        />
    );
}
