import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMessage, MEMBER_ID, StubSocket } from '../../test/support/socketFixture';
import { NetworkError } from './errors';
import { createRealtimeClient } from './realtimeClient';

const OUTGOING_MESSAGE = { memberId: MEMBER_ID, clientId: 'client-1', body: 'Hello' };

function createFixture({ isReady = true } = {}) {
    const sockets: StubSocket[] = [];
    const createSocket = jest.fn(() => {
        sockets.unshift(new StubSocket());
        return sockets[0]!;
    });
    const services = createFakeServices({
        apiBaseUrl: 'https://handrail.example.org',
        createSocket,
    });
    const verifySession = jest.fn();
    const client = createRealtimeClient({
        services,
        token: 'token',
        userId: MEMBER_ID,
        verifySession,
    });
    const getSocket = () => sockets[0]!;
    if (isReady) {
        getSocket().receiveFrame({ type: 'sync.required' });
    }
    return { services, client, createSocket, verifySession, getSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the connection', () => {
    it('uses wss for an https server, with the token outside the URL', () => {
        expect(createFixture().createSocket).toHaveBeenCalledWith(
            'wss://handrail.example.org/socket',
            'token',
        );
    });

    it('waits longer after each failure', () => {
        const { createSocket, getSocket } = createFixture();
        getSocket().onclose?.({ code: 1006 });
        jest.advanceTimersByTime(1_000);
        getSocket().onclose?.({ code: 1006 });
        jest.advanceTimersByTime(999);
        expect(createSocket).toHaveBeenCalledTimes(2);
        jest.advanceTimersByTime(1_001);
        expect(createSocket).toHaveBeenCalledTimes(3);
    });

    it('is replaced when the heartbeats stop', () => {
        const { createSocket } = createFixture();
        jest.advanceTimersByTime(61_000);
        expect(createSocket).toHaveBeenCalledTimes(2);
    });

    it('is kept while heartbeats arrive', () => {
        const { createSocket, getSocket } = createFixture();
        jest.advanceTimersByTime(50_000);
        getSocket().receiveFrame({ type: 'heartbeat' });
        jest.advanceTimersByTime(50_000);
        expect(createSocket).toHaveBeenCalledTimes(1);
    });

    it('is replaced when the app returns from the background', () => {
        const { services, createSocket } = createFixture();
        services.appState.setState('background');
        services.appState.setState('active');
        expect(createSocket).toHaveBeenCalledTimes(2);
    });

    it('is kept across a system prompt', () => {
        const { services, createSocket } = createFixture();
        services.appState.setState('inactive');
        services.appState.setState('active');
        expect(createSocket).toHaveBeenCalledTimes(1);
    });

    it('is opened as soon as the network returns', () => {
        const { services, createSocket } = createFixture();
        services.network.setOnline(false);
        services.network.setOnline(true);
        expect(createSocket).toHaveBeenCalledTimes(2);
    });

    it('verifies the session when the server ends it', () => {
        const { getSocket, verifySession } = createFixture();
        getSocket().onclose?.({ code: 4401 });
        expect(verifySession).toHaveBeenCalledTimes(1);
    });

    it('is not reopened after close', () => {
        const { client, createSocket } = createFixture();
        client.close();
        jest.advanceTimersByTime(600_000);
        expect(createSocket).toHaveBeenCalledTimes(1);
    });

    it('ignores a frame that is not JSON', () => {
        const { getSocket } = createFixture();
        expect(() => getSocket().onmessage?.({ data: '<html>' })).not.toThrow();
    });

    it('tells a late subscriber to resynchronize', () => {
        const listener = jest.fn();
        createFixture().client.subscribe(listener);
        expect(listener).toHaveBeenCalledWith({ type: 'sync.required' });
    });
});

describe('sendMessage', () => {
    it('resolves with the acknowledged message', async () => {
        const { client, getSocket } = createFixture();
        const message = createMessage(1, { senderId: MEMBER_ID });
        const result = client.sendMessage(OUTGOING_MESSAGE);
        getSocket().receiveFrame({ type: 'message.new', message });
        await expect(result).resolves.toEqual(message);
    });

    it("does not take another sender's clientId for an acknowledgement", async () => {
        const { client, getSocket } = createFixture();
        const result = client.sendMessage(OUTGOING_MESSAGE);
        getSocket().receiveFrame({ type: 'message.new', message: createMessage(1) });
        client.close();
        await expect(result).rejects.toBeInstanceOf(NetworkError);
    });

    it('rejects with the status and code of a refusal', async () => {
        const { client, getSocket } = createFixture();
        const result = client.sendMessage(OUTGOING_MESSAGE);
        const problem = { status: 404, code: 'not_found' };
        getSocket().receiveFrame({
            type: 'message.rejected',
            clientId: 'client-1',
            detail: '',
            ...problem,
        });
        await expect(result).rejects.toMatchObject(problem);
    });

    it('rejects as a network error when no acknowledgement arrives', async () => {
        const result = createFixture().client.sendMessage(OUTGOING_MESSAGE);
        jest.advanceTimersByTime(20_000);
        await expect(result).rejects.toBeInstanceOf(NetworkError);
    });

    it('holds the frame until the connection is ready', () => {
        const { client, getSocket } = createFixture({ isReady: false });
        void client.sendMessage(OUTGOING_MESSAGE);
        expect(getSocket().sentFrames).toEqual([]);
        getSocket().receiveFrame({ type: 'sync.required' });
        expect(getSocket().sentFrames).toEqual([{ type: 'message.send', ...OUTGOING_MESSAGE }]);
    });

    it('connects without waiting out the backoff', () => {
        const { client, getSocket, createSocket } = createFixture();
        getSocket().onclose?.({ code: 1006 });
        void client.sendMessage(OUTGOING_MESSAGE);
        expect(createSocket).toHaveBeenCalledTimes(2);
    });
});
