import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { MAX_CONNECTIONS_PER_USER } from '../../src/realtime/Dispatcher.ts';
import { MAX_FRAMES_PER_WINDOW } from '../../src/realtime/rateLimit.ts';
import { startServer } from '../../src/server.ts';
import { startTestServer } from '../support/testServer.ts';
import { getSocketUrl, openSocket, TestSocket } from '../support/TestSocket.ts';
import { createMessage, drainFrames } from './support.ts';

const server = await startTestServer();
const connectUser = (user) => openSocket(server.baseUrl, user);

async function getRefusalStatus(url, headers) {
    const [, response] = await once(new WebSocket(url, { headers }), 'unexpected-response');
    response.resume();
    return response.statusCode;
}

async function startSecondInstance(dependencyOverrides = {}) {
    const dependencies = { ...server.dependencies, ...dependencyOverrides };
    const { port, stop } = await startServer(dependencies, { port: 0, host: '127.0.0.1' });
    return { baseUrl: `http://127.0.0.1:${port}`, stop };
}

function useFakeIntervals() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
}

describe('the handshake', () => {
    it('refuses a request without a token', async () => {
        expect(await getRefusalStatus(getSocketUrl(server.baseUrl), {})).toBe(401);
    });

    it('refuses a deactivated user', async () => {
        const { member } = await server.createProgram();
        await server.updateUser(member, { status: 'deactivated' });
        const headers = { Authorization: `Bearer ${member.token}` };
        expect(await getRefusalStatus(getSocketUrl(server.baseUrl), headers)).toBe(401);
    });

    it('ignores a token in the URL', async () => {
        const { member } = await server.createProgram();
        const url = `${getSocketUrl(server.baseUrl)}?token=${member.token}`;
        expect(await getRefusalStatus(url, {})).toBe(401);
    });

    it('accepts the token as a subprotocol, and does not echo it', async () => {
        const { member } = await server.createProgram();
        const client = new TestSocket(
            new WebSocket(getSocketUrl(server.baseUrl), ['handrail', member.token]),
        );
        await client.waitForFrameCount('sync.required', 1);
        expect(client.socket.protocol).toBe('handrail');
    });

    it("drops a user's oldest socket above the limit", async () => {
        const { member } = await server.createProgram();
        const oldestClient = await connectUser(member);
        const newerClients = await Promise.all(
            Array.from({ length: MAX_CONNECTIONS_PER_USER }, () => connectUser(member)),
        );
        await oldestClient.waitForClose();
        expect(newerClients.filter(({ closeCode }) => closeCode !== undefined)).toEqual([]);
    });

    it('refuses plain-text traffic behind a proxy', async () => {
        const { member } = await server.createProgram();
        const instance = await startSecondInstance({ trustedProxies: 'loopback' });
        onTestFinished(instance.stop);
        const headers = { Authorization: `Bearer ${member.token}` };
        expect(await getRefusalStatus(getSocketUrl(instance.baseUrl), headers)).toBe(403);
    });
});

describe('message.send', () => {
    it("delivers to the member's care team with the author", async () => {
        const { member, coach } = await server.createProgram();
        const [memberClient, coachClient] = [await connectUser(member), await connectUser(coach)];
        await coachClient.sendMessage('How was today?', { memberId: member.id });
        const { message } = await memberClient.waitForFrame(({ type }) => type === 'message.new');
        expect(message).toMatchObject({
            sequence: 1,
            body: 'How was today?',
            senderName: 'Maya Okafor',
            senderRole: 'coach',
            readBy: [],
        });
    });

    it('acknowledges a message exactly once', async () => {
        const { member, orgId } = await server.createProgram();
        const client = await connectUser(member);
        await client.sendMessage('Hello');
        const frames = await drainFrames(server, client, orgId);
        expect(frames.filter(({ type }) => type === 'message.new')).toHaveLength(1);
    });

    it('answers a repeated clientId with the original message', async () => {
        const client = await connectUser((await server.createProgram()).member);
        const original = await client.sendMessage('First');
        expect(await client.sendMessage('Second', { clientId: original.clientId })).toEqual(
            original,
        );
    });

    it('leaves no gap in the sequence after a duplicate', async () => {
        const client = await connectUser((await server.createProgram()).member);
        const { clientId } = await client.sendMessage('First');
        await client.sendMessage('First', { clientId });
        expect((await client.sendMessage('Second')).sequence).toBe(2);
    });

    it("treats another sender's clientId as a new message", async () => {
        const { member, coach } = await server.createProgram();
        const { clientId } = await createMessage(server, member, member);
        const coachClient = await connectUser(coach);
        coachClient.sendFrame({ type: 'message.send', clientId, body: 'Hi', memberId: member.id });
        const { message } = await coachClient.waitForFrame(
            (frame) => frame.message?.senderId === coach.id,
        );
        expect(message.sequence).toBe(2);
    });

    it('keeps the order of frames that are sent without waiting', async () => {
        const client = await connectUser((await server.createProgram()).member);
        const bodies = ['x'.repeat(4_000), 'short', 'shorter'];
        bodies.forEach((body) =>
            client.sendFrame({ type: 'message.send', clientId: randomUUID(), body }),
        );
        await client.waitForFrameCount('message.new', 3);
        expect(client.listFrames('message.new').map(({ message }) => message.body)).toEqual(bodies);
    });

    it.each([
        ['4,000 emoji', '🙂'.repeat(4_000)],
        ['markup', "<b>bold</b> & '; DROP TABLE messages; --"],
    ])('stores %s unchanged', async (_name, body) => {
        const client = await connectUser((await server.createProgram()).member);
        expect((await client.sendMessage(body)).body).toBe(body);
    });

    it.each(['otherCoach', 'otherHouseManager', 'otherMember'])(
        'refuses %s as not found',
        async (senderName) => {
            const program = await server.createProgram();
            const client = await connectUser(program[senderName]);
            expect(await client.sendMessage('Hi', { memberId: program.member.id })).toMatchObject({
                status: 404,
            });
        },
    );

    it("refuses another organization's administrator as not found", async () => {
        const { member } = await server.createProgram();
        const client = await connectUser((await server.createProgram()).admin);
        expect(await client.sendMessage('Hi', { memberId: member.id })).toMatchObject({
            status: 404,
        });
    });

    it('refuses a message to a deactivated member', async () => {
        const { member, coach } = await server.createProgram();
        await server.updateUser(member, { status: 'deactivated' });
        const client = await connectUser(coach);
        expect(await client.sendMessage('Hi', { memberId: member.id })).toMatchObject({
            code: 'member_deactivated',
        });
    });

    it('requires memberId from staff', async () => {
        const client = await connectUser((await server.createProgram()).coach);
        expect(await client.sendMessage('Hi')).toMatchObject({ code: 'validation_failed' });
    });

    it('logs no message text', async () => {
        const client = await connectUser((await server.createProgram()).member);
        await client.sendMessage('A private sentence');
        expect(server.logLines.join('')).not.toContain('private sentence');
    });
});

describe('bad input', () => {
    it.each([
        ['an empty body', ''],
        ['a blank body', ' \n '],
        ['4,001 characters', 'x'.repeat(4_001)],
        ['a NUL character', 'a\0b'],
        ['a body that is not text', 7],
    ])('refuses %s', async (_name, body) => {
        const client = await connectUser((await server.createProgram()).member);
        expect(await client.sendMessage(body)).toMatchObject({
            type: 'message.rejected',
            code: 'validation_failed',
        });
    });

    it.each([
        ['an empty frame', ''],
        ['text that is not JSON', '{"type":'],
        ['null', 'null'],
        ['an array', '[]'],
        ['an unknown type', '{"type":"message.delete"}'],
        ['a binary frame', Buffer.from([0xff, 0x00])],
    ])('refuses %s and keeps the socket usable', async (_name, data) => {
        const client = await connectUser((await server.createProgram()).member);
        client.socket.send(data);
        await client.sendMessage('Still here');
        expect(client.listFrames('message.rejected')).toMatchObject([
            { status: 400, clientId: null },
        ]);
    });

    it('closes a socket that sends an oversized frame', async () => {
        const client = await connectUser((await server.createProgram()).member);
        client.socket.send('x'.repeat(300_000));
        expect(await client.waitForClose()).toBe(1009);
    });

    it('refuses frames above the rate limit', async () => {
        const client = await connectUser((await server.createProgram()).member);
        for (let index = 0; index <= MAX_FRAMES_PER_WINDOW; index += 1) {
            client.sendFrame({ type: 'scope.check', memberIds: [] });
        }
        expect(await client.waitForFrame(({ type }) => type === 'message.rejected')).toMatchObject({
            status: 429,
            code: 'rate_limited',
        });
    });
});

describe('the connection', () => {
    it('gets a heartbeat frame', async () => {
        const { member } = await server.createProgram();
        useFakeIntervals();
        const client = await connectUser(member);
        vi.advanceTimersByTime(25_000);
        await client.waitForFrameCount('heartbeat', 1);
    });

    it('is dropped when a ping goes unanswered', async () => {
        const { member } = await server.createProgram();
        useFakeIntervals();
        const client = await connectUser(member);
        vi.advanceTimersByTime(50_000);
        expect(await client.waitForClose()).toBe(1006);
    });

    it('is dropped when the client stops reading', async () => {
        const client = await connectUser((await server.createProgram()).member);
        const bufferedAmount = vi
            .spyOn(WebSocket.prototype, 'bufferedAmount', 'get')
            .mockReturnValue(2 ** 21);
        onTestFinished(() => bufferedAmount.mockRestore());
        client.sendFrame({ type: 'message.send', clientId: randomUUID(), body: 'Hello' });
        expect(await client.waitForClose()).toBe(1006);
    });

    it('is closed as going away when the server stops', async () => {
        const instance = await startSecondInstance();
        const client = await openSocket(instance.baseUrl, (await server.createProgram()).member);
        await instance.stop();
        expect(await client.waitForClose()).toBe(1001);
    });
});

describe('after the LISTEN connection drops', () => {
    function terminateListener() {
        return server.dependencies.ownerPool.query(
            `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = 'handrail_listener'`,
        );
    }

    it('still acknowledges a message', async () => {
        const client = await connectUser((await server.createProgram()).member);
        await terminateListener();
        expect((await client.sendMessage('Hello')).sequence).toBe(1);
        await client.waitForFrameCount('sync.required', 1);
    });

    it('asks clients to resynchronize, then delivers again', async () => {
        const { member, coach } = await server.createProgram();
        const client = await connectUser(coach);
        await terminateListener();
        await client.waitForFrameCount('sync.required', 1);
        await createMessage(server, member, member);
        await client.waitForFrameCount('message.new', 1);
    });

    it('reports a reassignment whose event was lost', async () => {
        const { member, coach } = await server.createProgram();
        const client = await connectUser(coach);
        await terminateListener();
        await server.updateUser(member, { coachId: null });
        expect(
            (await client.waitForFrame(({ type }) => type === 'member.removed')).memberIds,
        ).toEqual([member.id]);
    });
});
