import { runAsSession } from '../db/sessionTransaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { convertToProblem } from '../http/errorHandler.ts';
import { parseInput, ProblemError } from '../http/problem.ts';
import { sendMessage } from '../modules/messages/sendMessage.ts';
import type { Connection } from './Connection.ts';
import type { EventListener } from './EventListener.ts';
import { clientFrameSchema, type ClientFrame } from './frames.ts';
import type { RateLimit } from './rateLimit.ts';

const MAX_ECHOED_CLIENT_ID_LENGTH = 64;

export interface ReceiverContext {
    dependencies: Dependencies;
    listener: EventListener;
    consumeRateLimit: RateLimit;
}

/** Returns undefined unless the frame is JSON text. */
function parseJson(data: Buffer, isBinary: boolean): unknown {
    try {
        return isBinary ? undefined : JSON.parse(data.toString());
    } catch {
        return undefined;
    }
}

function getClientId(input: unknown): string | null {
    const { clientId } = (input ?? {}) as { clientId?: unknown };
    return typeof clientId === 'string' ? clientId.slice(0, MAX_ECHOED_CLIENT_ID_LENGTH) : null;
}

/** Handles the frames of one connection one at a time, which keeps the sender's order. */
export class FrameReceiver {
    /** Resolves when every frame received so far is handled. */
    completion: Promise<void>;
    private pendingFrameCount = 0;

    constructor(
        private readonly connection: Connection,
        private readonly context: ReceiverContext,
        connectionReady: Promise<void>,
    ) {
        this.completion = connectionReady;
        connection.socket.on('message', (data: Buffer, isBinary) => this.addFrame(data, isBinary));
    }

    /** Stops reading while frames are pending, so a fast sender is held back by TCP. */
    private addFrame(data: Buffer, isBinary: boolean): void {
        const { socket } = this.connection;
        this.pendingFrameCount += 1;
        socket.pause();
        this.completion = this.completion.then(async () => {
            await this.receiveFrame(parseJson(data, isBinary));
            this.pendingFrameCount -= 1;
            if (this.pendingFrameCount === 0) {
                socket.resume();
            }
        });
    }

    private async receiveFrame(input: unknown): Promise<void> {
        // The client resends what was not acknowledged.
        if (!this.connection.isOpen) {
            return;
        }
        try {
            await this.context.consumeRateLimit(this.connection.userId);
            if (input === undefined) {
                throw new ProblemError(400, 'malformed_frame', 'The frame is not JSON text.');
            }
            await this.handleFrame(parseInput(clientFrameSchema, input, 'frame'));
        } catch (error) {
            this.rejectFrame(error, getClientId(input));
        }
    }

    private async handleFrame(frame: ClientFrame): Promise<void> {
        const { connection } = this;
        if (frame.type === 'scope.check') {
            const memberIds = frame.memberIds.filter(
                (id) => id !== connection.userId && !connection.memberIds.has(id),
            );
            if (memberIds.length > 0) {
                connection.sendFrame({ type: 'member.removed', memberIds });
            }
            return;
        }
        const { dependencies, listener } = this.context;
        const { message, isDuplicate } = await runAsSession(
            dependencies.requestPool,
            connection.tokenHash,
            dependencies.clock.now(),
            (session) => sendMessage(session, frame),
        );
        // Otherwise the message's event acknowledges it, once and in the conversation's order.
        if (isDuplicate || !listener.isListening) {
            connection.sendFrame({ type: 'message.new', message });
        }
    }

    private rejectFrame(error: unknown, clientId: string | null): void {
        const { status, code, message, extensions } = convertToProblem(error);
        if (status === 401) {
            this.connection.closeForEndedSession();
            return;
        }
        if (status >= 500) {
            this.context.dependencies.logger.error({ err: error }, 'Frame handling failed');
        }
        this.connection.sendFrame({
            type: 'message.rejected',
            clientId,
            status,
            code,
            detail: message,
            retryAfterSeconds: extensions.retryAfterSeconds,
        });
    }
}
