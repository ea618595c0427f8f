import type { Logger } from 'pino';
import type { Clock } from './adapters/clock.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { PushGateway } from './adapters/pushGateway.ts';
import type { Connections } from './db/connections.ts';

export interface Dependencies extends Connections {
    clock: Clock;
    mailer: Mailer;
    pushGateway: PushGateway;
    logger: Logger;
    /** The server's address in links, without a trailing slash. */
    publicUrl: string;
    /** The proxies whose X-Forwarded-* headers count. When set, plain-text traffic is refused. */
    trustedProxies?: string;
}
