import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../types/notifications';

const CHANNEL_ID = 'default';

/** Android shows no permission prompt and issues no token until a channel exists. */
async function createChannel(): Promise<void> {
    if (Platform.OS === 'android') {
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Updates',
            importance: ExpoNotifications.AndroidImportance.DEFAULT,
        });
    }
}

export function createNativeNotifications(): Notifications {
    ExpoNotifications.setNotificationHandler({
        handleNotification: () =>
            Promise.resolve({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: false,
                shouldSetBadge: false,
            }),
    });

    return {
        getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
        async requestPermission() {
            await createChannel();
            return (await ExpoNotifications.requestPermissionsAsync()).status;
        },
        async getPushToken() {
            try {
                await createChannel();
                const { data } = await ExpoNotifications.getDevicePushTokenAsync();
                return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
            } catch {
                // Simulators and builds without push credentials have no token.
                return null;
            }
        },
        async schedule({ id, title, body, date, data }) {
            await createChannel();
            await ExpoNotifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, data },
                trigger: {
                    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
                    date,
                    channelId: CHANNEL_ID,
                },
            });
        },
        cancelAllScheduled: () => ExpoNotifications.cancelAllScheduledNotificationsAsync(),
        subscribeToTaps(listener) {
            const subscription = ExpoNotifications.addNotificationResponseReceivedListener(
                (response) => listener(response.notification.request.content.data ?? {}),
            );
            return () => subscription.remove();
        },
    };
}
