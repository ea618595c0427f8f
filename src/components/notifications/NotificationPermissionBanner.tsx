import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/services/ServicesContext';

export function NotificationPermissionBanner(): ReactElement | null {
    const { links } = useServices();
    const { permission, requestPermission } = useNotificationPermission();

    if (permission === 'undetermined') {
        return (
            <Banner
                icon="notifications-outline"
                tone="accent"
                title="Turn on notifications"
                message="They never show names or details."
                action={{ label: 'Turn on', onPress: requestPermission }}
            />
        );
    }
    if (permission === 'denied') {
        return (
            <Banner
                icon="notifications-off-outline"
                tone="warning"
                title="Notifications are off"
                message="Allow them in your phone’s settings."
                action={{ label: 'Settings', onPress: () => void links.openSettings() }}
            />
        );
    }
    return null;
}
