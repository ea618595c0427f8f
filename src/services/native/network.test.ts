import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeNetworkMonitor, createNativeSocket } from './network';

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

function reportState(state: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>): void {
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
}

it('probes the app’s own server', () => {
    createNativeNetworkMonitor('https://example.org');
    expect(NetInfo.configure).toHaveBeenLastCalledWith(
        expect.objectContaining({ reachabilityUrl: 'https://example.org/health' }),
    );
});

it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: false, isInternetReachable: null }, false],
])('reads %j as isOnline %s', (state, expected) => {
    const monitor = createNativeNetworkMonitor('https://example.org');
    reportState(state);
    expect(monitor.isOnline()).toBe(expected);
});

describe('a connection that NetInfo reports as unreachable', () => {
    function createUnreachableMonitor(...probeStatuses: number[]) {
        jest.spyOn(globalThis, 'fetch').mockImplementation(
            async () => new Response(null, { status: probeStatuses.shift() }),
        );
        const monitor = createNativeNetworkMonitor('https://example.org');
        reportState({ isConnected: true, isInternetReachable: false });
        return monitor;
    }

    beforeEach(() => jest.useFakeTimers());

    afterEach(() => {
        jest.useRealTimers();
        jest.mocked(fetch).mockRestore();
    });

    it('stays online when the server answers', async () => {
        const monitor = createUnreachableMonitor(200);
        await jest.advanceTimersByTimeAsync(0);
        expect(monitor.isOnline()).toBe(true);
    });

    it('is offline when the server fails', async () => {
        const monitor = createUnreachableMonitor(503);
        await jest.advanceTimersByTimeAsync(0);
        expect(monitor.isOnline()).toBe(false);
    });

    it('returns online when a later probe succeeds', async () => {
        const monitor = createUnreachableMonitor(503, 200);
        await jest.advanceTimersByTimeAsync(5_000);
        expect(monitor.isOnline()).toBe(true);
    });

    it('ignores a probe that finishes after the connection is lost', async () => {
        const monitor = createUnreachableMonitor(200);
        reportState({ isConnected: false, isInternetReachable: false });
        await jest.advanceTimersByTimeAsync(0);
        expect(monitor.isOnline()).toBe(false);
    });
});

it('sends the socket token as a header', () => {
    const socketConstructor = jest
        .spyOn(globalThis, 'WebSocket')
        .mockImplementation(() => ({}) as WebSocket);
    createNativeSocket('wss://example.org/socket', 'secret');
    expect(socketConstructor).toHaveBeenCalledWith('wss://example.org/socket', undefined, {
        headers: { Authorization: 'Bearer secret' },
    });
});
