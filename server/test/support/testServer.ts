import { afterAll, beforeEach, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { createProgram, createUser } from '../../dev/factories.ts';
import { FakeClock } from '../../dev/FakeClock.ts';
import { FakeMailer } from '../../dev/FakeMailer.ts';
import { FakePushGateway } from '../../dev/FakePushGateway.ts';
import { runQueuedJobs, runScheduledJob } from '../../dev/runJobs.ts';
import { closeConnections, openConnections } from '../../src/db/connections.ts';
import { runAsSession } from '../../src/db/sessionTransaction.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/server.ts';
import { hashToken } from '../../src/utils/tokens.ts';
import { createApiClient } from './apiClient.ts';

/** Monday, January 11, at 10:00 in America/New_York. */
export const START_TIME = '2027-01-11T15:00:00.000Z';

const BLOCKED_CONNECTION_TIMEOUT_MS = 10_000;

async function hasBlockedConnection({ ownerPool }) {
    const { rowCount } = await ownerPool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount > 0;
}

/**
 * Starts the real server on a new database for one test file. Each test begins at START_TIME with
 * an empty job queue, and creates its own program.
 */
export async function startTestServer(dependencyOverrides = {}) {
    const database = await createTemporaryDatabase();
    const logLines = [];
    const logger = createLogger('info', { write: (line) => logLines.push(line) });
    const clock = new FakeClock(START_TIME);
    const mailer = new FakeMailer();
    const pushGateway = new FakePushGateway();
    const dependencies = {
        ...openConnections(database.databaseUrl, logger),
        clock,
        mailer,
        pushGateway,
        logger,
        publicUrl: 'https://handrail.example.org',
        ...dependencyOverrides,
    };
    const server = await startServer(dependencies, { port: 0, host: '127.0.0.1' });
    const baseUrl = `http://127.0.0.1:${server.port}`;

    beforeEach(async ({ onTestFailed }) => {
        clock.setTime(START_TIME);
        mailer.isFailing = pushGateway.isFailing = false;
        mailer.sentMails.length = pushGateway.sentPushes.length = logLines.length = 0;
        await dependencies.ownerPool.query(
            'SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs',
        );
        onTestFailed(() =>
            console.error(logLines.filter((line) => line.includes('"err"')).join('')),
        );
    });
    afterAll(async () => {
        await server.stop();
        await closeConnections(dependencies);
        await database.drop();
    });

    return {
        baseUrl,
        dependencies,
        ownerDb: dependencies.ownerDb,
        clock,
        mailer,
        pushGateway,
        logLines,
        anonymous: createApiClient(baseUrl),
        as: (user) => createApiClient(baseUrl, user.token),
        /** Runs callback({ db, caller, now }) under the policies of user. */
        runAs: (user, callback) =>
            runAsSession(dependencies.requestPool, hashToken(user.token), clock.now(), callback),
        createProgram: (values) => createProgram(dependencies, values),
        createUser: (values) => createUser(dependencies, values),
        updateUser: (user, values) =>
            dependencies.ownerDb
                .updateTable('users')
                .set(values)
                .where('id', '=', user.id)
                .execute(),
        /** Resolves once a connection to this database is waiting for a lock. */
        waitForBlockedConnection: () =>
            vi.waitUntil(() => hasBlockedConnection(dependencies), BLOCKED_CONNECTION_TIMEOUT_MS),
        runQueuedJobs: () => runQueuedJobs(dependencies),
        runScheduledJob: (jobName) => runScheduledJob(dependencies, jobName),
    };
}
