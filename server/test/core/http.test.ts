import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function postLogin(body) {
    return supertest(server.baseUrl).post('/auth/login').type('json').send(body);
}

describe('problem responses', () => {
    it('answers an unknown path with a 404 problem', async () => {
        const response = await server.anonymous.get('/unknown');
        expect([response.type, response.body.code]).toEqual([
            'application/problem+json',
            'not_found',
        ]);
    });

    it('refuses malformed JSON', async () => {
        expect((await postLogin('{"email":')).body).toMatchObject({
            status: 400,
            code: 'malformed_request',
        });
    });

    it('refuses a malformed path parameter', async () => {
        expect((await server.anonymous.get('/members/%E0%A4%A/check-ins')).status).toBe(400);
    });

    it('refuses a body over the limit', async () => {
        expect((await postLogin({ email: 'a'.repeat(300_000) })).body).toMatchObject({
            status: 413,
            code: 'body_too_large',
        });
    });

    it('names a missing body', async () => {
        expect((await server.anonymous.post('/auth/login')).body.errors[0].field).toBe('body');
    });
});

describe('response headers', () => {
    it('forbids caching', async () => {
        expect((await server.anonymous.get('/health')).headers['cache-control']).toBe('no-store');
    });

    it("dates a response by the server's clock", async () => {
        expect((await server.anonymous.get('/health')).headers.date).toBe(
            new Date(START_TIME).toUTCString(),
        );
    });
});

describe('logs', () => {
    it('hold no note, email, token or query string', async () => {
        const { member } = await server.createProgram();
        await server.as(member).put('/me/check-ins/daily/2027-01-11?search=confidential', {
            mood: 4,
            craving: 2,
            sleepHours: 7,
            note: 'confidential',
            updatedAt: START_TIME,
        });
        await postLogin({ email: member.email, password: 'confidential' });
        const log = server.logLines.join('');
        expect(log).toContain('saveCheckIn');
        expect(log).not.toMatch(new RegExp(`confidential|${member.email}|${member.token}`));
    });

    it("omit an error's message, which can quote data", () => {
        const lines = [];
        createLogger('info', { write: (line) => lines.push(line) }).error(
            { err: new RangeError('first\nconfidential') },
            'Failed',
        );
        expect(JSON.parse(lines[0]).err.type).toBe('RangeError');
        expect(lines[0]).not.toContain('confidential');
    });

    it("keep the code of an error's cause, without its message", () => {
        const lines = [];
        const cause = Object.assign(new Error('confidential'), { code: '40P01' });
        createLogger('info', { write: (line) => lines.push(line) }).error(
            { err: new Error('Wrapper', { cause }) },
            'Failed',
        );
        expect(JSON.parse(lines[0]).err.cause.code).toBe('40P01');
        expect(lines[0]).not.toContain('confidential');
    });
});

describe('a session transaction', () => {
    it('leaves no identity on the pooled connection', async () => {
        const { member } = await server.createProgram();
        await server.as(member).get('/me');
        const { rows } = await server.dependencies.requestPool.query(
            'SELECT get_caller_id() AS id, current_user = session_user AS is_owner',
        );
        expect(rows).toEqual([{ id: null, is_owner: true }]);
    });

    it('refuses a query after it has ended', async () => {
        const { member } = await server.createProgram();
        const { db } = await server.runAs(member, async (context) => context);
        await expect(db.selectFrom('users').selectAll().execute()).rejects.toThrow(
            'after its session transaction',
        );
    });

    it('fails when its callback swallowed a failed statement', async () => {
        const { member } = await server.createProgram();
        const transaction = server.runAs(member, ({ db }) =>
            db
                .selectFrom('rateLimits')
                .selectAll()
                .execute()
                .catch(() => undefined),
        );
        await expect(transaction).rejects.toThrow('aborted');
    });
});
