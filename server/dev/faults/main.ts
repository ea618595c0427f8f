// The server side of the app's fault tests (test/faults). Everything listens on loopback. It prints
// its addresses as one JSON line, and drops its database when its standard input closes.
import express from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { systemClock } from '../../src/adapters/clock.ts';
import { closeConnections, openConnections } from '../../src/db/connections.ts';
import { createLogger } from '../../src/logger.ts';
import { runEntryPoint } from '../../src/startup.ts';
import { createTemporaryDatabase } from '../databases.ts';
import { createUser, createProgram } from '../factories.ts';
import { startRelayServer, startSmtpServer } from './deliveryServers.ts';
import { listenOnLoopback } from './listenOnLoopback.ts';
import { ServerSupervisor } from './ServerSupervisor.ts';

const CONTROL_APPLICATION_NAME = 'fault_control';

await runEntryPoint(async () => {
    const stopRequest = Promise.race([
        once(process.stdin.resume(), 'end'),
        once(process, 'SIGINT'),
        once(process, 'SIGTERM'),
    ]);
    const servers = { smtp: await startSmtpServer(), relay: await startRelayServer() };
    const database = await createTemporaryDatabase();
    const controlDatabaseUrl = new URL(database.databaseUrl);
    controlDatabaseUrl.searchParams.set('application_name', CONTROL_APPLICATION_NAME);
    const connections = openConnections(controlDatabaseUrl.toString(), createLogger('silent'));
    const factoryDependencies = { ...connections, clock: systemClock };
    const supervisor = new ServerSupervisor({
        DATABASE_URL: database.databaseUrl,
        DATABASE_POOL_SIZE: '6',
        PUBLIC_URL: 'https://handrail.example.org',
        SMTP_URL: servers.smtp.url,
        MAIL_FROM: 'mail@handrail.example.org',
        PUSH_RELAY_URL: servers.relay.url,
        PUSH_RELAY_TOKEN: '',
        LOG_LEVEL: 'silent',
    });

    const commands: Record<string, (parameters: express.Request['body']) => Promise<unknown>> = {
        'create-program': (values) => createProgram(factoryDependencies, values),
        'create-user': (values) => createUser(factoryDependencies, values),
        query: async ({ text, values }) => (await connections.ownerPool.query(text, values)).rows,
        'kill-server': () => supervisor.kill(),
        'start-server': () => supervisor.start(),
        async 'cut-database-connections'() {
            const { rowCount } = await connections.ownerPool.query(
                `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                WHERE datname = current_database() AND usename = current_user AND application_name <> $1`,
                [CONTROL_APPLICATION_NAME],
            );
            return rowCount;
        },
        async 'set-mode'({ serverName, mode }) {
            servers[serverName as keyof typeof servers].mode = mode;
        },
        'get-status': async () => ({ ...servers, crashCount: supervisor.crashCount }),
    };
    const controlApp = express().use(express.json());
    for (const [name, runCommand] of Object.entries(commands)) {
        controlApp.post(`/${name}`, async (request, response) => {
            response.json(await runCommand(request.body));
        });
    }

    try {
        await supervisor.start();
        const controlServer = createServer({ keepAliveTimeout: 0 }, controlApp);
        console.log(
            JSON.stringify({
                apiUrl: `http://${await listenOnLoopback(supervisor.proxy)}`,
                controlUrl: `http://${await listenOnLoopback(controlServer)}`,
            }),
        );
        await stopRequest;
    } finally {
        await supervisor.kill();
        await closeConnections(connections);
        await database.drop();
    }
    process.exit(0);
});
