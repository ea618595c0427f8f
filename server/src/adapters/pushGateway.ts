import type { DevicePlatform, NotificationKind } from '../db/generatedTypes.ts';

export interface PushPayload {
    notificationId: string;
    body: string;
    isSilent: boolean;
}

export interface PushGateway {
    register(token: string, platform: DevicePlatform): Promise<void>;
    /** Rejects when the push was not accepted, so that the calling job is retried. */
    send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void>;
}
