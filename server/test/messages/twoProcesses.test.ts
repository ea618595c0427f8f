import fc from 'fast-check';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { openSocket } from '../support/TestSocket.ts';

const server = await startTestServer();
const MESSAGE_COUNT = 1_000;
const SEED = 20270111;
const WAIT_OPTIONS = { timeout: 30_000, interval: 2 };

async function startServerProcess() {
    const child = fork(
        new URL('serverProcess.ts', import.meta.url),
        [server.dependencies.databaseUrl, START_TIME],
        { execArgv: ['--import', 'tsx'] },
    );
    onTestFinished(async () => {
        child.disconnect();
        await once(child, 'exit');
    });
    const [port] = await once(child, 'message');
    return `http://127.0.0.1:${port}`;
}

function cutListeners() {
    return server.dependencies.ownerPool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'handrail_listener'`,
    );
}

/** Follows the protocol: resends until acknowledged, and reads over HTTP only at sync.required. */
class Participant {
    messagesBySequence = new Map();
    connectionCount = 0;
    client;
    user;
    memberId;
    baseUrls;

    constructor(user, memberId, baseUrls) {
        this.user = user;
        this.memberId = memberId;
        this.baseUrls = baseUrls;
    }

    async connect() {
        this.client?.socket.terminate();
        this.connectionCount += 1;
        // A handshake counts towards the rate limit, so it can be refused.
        this.client = await vi.waitFor(
            () => openSocket(this.baseUrls[this.connectionCount % 2], this.user),
            { ...WAIT_OPTIONS, interval: 250 },
        );
        await this.resynchronize();
    }

    async resynchronize() {
        let after = 0;
        while (this.messagesBySequence.has(after + 1)) {
            after += 1;
        }
        const { body } = await server
            .as(this.user)
            .get(`/members/${this.memberId}/messages?after=${after}&limit=200`);
        body.items.forEach((message) => this.messagesBySequence.set(message.sequence, message));
        if (body.nextCursor) {
            await this.resynchronize();
        }
    }

    async processFrames() {
        const frames = this.client.frames.splice(0);
        for (const { type, message } of frames) {
            if (type === 'message.new') {
                this.messagesBySequence.set(message.sequence, message);
            } else if (type === 'sync.required') {
                await this.resynchronize();
            }
        }
        return frames;
    }

    async sendMessage({ body, fault, delayMs }) {
        const frame = {
            type: 'message.send',
            clientId: randomUUID(),
            memberId: this.memberId,
            body,
        };
        this.client.sendFrame(frame);
        if (fault === 'socket') {
            await sleep(delayMs);
            await this.connect();
            this.client.sendFrame(frame);
        } else if (fault === 'listener') {
            await cutListeners();
        }
        await vi.waitUntil(async () => {
            const frames = await this.processFrames();
            const rejection = frames.find(({ clientId }) => clientId === frame.clientId);
            if (rejection || frames.some(({ type }) => type === 'sync.required')) {
                await sleep((rejection?.retryAfterSeconds ?? 0) * 1_000);
                this.client.sendFrame(frame);
            }
            return frames.some(({ message }) => message?.clientId === frame.clientId);
        }, WAIT_OPTIONS);
    }

    listBodies() {
        return [...this.messagesBySequence]
            .sort(([left], [right]) => left - right)
            .map(([, { body }]) => body);
    }
}

function planMessages(senderCount) {
    const faultArbitrary = fc.oneof(
        { arbitrary: fc.constant('none'), weight: 188 },
        { arbitrary: fc.constant('socket'), weight: 11 },
        { arbitrary: fc.constant('listener'), weight: 1 },
    );
    const stepArbitrary = fc.record({ fault: faultArbitrary, delayMs: fc.nat(15) });
    const steps = fc
        .sample(stepArbitrary, { seed: SEED, numRuns: MESSAGE_COUNT, unbiased: true })
        .map((step, index) => ({ ...step, body: `Message ${index}` }));
    return Array.from({ length: senderCount }, (_, senderIndex) =>
        steps.filter((_step, index) => index % senderCount === senderIndex),
    );
}

it(
    'delivers 1,000 messages once each and in one order, across two processes with cut connections',
    { timeout: 240_000 },
    async () => {
        const { member, coach, houseManager, admin } = await server.createProgram();
        const baseUrls = await Promise.all([startServerProcess(), startServerProcess()]);
        const participants = [member, coach, houseManager, admin].map(
            (user, index) =>
                new Participant(
                    user,
                    member.id,
                    index % 2 === 0 ? baseUrls : baseUrls.toReversed(),
                ),
        );
        const plans = planMessages(3);
        await Promise.all(participants.map((participant) => participant.connect()));

        await Promise.all(
            plans.map(async (steps, index) => {
                for (const step of steps) {
                    await participants[index].sendMessage(step);
                }
            }),
        );
        for (const participant of participants) {
            await vi.waitUntil(async () => {
                await participant.processFrames();
                return participant.messagesBySequence.size >= MESSAGE_COUNT;
            }, WAIT_OPTIONS);
        }

        const storedMessages = await server.ownerDb
            .selectFrom('messages')
            .select(['senderId', 'body'])
            .orderBy('sequence')
            .execute();
        for (const [index, steps] of plans.entries()) {
            const sentMessages = storedMessages.filter(
                ({ senderId }) => senderId === participants[index].user.id,
            );
            expect(sentMessages.map(({ body }) => body)).toEqual(steps.map(({ body }) => body));
        }
        for (const participant of participants) {
            expect(participant.listBodies()).toEqual(storedMessages.map(({ body }) => body));
        }
    },
);
