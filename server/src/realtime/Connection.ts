import type { WebSocket } from 'ws';
import type { UserRole } from '../db/generatedTypes.ts';
import type { Caller } from '../db/sessionTransaction.ts';
import type { ServerFrame } from './frames.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** One authenticated socket. */
export class Connection {
    readonly userId: string;
    readonly orgId: string;
    role: UserRole;
    /** The members whose events are routed here. Delivery checks the policies again. */
    readonly memberIds = new Set<string>();
    private isPongPending = false;

    constructor(
        readonly socket: WebSocket,
        readonly tokenHash: string,
        { userId, orgId, role }: Caller,
    ) {
        this.userId = userId;
        this.orgId = orgId;
        this.role = role;
        const heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
        socket.on('pong', () => {
            this.isPongPending = false;
        });
        socket.once('close', () => clearInterval(heartbeatTimer));
    }

    get isOpen(): boolean {
        return this.socket.readyState === this.socket.OPEN;
    }

    /** Disconnects a client that has MAX_BUFFERED_BYTES unread; it resynchronizes on reconnect. */
    sendFrame(frame: ServerFrame): void {
        if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
            this.socket.terminate();
        } else if (this.isOpen) {
            this.socket.send(JSON.stringify(frame));
        }
    }

    closeForEndedSession(): void {
        this.socket.close(SESSION_ENDED_CLOSE_CODE, 'The session has ended.');
    }

    /** React Native answers a ping but hides it from JavaScript, so the client gets a frame too. */
    private sendHeartbeat(): void {
        if (this.isPongPending) {
            this.socket.terminate();
            return;
        }
        this.isPongPending = true;
        this.socket.ping();
        this.sendFrame({ type: 'heartbeat' });
    }
}
