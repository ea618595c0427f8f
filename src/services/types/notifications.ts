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
    schedule(notification: LocalNotification): Promise<void>;
    cancelAllScheduled(): Promise<void>;
    subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}
