import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createSerialQueue } from '@/utils/serialQueue';
import type {
    LocalNotification,
    NotificationPermission,
    Notifications,
} from '../types/notifications';

// The server names the same two channels in its pushes.
const DEFAULT_CHANNEL_ID = 'default';
const QUIET_CHANNEL_ID = 'quiet';

/** Android shows no permission prompt and issues no token until a channel exists. */
async function createChannels(): Promise<void> {
    if (Platform.OS !== 'android') {
        return;
    }
    await ExpoNotifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
        name: 'Updates',
        importance: ExpoNotifications.AndroidImportance.HIGH,
    });
    await ExpoNotifications.setNotificationChannelAsync(QUIET_CHANNEL_ID, {
        name: 'Quiet updates',
        importance: ExpoNotifications.AndroidImportance.LOW,
    });
}

/** Android 13 reports the status "denied" before its first prompt, so `canAskAgain` decides. */
function parsePermission({
    status,
    canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
    if (status === 'granted') {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}

async function replaceScheduled(notifications: LocalNotification[]): Promise<void> {
    await createChannels();
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, date, data } of notifications) {
        await ExpoNotifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, data, sound: true },
            trigger: {
                type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
                date,
                channelId: DEFAULT_CHANNEL_ID,
            },
        });
    }
}

export function createNativeNotifications(): Notifications {
    const runInOrder = createSerialQueue();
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
        getPermission: async () => parsePermission(await ExpoNotifications.getPermissionsAsync()),
        async requestPermission() {
            await createChannels();
            return parsePermission(await ExpoNotifications.requestPermissionsAsync());
        },
        async getPushToken() {
            try {
                await createChannels();
                const { data } = await ExpoNotifications.getDevicePushTokenAsync();
                return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
            } catch {
                // Simulators and builds without push credentials have no token.
                return null;
            }
        },
        replaceScheduled: (notifications) => runInOrder(() => replaceScheduled(notifications)),
        dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),
        subscribeToTaps(listener) {
            function reportTap(response: ExpoNotifications.NotificationResponse): void {
                // Otherwise the next subscriber would receive this tap again.
                ExpoNotifications.clearLastNotificationResponse();
                listener(response.notification.request.content.data ?? {});
            }
            const subscription =
                ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
            const lastResponse = ExpoNotifications.getLastNotificationResponse();
            if (lastResponse) {
                reportTap(lastResponse);
            }
            return () => subscription.remove();
        },
    };
}
