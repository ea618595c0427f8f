import type { WebSocket as NodeWebSocket } from 'ws';
import type { Socket } from '@/services/types/network';

/** setupTests.ts installs the `ws` class, which takes headers as React Native's class does. */
export function createNodeSocket(url: string, token: string): Socket {
    const SocketClass = WebSocket as unknown as typeof NodeWebSocket;
    const socket = new SocketClass(url, { headers: { Authorization: `Bearer ${token}` } });
    // Unlike a phone's socket, this one throws when an error has no listener.
    socket.on('error', () => undefined);
    return socket as unknown as Socket;
}
