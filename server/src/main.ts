import { once } from 'node:events';
import { systemClock } from './adapters/clock.ts';
import { createPushGateway } from './adapters/relayPushGateway.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { configSchema, readConfig } from './config.ts';
import { closeConnections, openConnections } from './db/connections.ts';
import { assertMigrated } from './db/migrations.ts';
import type { Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';
import { runEntryPoint } from './startup.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
    const config = readConfig(configSchema);
    await assertMigrated(config.DATABASE_URL);

    const logger = createLogger(config.LOG_LEVEL);
    const connections = openConnections(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
    const dependencies: Dependencies = {
        ...connections,
        logger,
        clock: systemClock,
        mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
        pushGateway: createPushGateway(config, connections.ownerDb, logger),
        publicUrl: config.PUBLIC_URL,
        trustedProxies: config.TRUSTED_PROXIES,
    };
    const stopWorker = await startWorker(dependencies);
    const server = await startServer(dependencies, { port: config.PORT });
    const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    logger.info({ port: server.port }, 'Server started');

    await shutdownSignal;
    logger.info('Draining requests, sockets and jobs');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([server.stop(), stopWorker()]);
    await closeConnections(connections);
    logger.info('Server stopped');
});
