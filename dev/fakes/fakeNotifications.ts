import type {
    LocalNotification,
    NotificationData,
    NotificationPermission,
    Notifications,
    PushToken,
} from '@/services/types/notifications';

export interface FakeNotifications extends Notifications {
    permission: NotificationPermission;
    /** The user's answer to the system prompt. */
    promptResult: NotificationPermission;
    promptCount: number;
    pushToken: PushToken | null;
    scheduled: Map<string, LocalNotification>;
    /** A tap without a subscriber waits for the next one, as the tap that launches the app does. */
    tapNotification(data: NotificationData): void;
}

export function createFakeNotifications(): FakeNotifications {
    let tapListener: ((data: NotificationData) => void) | undefined;
    let pendingTap: NotificationData | undefined;

    function reportPendingTap(): void {
        if (tapListener && pendingTap) {
            tapListener(pendingTap);
            pendingTap = undefined;
        }
    }

    const notifications: FakeNotifications = {
        permission: 'granted',
        promptResult: 'granted',
        promptCount: 0,
        pushToken: null,
        scheduled: new Map(),
        getPermission: async () => notifications.permission,
        getPushToken: async () => notifications.pushToken,
        dismissDelivered: async () => undefined,
        async requestPermission() {
            if (notifications.permission === 'undetermined') {
                notifications.promptCount += 1;
                notifications.permission = notifications.promptResult;
            }
            return notifications.permission;
        },
        async replaceScheduled(localNotifications) {
            notifications.scheduled = new Map(localNotifications.map((item) => [item.id, item]));
        },
        tapNotification(data) {
            pendingTap = data;
            reportPendingTap();
        },
        subscribeToTaps(listener) {
            tapListener = listener;
            reportPendingTap();
            return () => {
                tapListener = undefined;
            };
        },
    };
    return notifications;
}
