import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import type { Database } from '../db/database.ts';
import type { PushGateway } from './pushGateway.ts';

export function createPushGateway(config: Config, _ownerDb: Database, logger: Logger): PushGateway {
    if (config.PUSH_RELAY_URL === undefined) {
        logger.warn('PUSH_RELAY_URL is not set: closed apps get no push notifications');
    }
    return { register: async () => undefined, send: async () => undefined };
}
