import type { Logger } from 'pino';
import { z } from 'zod';
import type { Config } from '../config.ts';
import type { Database } from '../db/database.ts';
import type { DevicePlatform } from '../db/generatedTypes.ts';
import type { PushGateway, PushPayload } from './pushGateway.ts';

const DEFAULT_PUSH_PATH = '/api/push';
const REQUEST_TIMEOUT_MS = 15_000;
/** gorush's default core.max_notification. It refuses a larger request as a whole. */
const MAX_NOTIFICATION_COUNT = 100;
/** The APNs reasons and FCM messages, as gorush relays them, for a token that cannot work again. */
const INVALID_TOKEN_PATTERN =
    /^(Unregistered|ExpiredToken|BadDeviceToken|NotRegistered)$|Requested entity was not found|not a valid FCM registration token/;

/** logs lists the failures only, and only when the relay runs with core.sync. */
const relayResponseSchema = z.object({
    counts: z.number(),
    logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })),
});

type RelayConfig = Pick<Config, 'PUSH_RELAY_URL' | 'PUSH_RELAY_TOKEN' | 'PUSH_IOS_BUNDLE_ID'>;

interface Device {
    sessionId: string;
    token: string;
    platform: DevicePlatform;
}

/** The log keeps an error's code and drops its message, so code carries the reason. */
class PushRelayError extends Error {
    constructor(readonly code: string) {
        super(`The push relay did not deliver the notification: ${code}`);
    }
}

function createRelayNotification(
    device: Device,
    { notificationId, body, isSilent }: PushPayload,
    iosBundleId: string,
): Record<string, unknown> {
    const commonFields = {
        // gorush masks the token in a failure report, so each device has its own notification.
        notif_id: device.sessionId,
        tokens: [device.token],
        title: 'Handrail',
        message: body,
        priority: isSilent ? 'normal' : 'high',
        // expo-notifications reads a push's data from the key "body" on both platforms.
        data: { body: { notificationId } },
    };
    // collapse_id and tag make a retry replace the copy that a device already shows.
    if (device.platform === 'ios') {
        return {
            ...commonFields,
            platform: 1,
            topic: iosBundleId,
            push_type: 'alert',
            collapse_id: notificationId,
            ...(isSilent ? { interruption_level: 'passive' } : { sound: 'default' }),
        };
    }
    return {
        ...commonFields,
        platform: 2,
        // The app creates both channels; a channel decides whether a notification makes a sound.
        android: {
            notification: { channel_id: isSilent ? 'quiet' : 'default', tag: notificationId },
        },
    };
}

async function postNotifications(
    relayUrl: string,
    relayToken: string | undefined,
    notifications: Record<string, unknown>[],
): Promise<z.infer<typeof relayResponseSchema>> {
    const url = new URL(relayUrl);
    if (url.pathname === '/') {
        url.pathname = DEFAULT_PUSH_PATH;
    }
    const response = await fetch(url, {
        method: 'POST',
        headers: {
            'Content-Type': 'application/json',
            ...(relayToken && { Authorization: `Bearer ${relayToken}` }),
        },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
        await response.body?.cancel();
        throw new PushRelayError(`HTTP ${response.status}`);
    }
    return relayResponseSchema.parse(await response.json());
}

function listDevices(ownerDb: Database, userId: string): Promise<Device[]> {
    return ownerDb
        .selectFrom('deviceTokens')
        .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
        .select(['sessionId', 'token', 'platform'])
        .where('deviceTokens.userId', '=', userId)
        .orderBy('sessions.lastUsedAt', 'desc')
        .limit(MAX_NOTIFICATION_COUNT)
        .execute();
}

/** Sends through the gorush relay at PUSH_RELAY_URL. Without that setting it sends nothing. */
export function createPushGateway(
    config: RelayConfig,
    ownerDb: Database,
    logger: Logger,
): PushGateway {
    const relayUrl = config.PUSH_RELAY_URL;
    if (relayUrl === undefined) {
        logger.warn('PUSH_RELAY_URL is not set: closed apps get no push notifications');
    }
    return {
        // gorush keeps no tokens: each send names those in device_tokens.
        register: async () => undefined,
        async send(userId, _kind, payload) {
            if (relayUrl === undefined) {
                return;
            }
            const devices = await listDevices(ownerDb, userId);
            if (devices.length === 0) {
                return;
            }
            const { counts, logs } = await postNotifications(
                relayUrl,
                config.PUSH_RELAY_TOKEN,
                devices.map((device) =>
                    createRelayNotification(device, payload, config.PUSH_IOS_BUNDLE_ID),
                ),
            );
            if (counts < devices.length) {
                logger.warn(
                    { userId },
                    'The push relay skipped a device whose platform it has not enabled',
                );
            }

            const invalidTokenLogs = logs.filter(({ error }) => INVALID_TOKEN_PATTERN.test(error));
            for (const { sessionId, token } of devices) {
                if (invalidTokenLogs.some((log) => log.notif_id === sessionId)) {
                    await ownerDb.deleteFrom('deviceTokens').where('token', '=', token).execute();
                }
            }
            const failure = logs.find((log) => !invalidTokenLogs.includes(log));
            if (failure !== undefined) {
                // A transport error quotes the APNs URL, which ends in the device token.
                throw new PushRelayError(failure.error.replace(/[\w:-]{32,}/g, '[token]'));
            }
        },
    };
}
