import type { Socket } from '@/services/types/network';
import type { Services } from '@/services/types/services';
import { getBackoffDelayMs } from '@/utils/backoff';
import type { Schemas } from './types';

const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat every 25 seconds. A phone can report a close an hour late. */
const IDLE_TIMEOUT_MS = 60_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

export interface ReconnectingSocketOptions {
    services: Pick<Services, 'apiBaseUrl' | 'createSocket' | 'clock' | 'network' | 'appState'>;
    token: string;
    /** Makes an HTTP request, whose 401 says why the session ended. A socket cannot tell. */
    verifySession: () => void;
    onFrame: (frame: Schemas['ServerFrame']) => void;
    onDisconnect: () => void;
}

export interface ReconnectingSocket {
    /** True from the first `sync.required` of a connection until it is lost. */
    isReady: () => boolean;
    sendFrame: (frame: Schemas['ClientFrame']) => void;
    /** Connects without waiting out the backoff, unless a connection exists. */
    connect: () => void;
    reconnect: () => void;
    close: () => void;
}

function parseFrame(data: unknown): Schemas['ServerFrame'] | null {
    try {
        return JSON.parse(String(data)) as Schemas['ServerFrame'] | null;
    } catch {
        return null;
    }
}

export function createReconnectingSocket(options: ReconnectingSocketOptions): ReconnectingSocket {
    const { apiBaseUrl, createSocket, clock, network, appState } = options.services;
    let socket: Socket | undefined;
    let cancelTimer: (() => void) | undefined;
    let failureCount = 0;
    let isReady = false;
    let isClosed = false;
    let wasInBackground = appState.getState() === 'background';

    /** One timer serves each state: the connect timeout, the idle timeout or the backoff. */
    function restartTimer(callback: () => void, delayMs: number): void {
        cancelTimer?.();
        cancelTimer = clock.schedule(callback, delayMs);
    }

    function disconnect(): void {
        cancelTimer?.();
        isReady = false;
        if (socket) {
            socket.onmessage = null;
            socket.onclose = null;
            socket.close();
            socket = undefined;
            options.onDisconnect();
        }
    }

    function handleFailure(closeCode?: number): void {
        disconnect();
        failureCount += 1;
        // A refused handshake looks like any other failure to connect.
        if (closeCode === SESSION_ENDED_CLOSE_CODE || failureCount > 1) {
            options.verifySession();
        }
        restartTimer(connect, getBackoffDelayMs(failureCount));
    }

    function receiveFrame({ data }: { data: unknown }): void {
        const frame = parseFrame(data);
        restartTimer(handleFailure, IDLE_TIMEOUT_MS);
        if (frame?.type === 'sync.required') {
            isReady = true;
            failureCount = 0;
        }
        if (frame) {
            options.onFrame(frame);
        }
    }

    function connect(): void {
        if (socket || isClosed || !network.isOnline()) {
            return;
        }
        socket = createSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/socket`, options.token);
        socket.onmessage = receiveFrame;
        socket.onclose = ({ code }) => handleFailure(code);
        restartTimer(handleFailure, CONNECT_TIMEOUT_MS);
    }

    function reconnect(): void {
        disconnect();
        connect();
    }

    // After a network change or a suspension, the socket can be dead and still look open.
    const unsubscribeNetwork = network.subscribe(reconnect);
    const unsubscribeAppState = appState.subscribe((state) => {
        if (state === 'active' && wasInBackground) {
            reconnect();
        }
        if (state !== 'inactive') {
            wasInBackground = state === 'background';
        }
    });
    connect();

    return {
        isReady: () => isReady,
        sendFrame(frame) {
            if (isReady) {
                socket?.send(JSON.stringify(frame));
            }
        },
        connect,
        reconnect,
        close() {
            isClosed = true;
            unsubscribeNetwork();
            unsubscribeAppState();
            disconnect();
        },
    };
}
