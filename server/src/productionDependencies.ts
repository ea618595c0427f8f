import type { Logger } from 'pino';
import { systemClock } from './adapters/clock.ts';
import { createPushGateway } from './adapters/relayPushGateway.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import type { Config } from './config.ts';
import { openConnections } from './db/connections.ts';
import type { Dependencies } from './dependencies.ts';

export function createProductionDependencies(config: Config, logger: Logger): Dependencies {
    const connections = openConnections(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
    return {
        ...connections,
        logger,
        clock: systemClock,
        mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
        pushGateway: createPushGateway(config, connections.ownerDb, logger),
        publicUrl: config.PUBLIC_URL,
        trustedProxies: config.TRUSTED_PROXIES,
    };
}
