import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to the HOST:PORT that server was given. */
export async function listenOnLoopback(server: Server): Promise<string> {
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
