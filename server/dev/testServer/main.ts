// The server of the app's acceptance and browser tests. It listens on loopback only, prints its
// addresses as one JSON line, and drops its database when its standard input closes.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { pino } from 'pino';
import { openConnections } from '../../src/db/connections.ts';
import { startServer } from '../../src/server.ts';
import { runEntryPoint } from '../../src/startup.ts';
import { createDevApp } from '../createDevApp.ts';
import { createTemporaryDatabase } from '../databases.ts';
import { FakeMailer } from '../FakeMailer.ts';
import { FakePushGateway } from '../FakePushGateway.ts';
import { createControlApp, type TestDependencies } from './controlApp.ts';
import { RunningClock } from './RunningClock.ts';

const HOST = '127.0.0.1';
const REQUEST_POOL_SIZE = 4;

await runEntryPoint(async () => {
    const stopRequest = Promise.race([
        once(process.stdin.resume(), 'end'),
        once(process, 'SIGINT'),
        once(process, 'SIGTERM'),
    ]);
    const database = await createTemporaryDatabase();
    const logger = pino({ level: 'error' }, process.stderr);
    try {
        const dependencies: TestDependencies = {
            ...openConnections(database.databaseUrl, logger, REQUEST_POOL_SIZE),
            logger,
            clock: new RunningClock(),
            mailer: new FakeMailer(),
            pushGateway: new FakePushGateway(),
            publicUrl: 'https://handrail.example.org',
        };
        const server = await startServer(dependencies, {
            port: 0,
            host: HOST,
            requestListener: createDevApp(dependencies),
        });
        const controlServer = createControlApp(dependencies).listen(0, HOST);
        // A busy test can be idle for longer than the default, and then reuse a closed connection.
        controlServer.keepAliveTimeout = 0;
        await once(controlServer, 'listening');

        const controlPort = (controlServer.address() as AddressInfo).port;
        console.log(
            JSON.stringify({
                apiUrl: `http://${HOST}:${server.port}`,
                controlUrl: `http://${HOST}:${controlPort}`,
                databaseUrl: database.databaseUrl,
            }),
        );
        await stopRequest;
        await server.stop();
    } finally {
        logger.level = 'silent';
        await database.drop();
    }
    process.exit(0);
});
