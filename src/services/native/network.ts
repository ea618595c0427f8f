import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '@/utils/emitter';
import type { NetworkMonitor, Socket } from '../types/network';

export function createNativeNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
    const changes = createEmitter<boolean>();
    let isOnline = true;
    let connectionType: string | undefined;

    // The default probe contacts Google, and Android's own check fails on a network without
    // internet access that does reach the server.
    NetInfo.configure({
        reachabilityUrl: `${apiBaseUrl}/health`,
        reachabilityMethod: 'GET',
        reachabilityTest: (response) => Promise.resolve(response.status === 200),
        useNativeReachability: false,
    });
    NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
        // Both values are null until they are known, which must not read as offline.
        const nextIsOnline = isConnected !== false && isInternetReachable !== false;
        // A move between Wi-Fi and cellular ends open sockets without the phone going offline.
        const hasTypeChanged = connectionType !== undefined && type !== connectionType;
        connectionType = type;
        if (nextIsOnline !== isOnline || hasTypeChanged) {
            isOnline = nextIsOnline;
            changes.emit(isOnline);
        }
    });

    return { isOnline: () => isOnline, subscribe: changes.subscribe };
}

/** React Native's constructor takes a third argument that the DOM's type lacks. */
type NativeWebSocket = new (
    url: string,
    protocols: undefined,
    options: { headers: Record<string, string> },
) => Socket;

/** Sends `token` as a header, because proxies log URLs. */
export function createNativeSocket(url: string, token: string): Socket {
    const SocketConstructor = WebSocket as unknown as NativeWebSocket;
    return new SocketConstructor(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
