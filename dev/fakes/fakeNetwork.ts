import type {
    FetchFunction,
    NetworkMonitor,
    Socket,
    SocketFactory,
} from '@/services/types/network';
import { createEmitter } from '@/utils/emitter';

export interface FakeNetwork extends NetworkMonitor {
    setOnline(isOnline: boolean): void;
}

const SOCKET_CLOSED_STATE = 3;
const ABNORMAL_CLOSURE_CODE = 1006;

export function createFakeNetwork(): FakeNetwork {
    const changes = createEmitter<boolean>();
    let isOnline = true;
    return {
        isOnline: () => isOnline,
        subscribe: changes.subscribe,
        setOnline(nextIsOnline) {
            isOnline = nextIsOnline;
            changes.emit(isOnline);
        },
    };
}

/** While `network` is offline, requests fail and the responses in flight are lost. */
export function wrapFetch(fetchResponse: FetchFunction, network: NetworkMonitor): FetchFunction {
    function assertOnline(): void {
        if (!network.isOnline()) {
            throw new TypeError('Network request failed');
        }
    }
    return async (request) => {
        assertOnline();
        const response = await fetchResponse(request);
        assertOnline();
        return response;
    };
}

export function createUnreachableSocket(): Socket {
    const timeoutId = setTimeout(() => socket.onclose?.({ code: ABNORMAL_CLOSURE_CODE }), 0);
    const socket: Socket = {
        readyState: SOCKET_CLOSED_STATE,
        onopen: null,
        onmessage: null,
        onerror: null,
        onclose: null,
        send: () => undefined,
        close: () => clearTimeout(timeoutId),
    };
    return socket;
}

/** When `network` goes offline, open sockets close and new ones fail to connect. */
export function wrapSocketFactory(
    createSocket: SocketFactory,
    network: NetworkMonitor,
): SocketFactory {
    const sockets: Socket[] = [];
    network.subscribe((isOnline) => {
        if (!isOnline) {
            sockets.splice(0).forEach((socket) => socket.close());
        }
    });
    return (url, token) => {
        if (!network.isOnline()) {
            return createUnreachableSocket();
        }
        const socket = createSocket(url, token);
        sockets.push(socket);
        return socket;
    };
}
