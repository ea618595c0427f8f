/** `undetermined` while the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
    id: string;
    title: string;
    body: string;
    date: Date;
    data: NotificationData;
}

export interface PushToken {
    token: string;
    platform: 'ios' | 'android';
}

export interface Notifications {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Resolves to null when the build or the device cannot receive pushes. */
    getPushToken(): Promise<PushToken | null>;
    /** Cancels every scheduled notification, then schedules `notifications`. Calls run in order. */
    replaceScheduled(notifications: LocalNotification[]): Promise<void>;
    /** Removes the notifications that the system is showing. */
    dismissDelivered(): Promise<void>;
    /** Also reports the last tap that had no listener, such as the one that launched the app. */
    subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}
