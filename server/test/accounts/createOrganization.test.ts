import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../../dev/databases.ts';
import { startTestServer } from '../support/testServer.ts';
import { extractToken, NEW_PASSWORD } from './support.ts';

const server = await startTestServer();

function runCommand({
    databaseUrl = server.dependencies.databaseUrl,
    name = 'Alder Alumni',
    timezone = 'Europe/Dublin',
} = {}) {
    return promisify(execFile)(
        process.execPath,
        [
            '--import',
            'tsx',
            'src/cli/createOrganization.ts',
            '--name',
            name,
            '--timezone',
            timezone,
            '--admin-email',
            'pat@example.org',
        ],
        {
            cwd: new URL('../..', import.meta.url),
            env: {
                ...process.env,
                DATABASE_URL: databaseUrl,
                PUBLIC_URL: 'https://handrail.example.org',
            },
        },
    ).catch((error) => error);
}

function acceptPrintedInvite({ stdout }) {
    // The command reads the system time.
    server.clock.setTime(new Date().toISOString());
    return server.anonymous.post('/invites/accept', {
        token: extractToken(stdout),
        password: NEW_PASSWORD,
        displayName: 'Pat Quinn',
    });
}

describe('organization:create', { timeout: 60_000 }, () => {
    it("prints a link that signs in the new organization's administrator", async () => {
        const { body } = await acceptPrintedInvite(await runCommand());
        expect((await server.as(body).get('/me')).body).toMatchObject({
            user: { role: 'admin' },
            organization: { name: 'Alder Alumni', timezone: 'Europe/Dublin' },
        });
    });

    it('replaces the link when it is repeated before anyone has joined', async () => {
        const firstResult = await runCommand({ name: 'Birch House' });
        await runCommand({ name: 'Birch House' });
        expect((await acceptPrintedInvite(firstResult)).body.code).toBe('invite_revoked');
    });

    it('migrates an empty database', async () => {
        const { databaseUrl, drop } = await createEmptyDatabase();
        onTestFinished(drop);
        expect((await runCommand({ databaseUrl })).stdout).toContain(
            'https://handrail.example.org/invite#',
        );
    });

    it('reports a missing database in one line', async () => {
        const { databaseUrl, drop } = await createEmptyDatabase();
        await drop();
        expect(await runCommand({ databaseUrl })).toMatchObject({
            code: 1,
            stderr: expect.stringMatching(/^The database in DATABASE_URL does not exist.*\n$/),
        });
    });

    it('refuses a zone that Node knows and PostgreSQL does not list', async () => {
        expect((await runCommand({ timezone: 'SystemV/EST5' })).stderr).toMatch(
            /^timezone: Expected a time zone that PostgreSQL lists/,
        );
    });

    it('names an invalid option', async () => {
        expect((await runCommand({ timezone: 'Dublin' })).stderr).toMatch(
            /^--timezone: Expected an IANA/,
        );
    });
});
