import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';
import { REMINDER_DATA_TYPE } from '@/utils/reminders';
import { useCurrentUser } from '../useCurrentUser';
import { useIsLocked } from '../useIsLocked';

/** Opens what a tapped system notification is about. The service holds a tap until the unlock. */
export function useNotificationTaps(): void {
    const { notifications } = useServices();
    const navigation = useNavigation();
    const isMember = useCurrentUser().user.role === 'member';
    const isLocked = useIsLocked();

    useEffect(() => {
        if (isLocked) {
            return;
        }
        return notifications.subscribeToTaps(({ notificationId, type }) => {
            if (typeof notificationId === 'string') {
                navigation.navigate('Notifications', { notificationId });
            } else if (type === REMINDER_DATA_TYPE && isMember) {
                navigation.navigate('CheckInForm', { kind: 'daily' });
            }
        });
    }, [isLocked, isMember, navigation, notifications]);
}
