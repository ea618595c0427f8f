import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../../dev/factories.ts';
import { createPushGateway } from '../../src/adapters/relayPushGateway.ts';
import type { DevicePlatform } from '../../src/db/generatedTypes.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

interface RelayNotification {
    notif_id: string;
    tokens: [string];
}

const server = await startTestServer();
const payload = { notificationId: randomUUID(), body: 'You have a new message', isSilent: false };

let requests: { url?: string; authorization?: string; notifications: RelayNotification[] }[];
let responseStatus: number;
let errorsByToken: Record<string, string>;
let hasEnabledPlatforms: boolean;

/** Answers as gorush does with core.sync: 200, with a log entry, its token masked, for each failure. */
const relay = createServer(async (request, response) => {
    const { notifications } = (await json(request)) as { notifications: RelayNotification[] };
    requests.push({
        url: request.url,
        authorization: request.headers.authorization,
        notifications,
    });
    const logs = notifications
        .map(({ notif_id, tokens }) => ({
            notif_id,
            type: 'failed-push',
            token: '**********',
            error: errorsByToken[tokens[0]],
        }))
        .filter(({ error }) => error !== undefined);
    const counts = hasEnabledPlatforms ? notifications.length : 0;
    response.writeHead(responseStatus).end(JSON.stringify({ success: 'ok', counts, logs }));
});
await once(relay.listen(0, '127.0.0.1'), 'listening');
const relayUrl = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;

let member: TestUser;

beforeEach(async () => {
    requests = [];
    responseStatus = 200;
    errorsByToken = {};
    hasEnabledPlatforms = true;
    ({ member } = await server.createProgram());
});
afterAll(() => void relay.close());

function sendPush(payloadOverrides = {}, configOverrides = {}): Promise<void> {
    const config = {
        PUSH_RELAY_URL: relayUrl,
        PUSH_IOS_BUNDLE_ID: 'org.example.app',
        ...configOverrides,
    };
    const gateway = createPushGateway(config, server.ownerDb, server.dependencies.logger);
    return gateway.send(member.id, 'message', { ...payload, ...payloadOverrides });
}

async function addDevice(platform: DevicePlatform): Promise<string> {
    const token = randomBytes(32).toString('hex');
    const sessionToken = await createSession(server.ownerDb, member.id, server.clock.now());
    await server.as({ token: sessionToken }).put('/me/device-token', { token, platform });
    return token;
}

describe('the request to the relay', () => {
    const commonFields = {
        notif_id: expect.any(String),
        title: 'Handrail',
        message: 'You have a new message',
        priority: 'high',
        data: { body: { notificationId: payload.notificationId } },
    };

    it('holds an APNs alert for an iOS device', async () => {
        const token = await addDevice('ios');
        await sendPush();
        expect(requests[0]?.notifications).toEqual([
            {
                ...commonFields,
                tokens: [token],
                platform: 1,
                topic: 'org.example.app',
                push_type: 'alert',
                collapse_id: payload.notificationId,
                sound: 'default',
            },
        ]);
    });

    it('holds an FCM notification for an Android device', async () => {
        const token = await addDevice('android');
        await sendPush();
        expect(requests[0]?.notifications).toEqual([
            {
                ...commonFields,
                tokens: [token],
                platform: 2,
                android: { notification: { channel_id: 'default', tag: payload.notificationId } },
            },
        ]);
    });

    it('makes a silent iOS push passive and soundless', async () => {
        await addDevice('ios');
        await sendPush({ isSilent: true });
        expect(requests[0]?.notifications[0]).toHaveProperty('interruption_level', 'passive');
        expect(requests[0]?.notifications[0]).not.toHaveProperty('sound');
    });

    it('puts a silent Android push in the quiet channel', async () => {
        await addDevice('android');
        await sendPush({ isSilent: true });
        expect(requests[0]?.notifications[0]).toHaveProperty(
            'android.notification.channel_id',
            'quiet',
        );
    });

    it.each([
        ['', '/api/push'],
        ['/relay/push', '/relay/push'],
    ])('posts a PUSH_RELAY_URL with the path "%s" to %s', async (path, expectedPath) => {
        await addDevice('ios');
        await sendPush({}, { PUSH_RELAY_URL: `${relayUrl}${path}` });
        expect(requests[0]?.url).toBe(expectedPath);
    });

    it('carries PUSH_RELAY_TOKEN as a bearer token', async () => {
        await addDevice('ios');
        await sendPush({}, { PUSH_RELAY_TOKEN: 'relay-token' });
        expect(requests[0]?.authorization).toBe('Bearer relay-token');
    });

    it('is not made for a user without a device', async () => {
        await sendPush();
        expect(requests).toEqual([]);
    });

    it('is replaced by a warning without PUSH_RELAY_URL', async () => {
        await addDevice('ios');
        await sendPush({}, { PUSH_RELAY_URL: undefined });
        expect(requests).toEqual([]);
        expect(server.logLines.join()).toContain('closed apps get no push');
    });
});

describe("the relay's failure reports", () => {
    it.each([400, 401, 502])('rejects on HTTP %i', async (status) => {
        await addDevice('ios');
        responseStatus = status;
        await expect(sendPush()).rejects.toMatchObject({ code: `HTTP ${status}` });
    });

    it.each(['ServiceUnavailable', 'max capacity reached'])(
        'rejects on "%s" and keeps the token',
        async (error) => {
            const token = await addDevice('ios');
            errorsByToken = { [token]: error };
            await expect(sendPush()).rejects.toMatchObject({ code: error });

            errorsByToken = {};
            await sendPush();
            expect(requests[1]?.notifications).toMatchObject([{ tokens: [token] }]);
        },
    );

    it.each([
        ['ios', 'Unregistered'],
        ['ios', 'BadDeviceToken'],
        ['android', 'NotRegistered'],
        ['android', 'Requested entity was not found.'],
    ] as const)('deletes only the %s token that is reported as "%s"', async (platform, error) => {
        const validToken = await addDevice(platform);
        errorsByToken = { [await addDevice(platform)]: error };
        await sendPush();
        await sendPush();
        expect(requests[1]?.notifications).toMatchObject([{ tokens: [validToken] }]);
    });

    it('keeps the device token out of the error', async () => {
        const token = await addDevice('ios');
        errorsByToken = { [token]: `Post "/3/device/${token}": i/o timeout` };
        await expect(sendPush()).rejects.toMatchObject({
            code: 'Post "/3/device/[token]": i/o timeout',
        });
    });

    it('warns when the relay has not enabled the platform', async () => {
        await addDevice('ios');
        hasEnabledPlatforms = false;
        await sendPush();
        expect(server.logLines.join()).toContain('whose platform it has not enabled');
    });
});
