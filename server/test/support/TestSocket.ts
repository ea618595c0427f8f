import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { serverFrameSchema } from '../../src/realtime/frames.ts';

const WAIT_OPTIONS = { timeout: 20_000, interval: 5 };

export function getSocketUrl(baseUrl) {
    return `${baseUrl.replace('http', 'ws')}/socket`;
}

/** A client that records every frame, after checking it against the published schema. */
export class TestSocket {
    frames = [];
    closeCode = undefined;
    socket;

    constructor(socket) {
        this.socket = socket;
        socket.on('message', (data) => {
            const frame = JSON.parse(String(data));
            expect(frame).toEqual(serverFrameSchema.parse(frame));
            this.frames.push(frame);
        });
        socket.on('close', (code) => (this.closeCode = code));
        onTestFinished(() => socket.terminate());
    }

    listFrames(type) {
        return this.frames.filter((frame) => frame.type === type);
    }

    sendFrame(frame) {
        this.socket.send(JSON.stringify(frame));
    }

    waitForFrame(predicate) {
        return vi.waitUntil(() => this.frames.find(predicate), WAIT_OPTIONS);
    }

    waitForFrameCount(type, frameCount) {
        return vi.waitUntil(() => this.listFrames(type).length >= frameCount, WAIT_OPTIONS);
    }

    waitForClose() {
        return vi.waitUntil(() => this.closeCode, WAIT_OPTIONS);
    }

    /** Resolves with the acknowledged message, or with the message.rejected frame. */
    async sendMessage(body, fields = {}) {
        const { clientId = randomUUID() } = fields as { clientId?: string };
        const startIndex = this.frames.length;
        this.sendFrame({ type: 'message.send', body, ...fields, clientId });
        const answer = await this.waitForFrame(
            (frame, index) => index >= startIndex && (frame.message ?? frame).clientId === clientId,
        );
        return answer.message ?? answer;
    }
}

/** Resolves once the server routes events to the socket, with no frame recorded yet. */
export async function openSocket(baseUrl, user) {
    const headers = { Authorization: `Bearer ${user.token}` };
    const client = new TestSocket(new WebSocket(getSocketUrl(baseUrl), { headers }));
    await once(client.socket, 'open');
    await client.waitForFrameCount('sync.required', 1);
    client.frames.length = 0;
    return client;
}
