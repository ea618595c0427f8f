import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/factories.ts';
import { RATE_LIMITS } from '../../src/modules/auth/rateLimits.ts';
import { startTestServer } from '../support/testServer.ts';
import {
    completeReset,
    logIn,
    NEW_PASSWORD,
    repeatConcurrently,
    requestResetToken,
} from './support.ts';

const server = await startTestServer();
let member;
let coach;
beforeEach(async () => {
    ({ member, coach } = await server.createProgram());
});

function changeEmail(email, password = TEST_PASSWORD) {
    return server.as(member).put('/me/email', { email, password });
}

function changePassword(currentPassword = TEST_PASSWORD) {
    return server.as(member).put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
}

describe('PATCH /me', () => {
    it('changes the name and nothing else', async () => {
        const { body } = await server
            .as(member)
            .patch('/me', { displayName: ' Jo Reyes ', role: 'admin' });
        expect(body).toMatchObject({ displayName: 'Jo Reyes', role: 'member' });
    });
});

describe('PUT /me/email', () => {
    it('changes the email for login', async () => {
        await changeEmail('Changed@example.org');
        expect((await logIn(server, { email: 'changed@example.org' })).body.user.id).toBe(
            member.id,
        );
    });

    it('answers 403 to a wrong password', async () => {
        expect((await changeEmail('other@example.org', 'wrong')).body).toMatchObject({
            status: 403,
            code: 'wrong_password',
        });
    });

    it('refuses an email in use in the organization', async () => {
        expect((await changeEmail(coach.email)).body.code).toBe('email_taken');
    });

    it('revokes a reset link that went to the earlier email', async () => {
        const token = await requestResetToken(server, member);
        await changeEmail('other@example.org');
        expect((await completeReset(server, token)).status).toBe(410);
    });
});

describe('PUT /me/password', () => {
    it('replaces the password', async () => {
        await changePassword();
        expect((await logIn(server, member, NEW_PASSWORD)).status).toBe(200);
    });

    it('revokes the other sessions only', async () => {
        const { body: otherSession } = await logIn(server, member);
        await changePassword();
        expect((await server.as(otherSession).get('/me')).status).toBe(401);
        expect((await server.as(member).get('/me')).status).toBe(200);
    });

    it('throttles wrong passwords although their transactions roll back', async () => {
        await repeatConcurrently(RATE_LIMITS.confirmationByUser.points, () =>
            changePassword('wrong'),
        );
        expect((await changePassword()).status).toBe(429);
    });
});

describe('POST /me/password/confirm', () => {
    it.each([
        [TEST_PASSWORD, 204],
        ['wrong', 403],
    ])('answers "%s" with %i', async (password, expectedStatus) => {
        expect((await server.as(member).post('/me/password/confirm', { password })).status).toBe(
            expectedStatus,
        );
    });
});

describe('POST /auth/logout-others', () => {
    it("revokes only the caller's other sessions", async () => {
        const { body: otherSession } = await logIn(server, member);
        await server.as(member).post('/auth/logout-others');
        const responses = await Promise.all(
            [otherSession, member, coach].map((user) => server.as(user).get('/me')),
        );
        expect(responses.map(({ status }) => status)).toEqual([401, 200, 200]);
    });
});
