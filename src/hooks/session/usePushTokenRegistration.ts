import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useApi } from '../useApi';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useNotificationPermission } from '../useNotificationPermission';

/** Registers on every launch, resume and reconnect, because the system can replace the token. */
export function usePushTokenRegistration(): void {
    const { notifications } = useServices();
    const api = useApi();
    const { permission } = useNotificationPermission();
    const isForeground = useIsForeground();
    const isOnline = useIsOnline();
    const shouldRegister = permission === 'granted' && isForeground && isOnline;

    useEffect(() => {
        async function registerToken(): Promise<void> {
            const pushToken = await notifications.getPushToken();
            if (pushToken !== null) {
                await api.PUT('/me/device-token', { body: pushToken });
            }
        }
        if (shouldRegister) {
            // The next resume or reconnect repeats a failed registration.
            registerToken().catch(() => undefined);
        }
    }, [shouldRegister, notifications, api]);
}
