import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { Dependencies } from '../dependencies.ts';
import { convertToProblem } from '../http/errorHandler.ts';
import { createTransportGuard } from '../http/transportSecurity.ts';
import { Connection } from './Connection.ts';
import { Dispatcher } from './Dispatcher.ts';
import { EventListener } from './EventListener.ts';
import { FrameReceiver, type ReceiverContext } from './FrameReceiver.ts';
import { authenticateUpgrade, refuseUpgrade, SUBPROTOCOL } from './handshake.ts';
import { createRateLimit } from './rateLimit.ts';

// A larger frame is refused with close code 1009, before it is read into memory.
const MAX_FRAME_BYTES = 256 * 1024;
const GOING_AWAY_CLOSE_CODE = 1001;
const CLOSE_TIMEOUT_MS = 2_000;

/** Serves /socket on httpServer. The returned function closes every socket. */
export async function startSocketServer(
    httpServer: Server,
    dependencies: Dependencies,
): Promise<() => Promise<void>> {
    const assertEncrypted = createTransportGuard(dependencies.trustedProxies);
    const dispatcher = new Dispatcher(dependencies);
    const listener = new EventListener(dependencies, dispatcher);
    const context: ReceiverContext = {
        dependencies,
        listener,
        consumeRateLimit: createRateLimit(),
    };
    const receivers = new Set<FrameReceiver>();
    const socketServer = new WebSocketServer({
        noServer: true,
        maxPayload: MAX_FRAME_BYTES,
        // The default would echo whichever subprotocol comes first, which could be the token.
        handleProtocols: (protocols) => protocols.has(SUBPROTOCOL) && SUBPROTOCOL,
    });

    function acceptConnection(connection: Connection): void {
        const receiver = new FrameReceiver(
            connection,
            context,
            dispatcher.addConnection(connection),
        );
        receivers.add(receiver);
        // ws closes the socket after a protocol error; without a listener it would end the process.
        connection.socket.on('error', (error) =>
            dependencies.logger.debug({ err: error }, 'Socket failed'),
        );
        connection.socket.once('close', () => {
            void receiver.completion.then(() => receivers.delete(receiver));
        });
    }

    async function handleUpgrade(
        request: IncomingMessage,
        stream: Duplex,
        head: Buffer,
    ): Promise<void> {
        stream.on('error', () => stream.destroy());
        try {
            assertEncrypted(request);
            const { caller, tokenHash } = await authenticateUpgrade(request, dependencies);
            await context.consumeRateLimit(caller.userId);
            socketServer.handleUpgrade(request, stream, head, (socket) =>
                acceptConnection(new Connection(socket, tokenHash, caller)),
            );
        } catch (error) {
            const problem = convertToProblem(error);
            if (problem.status >= 500) {
                dependencies.logger.error({ err: error }, 'Socket upgrade failed');
            }
            refuseUpgrade(stream, problem);
        }
    }

    await listener.start();
    httpServer.on('upgrade', (request, stream, head) => void handleUpgrade(request, stream, head));

    return async () => {
        const closed = new Promise((resolve) => socketServer.close(resolve));
        socketServer.clients.forEach((socket) => socket.close(GOING_AWAY_CLOSE_CODE));
        const timer = setTimeout(
            () => socketServer.clients.forEach((socket) => socket.terminate()),
            CLOSE_TIMEOUT_MS,
        );
        await closed;
        clearTimeout(timer);
        await Promise.all([...receivers].map(({ completion }) => completion));
        await Promise.all([listener.stop(), dispatcher.stop()]);
    };
}
