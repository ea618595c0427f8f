import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import type { Dependencies } from './dependencies.ts';
import { startSocketServer } from './realtime/socketServer.ts';
import { StartupError } from './startup.ts';

// Longer than a proxy's usual 60 seconds, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_POLL_MS = 50;

interface ListenOptions {
    port: number;
    host?: string;
    /** Defaults to createApp(dependencies). */
    requestListener?: RequestListener;
}

export interface RunningServer {
    port: number;
    /** Stops accepting connections, closes the sockets, and waits for the requests in progress. */
    stop(): Promise<void>;
}

/** Serves the HTTP API and the socket. */
export async function startServer(
    dependencies: Dependencies,
    { port, host, requestListener }: ListenOptions,
): Promise<RunningServer> {
    const httpServer = createServer(
        { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
        requestListener ?? createApp(dependencies),
    );
    const stopSocketServer = await startSocketServer(httpServer, dependencies);
    await once(httpServer.listen(port, host), 'listening').catch((error: Error) => {
        throw new StartupError(`Cannot listen on PORT ${port} (${error.message}).`);
    });

    async function stop(): Promise<void> {
        const closed = once(httpServer.close(), 'close');
        // close() ends only the connections that are idle at that moment.
        httpServer.prependListener('request', (_request, response) =>
            response.setHeader('Connection', 'close'),
        );
        const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
        await Promise.all([closed, stopSocketServer()]);
        clearInterval(timer);
    }
    return { port: (httpServer.address() as AddressInfo).port, stop };
}
