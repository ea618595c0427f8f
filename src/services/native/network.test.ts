import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeNetworkMonitor, createNativeSocket } from './network';

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

it('probes the app’s own server', () => {
    createNativeNetworkMonitor('https://example.org');
    expect(NetInfo.configure).toHaveBeenLastCalledWith(
        expect.objectContaining({ reachabilityUrl: 'https://example.org/health' }),
    );
});

it.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
])('reads %j as isOnline %s', (state, expected) => {
    const monitor = createNativeNetworkMonitor('https://example.org');
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
    expect(monitor.isOnline()).toBe(expected);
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
