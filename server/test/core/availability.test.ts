import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createEmptyDatabase } from '../../dev/databases.ts';
import { withClient } from '../../src/db/connections.ts';
import { assertMigrated, migrateDatabase } from '../../src/db/migrations.ts';
import { startServer } from '../../src/server.ts';
import { createApiClient } from '../support/apiClient.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { ownerPool, requestPool, databaseUrl } = server.dependencies;

/** Runs callback while a lock makes every query on houses wait, which GET /me reads. */
function withBlockedRequests(callback) {
    return withClient(databaseUrl, async (client) => {
        await client.query('BEGIN; LOCK TABLE houses');
        return callback();
    });
}

describe('overload', () => {
    it('answers 503 with Retry-After when no connection becomes free', async () => {
        const { member } = await server.createProgram();
        const clients = await Promise.all(
            Array.from({ length: requestPool.options.max }, () => requestPool.connect()),
        );
        const response = await server.as(member).get('/me');
        clients.forEach((client) => client.release());
        expect([response.status, response.headers['retry-after']]).toEqual([503, '1']);
    });

    it('answers 503 when a statement times out', async () => {
        const { member } = await server.createProgram();
        expect((await withBlockedRequests(() => server.as(member).get('/me'))).body.code).toBe(
            'unavailable',
        );
    });
});

describe('a lost database connection', () => {
    it('fails the request in progress with 503, and serves the next', async () => {
        const { member } = await server.createProgram();
        const response = await withBlockedRequests(async () => {
            const request = server.as(member).get('/me');
            await server.waitForBlockedConnection();
            await ownerPool.query(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
            );
            return request;
        });
        expect([response.status, (await server.as(member).get('/me')).status]).toEqual([503, 200]);
    });
});

describe('shutdown', () => {
    it('finishes the request in progress', async () => {
        const { member } = await server.createProgram();
        const instance = await startServer(server.dependencies, { port: 0, host: '127.0.0.1' });
        const { request, stopped } = await withBlockedRequests(async () => {
            const request = createApiClient(`http://127.0.0.1:${instance.port}`, member.token).get(
                '/me',
            );
            await server.waitForBlockedConnection();
            const stopped = instance.stop();
            await sleep(200);
            return { request, stopped };
        });
        await stopped;
        expect((await request).status).toBe(200);
    });
});

describe('migrations', () => {
    it('keep the server from starting until they are applied', async ({ onTestFinished }) => {
        const database = await createEmptyDatabase();
        onTestFinished(database.drop);
        await expect(assertMigrated(database.databaseUrl)).rejects.toThrow('npm run migrate');
    });

    it('apply nothing a second time', async () => {
        expect(await migrateDatabase(databaseUrl)).toEqual([]);
    });
});
