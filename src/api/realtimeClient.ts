import { createEmitter } from '@/utils/emitter';
import { ApiError, NetworkError } from './errors';
import { createReconnectingSocket, type ReconnectingSocketOptions } from './reconnectingSocket';
import type { Schemas } from './types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

export type ServerFrame = Schemas['ServerFrame'];
export type Message = Schemas['Message'];
export type OutgoingMessage = Pick<Message, 'memberId' | 'clientId' | 'body'>;

interface PendingSend {
    message: OutgoingMessage;
    resolve: (message: Message) => void;
    reject: (error: Error) => void;
}

interface RealtimeClientOptions extends Omit<
    ReconnectingSocketOptions,
    'onFrame' | 'onDisconnect'
> {
    userId: string;
}

/** The session's one socket connection. */
export interface RealtimeClient {
    /** A `listener` that joins an open connection has missed frames, and gets `sync.required`. */
    subscribe: (listener: (frame: ServerFrame) => void) => () => void;
    /** Resolves with the stored message. A refusal is an `ApiError`, and no answer a `NetworkError`. */
    sendMessage: (message: OutgoingMessage) => Promise<Message>;
    /** The server answers with `member.removed` for any of `memberIds` that is out of scope. */
    checkScope: (memberIds: string[]) => void;
    close: () => void;
}

export function createRealtimeClient({
    userId,
    ...options
}: RealtimeClientOptions): RealtimeClient {
    const frames = createEmitter<ServerFrame>();
    const pendingSends = new Map<string | null, PendingSend>();

    function transmitMessage({ message }: PendingSend): void {
        socket.sendFrame({ type: 'message.send', ...message });
    }

    function handleFrame(frame: ServerFrame): void {
        if (frame.type === 'sync.required') {
            pendingSends.forEach(transmitMessage);
        } else if (frame.type === 'message.new' && frame.message.senderId === userId) {
            pendingSends.get(frame.message.clientId)?.resolve(frame.message);
        } else if (frame.type === 'message.rejected') {
            pendingSends.get(frame.clientId)?.reject(new ApiError(frame.status, frame.code));
        }
        frames.emit(frame);
    }

    const socket = createReconnectingSocket({
        ...options,
        onFrame: handleFrame,
        onDisconnect: () => pendingSends.forEach(({ reject }) => reject(new NetworkError())),
    });

    async function sendMessage(message: OutgoingMessage): Promise<Message> {
        if (!options.services.network.isOnline()) {
            throw new NetworkError();
        }
        // Reconnecting rejects every pending send, and the outbox then repeats them.
        const cancelTimeout = options.services.clock.schedule(
            socket.reconnect,
            ACKNOWLEDGEMENT_TIMEOUT_MS,
        );
        try {
            return await new Promise<Message>((resolve, reject) => {
                const pendingSend = { message, resolve, reject };
                pendingSends.set(message.clientId, pendingSend);
                socket.connect();
                transmitMessage(pendingSend);
            });
        } finally {
            cancelTimeout();
            pendingSends.delete(message.clientId);
        }
    }

    return {
        sendMessage,
        subscribe(listener) {
            if (socket.isReady()) {
                listener({ type: 'sync.required' });
            }
            return frames.subscribe(listener);
        },
        checkScope: (memberIds) => socket.sendFrame({ type: 'scope.check', memberIds }),
        close: socket.close,
    };
}
