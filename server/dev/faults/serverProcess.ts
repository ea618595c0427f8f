// src/main.ts without the https requirement. It prints its port, and exits when its
// standard input closes.
import { pino } from 'pino';
import { configSchema, parseConfig } from '../../src/config.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { createProductionDependencies } from '../../src/productionDependencies.ts';
import { startServer } from '../../src/server.ts';

process.stdin.resume().once('end', () => process.exit(0));

const config = parseConfig(configSchema, process.env);
const logger = pino({ level: config.LOG_LEVEL }, process.stderr);
const dependencies = { ...createProductionDependencies(config, logger), trustedProxies: undefined };
await startWorker(dependencies);
const { port } = await startServer(dependencies, { port: 0, host: '127.0.0.1' });
console.log(port);
