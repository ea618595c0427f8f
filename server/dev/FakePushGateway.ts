import type { PushGateway, PushPayload } from '../src/adapters/pushGateway.ts';
import type { DevicePlatform, NotificationKind } from '../src/db/generatedTypes.ts';

export interface SentPush {
    userId: string;
    kind: NotificationKind;
    payload: PushPayload;
}

export class FakePushGateway implements PushGateway {
    readonly registrations: { token: string; platform: DevicePlatform }[] = [];
    readonly sentPushes: SentPush[] = [];
    isFailing = false;

    constructor(private readonly onSend?: (push: SentPush) => void) {}

    async register(token: string, platform: DevicePlatform): Promise<void> {
        this.registrations.push({ token, platform });
    }

    async send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void> {
        if (this.isFailing) {
            throw new Error('FakePushGateway.isFailing is true.');
        }
        this.sentPushes.push({ userId, kind, payload });
        this.onSend?.({ userId, kind, payload });
    }
}
