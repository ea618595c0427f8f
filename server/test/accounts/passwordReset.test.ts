import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/factories.ts';
import { RATE_LIMITS } from '../../src/modules/auth/rateLimits.ts';
import { DAY_MS, HOUR_MS } from '../../src/utils/durations.ts';
import { startTestServer } from '../support/testServer.ts';
import {
    completeReset,
    countStatus,
    extractToken,
    logIn,
    NEW_PASSWORD,
    repeatConcurrently,
    requestResetToken,
} from './support.ts';

const server = await startTestServer();
let member;
beforeEach(async () => {
    ({ member } = await server.createProgram());
});

function requestReset(email) {
    return server.anonymous.post('/auth/password-reset', { email });
}

describe('POST /auth/password-reset', () => {
    it('answers the same with and without an account', async () => {
        const responses = [
            await requestReset(member.email),
            await requestReset('unknown@example.org'),
        ];
        expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    });

    it('sends one link for each account of the email', async () => {
        const { orgId } = await server.createProgram({ name: 'Alder Alumni' });
        await server.createUser({ orgId, role: 'coach', email: member.email });
        await requestResetToken(server, member);
        const responses = await Promise.all(
            server.mailer.sentMails.map(({ text }) =>
                server.anonymous.post('/auth/password-reset/lookup', { token: extractToken(text) }),
            ),
        );
        expect(responses.map(({ body }) => body.organizationName).sort()).toEqual([
            'Alder Alumni',
            'Riverside Recovery',
        ]);
    });

    it('sends nothing to a deactivated user', async () => {
        await server.updateUser(member, { status: 'deactivated' });
        await requestReset(member.email);
        await server.runQueuedJobs();
        expect(server.mailer.sentMails).toEqual([]);
    });

    it('limits the requests for one email', async () => {
        const { points } = RATE_LIMITS.resetByEmail;
        expect(
            countStatus(
                await repeatConcurrently(points + 2, () => requestReset(member.email)),
                204,
            ),
        ).toBe(points);
    });
});

describe('POST /auth/password-reset/complete', () => {
    it('replaces the password', async () => {
        await completeReset(server, await requestResetToken(server, member));
        expect((await logIn(server, member)).status).toBe(401);
        expect((await logIn(server, member, NEW_PASSWORD)).status).toBe(200);
    });

    it('replaces every session with a new one', async () => {
        const { body } = await completeReset(server, await requestResetToken(server, member));
        expect((await server.as(member).get('/me')).status).toBe(401);
        expect((await server.as(body).get('/me')).status).toBe(200);
    });

    it('accepts one of several concurrent uses of a link', async () => {
        const token = await requestResetToken(server, member);
        const responses = await repeatConcurrently(4, () => completeReset(server, token));
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
    });

    it("revokes the user's other links", async () => {
        const earlierToken = await requestResetToken(server, member);
        await completeReset(server, await requestResetToken(server, member));
        expect((await completeReset(server, earlierToken)).status).toBe(410);
    });

    it('refuses a link after an hour', async () => {
        const token = await requestResetToken(server, member);
        server.clock.advanceTime(HOUR_MS);
        expect((await completeReset(server, token)).body.code).toBe('reset_link_invalid');
    });

    it('lifts the login throttle', async () => {
        await repeatConcurrently(RATE_LIMITS.loginByEmail.points, () =>
            logIn(server, member, 'wrong'),
        );
        await completeReset(server, await requestResetToken(server, member));
        expect((await logIn(server, member, NEW_PASSWORD)).status).toBe(200);
    });
});

describe('delete_expired_auth_records', () => {
    async function countRows(table) {
        await server.runScheduledJob('delete_expired_auth_records');
        return (
            await server.ownerDb
                .selectFrom(table)
                .select('userId')
                .where('userId', '=', member.id)
                .execute()
        ).length;
    }

    it.each([
        ['passwordResetTokens', HOUR_MS],
        ['sessions', 30 * DAY_MS],
    ])('deletes %s only once expired', async (table, lifetimeMs) => {
        await requestResetToken(server, member);
        server.clock.advanceTime(lifetimeMs - 1);
        expect(await countRows(table)).toBe(1);
        server.clock.advanceTime(1);
        expect(await countRows(table)).toBe(0);
    });

    it('deletes expired rate limits', async () => {
        await server.ownerDb
            .insertInto('rateLimits')
            .values({ key: 'expired', expire: 1 })
            .execute();
        await server.runScheduledJob('delete_expired_auth_records');
        expect(
            await server.ownerDb
                .selectFrom('rateLimits')
                .select('key')
                .where('key', '=', 'expired')
                .execute(),
        ).toEqual([]);
    });

    it('keeps the expired session of a user who awaits erasure', async () => {
        await server.as(member).post('/me/deletion-request', { password: TEST_PASSWORD });
        server.clock.advanceTime(30 * DAY_MS);
        expect(await countRows('sessions')).toBe(1);
    });

    it("keeps an erased account's session", async () => {
        await server.ownerDb.deleteFrom('users').where('id', '=', member.id).execute();
        server.clock.advanceTime(365 * DAY_MS);
        await server.runScheduledJob('delete_expired_auth_records');
        expect((await server.as(member).get('/me')).body.code).toBe('account_erased');
    });
});
