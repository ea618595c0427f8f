import type {
    LocalNotification,
    NotificationData,
    NotificationPermission,
    Notifications,
    PushToken,
} from '@/services/types/notifications';
import { createEmitter } from '@/utils/emitter';

export interface FakeNotifications extends Notifications {
    permission: NotificationPermission;
    pushToken: PushToken | null;
    scheduled: Map<string, LocalNotification>;
    tapNotification(data: NotificationData): void;
}

export function createFakeNotifications(): FakeNotifications {
    const taps = createEmitter<NotificationData>();
    const notifications: FakeNotifications = {
        permission: 'granted',
        pushToken: null,
        scheduled: new Map(),
        tapNotification: taps.emit,
        subscribeToTaps: taps.subscribe,
        getPermission: async () => notifications.permission,
        requestPermission: async () => notifications.permission,
        getPushToken: async () => notifications.pushToken,
        schedule: async (notification) =>
            void notifications.scheduled.set(notification.id, notification),
        cancelAllScheduled: async () => notifications.scheduled.clear(),
    };
    return notifications;
}
