import { beforeEach, describe, expect, it } from 'vitest';
import { createInvites } from '../../src/modules/invites/createInvites.ts';
import { updatePerson } from '../../src/modules/people/updatePerson.ts';
import { DAY_MS } from '../../src/utils/durations.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { countStatus, extractToken, logIn, NEW_PASSWORD, repeatConcurrently } from './support.ts';

const server = await startTestServer();
let program;
beforeEach(async () => {
    program = await server.createProgram();
});

function postInvite(values = {}) {
    return server
        .as(program.admin)
        .post('/invites', { email: 'casey@example.org', role: 'member', ...values });
}

async function createInvite(values) {
    return (await postInvite(values)).body;
}

function acceptInvite({ link }, values = {}) {
    return server.anonymous.post('/invites/accept', {
        token: extractToken(link),
        password: NEW_PASSWORD,
        displayName: 'Casey Moore',
        ...values,
    });
}

function lookUpInvite({ link }) {
    return server.anonymous.post('/invites/lookup', { token: extractToken(link) });
}

describe('POST /invites', () => {
    it('returns a link that expires after 7 days', async () => {
        expect(await createInvite({ email: ' Casey@Example.org ' })).toMatchObject({
            email: 'casey@example.org',
            status: 'pending',
            expiresAt: '2027-01-18T15:00:00.000Z',
            link: expect.stringMatching(/^https:\/\/handrail\.example\.org\/invite#[\w-]{43}$/),
        });
    });

    it('emails a link that can be accepted', async () => {
        await createInvite();
        await server.runQueuedJobs();
        expect((await acceptInvite({ link: server.mailer.sentMails[0].text })).status).toBe(200);
    });

    it('names no person, program or recovery term in the mail', async () => {
        await createInvite({ displayName: 'Casey Moore' });
        await server.runQueuedJobs();
        const [{ subject, text }] = server.mailer.sentMails;
        expect(subject + text).not.toMatch(/casey|ruth|riverside|recovery|sober|coach/i);
    });

    it("refuses another organization's house", async () => {
        const { houseId } = await server.createProgram();
        expect((await postInvite({ houseId })).body.errors).toMatchObject([{ field: 'houseId' }]);
    });

    it('refuses a house manager as the coach', async () => {
        const { body } = await postInvite({ coachId: program.houseManager.id });
        expect(body.errors).toMatchObject([{ field: 'coachId' }]);
    });

    it('refuses a coach for a staff role', async () => {
        const { body } = await postInvite({ role: 'coach', coachId: program.coach.id });
        expect(body.errors).toMatchObject([{ field: 'coachId' }]);
    });

    it('refuses the email of an active user', async () => {
        expect((await postInvite({ email: program.member.email })).body.code).toBe('email_taken');
    });

    it('does not reveal an account in another organization', async () => {
        const { member } = await server.createProgram();
        expect((await postInvite({ email: member.email })).status).toBe(201);
    });

    it('reuses the user of an earlier invite', async () => {
        const { userId } = await createInvite({ displayName: 'Casey Moore' });
        expect(await createInvite({ role: 'coach' })).toMatchObject({
            userId,
            role: 'coach',
            displayName: 'Casey Moore',
        });
    });

    it('unassigns the members of a coach who is invited again as a member', async () => {
        const coach = await createInvite({ role: 'coach' });
        const member = await createInvite({ email: 'lee@example.org', coachId: coach.userId });
        await createInvite({ role: 'member' });
        expect((await acceptInvite(member)).body.user.coachId).toBeNull();
    });

    it('unassigns a member who was concurrently assigned to that coach', async () => {
        const { userId: coachId } = await createInvite({ role: 'coach' });
        let response;
        await server.runAs(program.admin, async (context) => {
            await updatePerson(context, program.member.id, { coachId });
            response = postInvite({ role: 'member' });
            await Promise.race([response, server.waitForBlockedConnection()]);
        });
        await response;
        expect((await server.as(program.member).get('/me')).body.user.coachId).toBeNull();
    });

    it('leaves one usable link after concurrent invites of one email', async () => {
        const invites = await repeatConcurrently(5, () => createInvite());
        expect(countStatus(await Promise.all(invites.map(lookUpInvite)), 200)).toBe(1);
    });
});

describe('createInvites', () => {
    it('returns 2,000 invites in the order of people', async () => {
        const emails = Array.from(
            { length: 2_000 },
            (_value, index) => `person${index}@example.org`,
        );
        const invites = await server.runAs(program.admin, (context) =>
            createInvites(
                { ...context, dependencies: server.dependencies },
                emails.map((email) => ({ email, role: 'member' })),
            ),
        );
        expect(invites.map(({ email }) => email)).toEqual(emails);
    });
});

describe('resending and revoking', () => {
    it('revokes the earlier link on a resend', async () => {
        const invite = await createInvite();
        await server.as(program.admin).post(`/invites/${invite.id}/resend`);
        expect((await acceptInvite(invite)).body.code).toBe('invite_revoked');
    });

    it('renews an expired invite on a resend', async () => {
        const { id } = await createInvite();
        server.clock.advanceTime(8 * DAY_MS);
        const { body } = await server.as(program.admin).post(`/invites/${id}/resend`);
        expect((await acceptInvite(body)).status).toBe(200);
    });

    it('refuses to resend an accepted invite', async () => {
        const invite = await createInvite();
        await acceptInvite(invite);
        expect((await server.as(program.admin).post(`/invites/${invite.id}/resend`)).status).toBe(
            409,
        );
    });

    it('sends no mail for a revoked invite', async () => {
        const { id } = await createInvite();
        await server.as(program.admin).post(`/invites/${id}/revoke`);
        await server.runQueuedJobs();
        expect(server.mailer.sentMails).toEqual([]);
    });

    it.each(['resend', 'revoke'])(
        "answers 404 to %s of another organization's invite",
        async (action) => {
            const { id } = await createInvite();
            const { admin } = await server.createProgram();
            expect((await server.as(admin).post(`/invites/${id}/${action}`)).status).toBe(404);
        },
    );

    it('records each action in the audit log', async () => {
        const { id, userId } = await createInvite();
        await server.as(program.admin).post(`/invites/${id}/resend`);
        await server.as(program.admin).post(`/invites/${id}/revoke`);
        const events = await server.ownerDb
            .selectFrom('auditEvents')
            .select('action')
            .where('targetUserId', '=', userId)
            .orderBy('action')
            .execute();
        expect(events.map(({ action }) => action)).toEqual([
            'invite_created',
            'invite_resent',
            'invite_revoked',
        ]);
    });
});

describe('POST /invites/lookup', () => {
    it('names the program and the email', async () => {
        expect((await lookUpInvite(await createInvite())).body).toEqual({
            organizationName: 'Riverside Recovery',
            email: 'casey@example.org',
            role: 'member',
            displayName: null,
        });
    });

    it('answers 404 for an unknown token', async () => {
        expect((await lookUpInvite({ link: '#unknown' })).body).toMatchObject({
            status: 404,
            code: 'invite_unknown',
        });
    });
});

describe('POST /invites/accept', () => {
    it('signs in an active member with their assignment', async () => {
        const { houseId, coach } = program;
        const { body } = await acceptInvite(await createInvite({ houseId, coachId: coach.id }));
        expect((await server.as(body).get('/me')).body.user).toMatchObject({
            status: 'active',
            displayName: 'Casey Moore',
            houseId,
            coachId: coach.id,
        });
    });

    it('stores the time of the agreement', async () => {
        const { body } = await acceptInvite(await createInvite());
        expect(
            await server.ownerDb
                .selectFrom('users')
                .select('agreedAt')
                .where('id', '=', body.user.id)
                .execute(),
        ).toEqual([{ agreedAt: START_TIME }]);
    });

    it('stores a corrected email', async () => {
        await acceptInvite(await createInvite(), { email: 'casey.moore@example.org' });
        expect(
            (await logIn(server, { email: 'casey.moore@example.org' }, NEW_PASSWORD)).status,
        ).toBe(200);
    });

    it('keeps the invite usable when the corrected email is taken', async () => {
        const invite = await createInvite();
        expect((await acceptInvite(invite, { email: program.member.email })).body.code).toBe(
            'email_taken',
        );
        expect((await acceptInvite(invite)).status).toBe(200);
    });

    it.each([14, 129])('refuses a password of %i characters', async (length) => {
        const { body } = await acceptInvite(await createInvite(), { password: 'a'.repeat(length) });
        expect(body.errors).toMatchObject([{ field: 'password' }]);
    });

    it('refuses an invite after 7 days', async () => {
        const invite = await createInvite();
        server.clock.advanceTime(7 * DAY_MS);
        expect((await acceptInvite(invite)).body.code).toBe('invite_expired');
    });

    it('refuses the invite of a deactivated user', async () => {
        const invite = await createInvite();
        await server.updateUser({ id: invite.userId }, { status: 'deactivated' });
        expect((await acceptInvite(invite)).body.code).toBe('invite_revoked');
    });

    it('accepts one of several concurrent requests', async () => {
        const invite = await createInvite();
        const responses = await repeatConcurrently(6, () => acceptInvite(invite));
        expect(responses.map(({ body }) => body.code).filter(Boolean)).toEqual(
            Array(5).fill('invite_used'),
        );
    });

    it('never replaces an existing password', async () => {
        await server.updateUser(program.member, { status: 'invited' });
        const invite = await createInvite({ email: program.member.email });
        expect((await acceptInvite(invite)).body.code).toBe('invite_used');
    });
});
