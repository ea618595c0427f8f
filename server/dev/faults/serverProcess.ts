// src/main.ts on loopback and without the https requirement. It prints its port, and exits when its
// standard input closes.
import { pino } from 'pino';
import { systemClock } from '../../src/adapters/clock.ts';
import { createPushGateway } from '../../src/adapters/relayPushGateway.ts';
import { createSmtpMailer } from '../../src/adapters/smtpMailer.ts';
import { configSchema, parseConfig } from '../../src/config.ts';
import { openConnections } from '../../src/db/connections.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { startServer } from '../../src/server.ts';

process.stdin.resume().once('end', () => process.exit(0));

const config = parseConfig(configSchema, process.env);
const logger = pino({ level: config.LOG_LEVEL }, process.stderr);
const connections = openConnections(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
const dependencies: Dependencies = {
    ...connections,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushGateway: createPushGateway(config, connections.ownerDb, logger),
    publicUrl: config.PUBLIC_URL,
};
await startWorker(dependencies);
const { port } = await startServer(dependencies, { port: 0, host: '127.0.0.1' });
console.log(port);
