import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '@/utils/emitter';
import type { NetworkMonitor, Socket } from '../types/network';

const PROBE_TIMEOUT_MS = 5_000;
const PROBE_RETRY_DELAY_MS = 5_000;

function isServerReachable(healthUrl: string): Promise<boolean> {
    return fetch(healthUrl, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }).then(
        (response) => response.status === 200,
        () => false,
    );
}

export function createNativeNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
    const healthUrl = `${apiBaseUrl}/health`;
    const changes = createEmitter<boolean>();
    let isOnline = true;
    let connectionType: string | undefined;
    let eventCount = 0;

    function updateStatus(nextIsOnline: boolean, hasTypeChanged = false): void {
        if (nextIsOnline !== isOnline || hasTypeChanged) {
            isOnline = nextIsOnline;
            changes.emit(isOnline);
        }
    }

    /** Repeats until the server answers or NetInfo reports an event after `eventNumber`. */
    async function probeServer(eventNumber: number): Promise<void> {
        while (eventNumber === eventCount) {
            const isReachable = await isServerReachable(healthUrl);
            if (eventNumber === eventCount) {
                updateStatus(isReachable);
            }
            if (isReachable) {
                return;
            }
            await new Promise((resolve) => setTimeout(resolve, PROBE_RETRY_DELAY_MS));
        }
    }

    // The default probe contacts Google.
    NetInfo.configure({
        reachabilityUrl: healthUrl,
        reachabilityMethod: 'GET',
        reachabilityTest: (response) => Promise.resolve(response.status === 200),
        useNativeReachability: false,
    });
    NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
        eventCount += 1;
        // A move between Wi-Fi and cellular ends open sockets without the phone going offline.
        const hasTypeChanged = connectionType !== undefined && type !== connectionType;
        connectionType = type;
        // Both values are null until they are known, which must not read as offline.
        if (isConnected !== false && isInternetReachable === false) {
            // Despite useNativeReachability, Android's events carry the system's own check, which
            // fails on a network that reaches the server but not Google.
            updateStatus(isOnline, hasTypeChanged);
            void probeServer(eventCount);
        } else {
            updateStatus(isConnected !== false, hasTypeChanged);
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
