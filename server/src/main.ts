import { once } from 'node:events';
import { configSchema, readConfig } from './config.ts';
import { closeConnections } from './db/connections.ts';
import { assertMigrated, assertRestrictedRoleGranted } from './db/migrations.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createProductionDependencies } from './productionDependencies.ts';
import { startServer } from './server.ts';
import { runEntryPoint } from './startup.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
    const config = readConfig(configSchema);
    await assertMigrated(config.DATABASE_URL);
    await assertRestrictedRoleGranted(config.DATABASE_URL);

    const logger = createLogger(config.LOG_LEVEL);
    const dependencies = createProductionDependencies(config, logger);
    const stopWorker = await startWorker(dependencies);
    const server = await startServer(dependencies, { port: config.PORT, host: config.HOST });
    const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    logger.info({ port: server.port }, 'Server started');

    await shutdownSignal;
    logger.info('Draining requests, sockets and jobs');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([server.stop(), stopWorker()]);
    await closeConnections(dependencies);
    logger.info('Server stopped');
});
