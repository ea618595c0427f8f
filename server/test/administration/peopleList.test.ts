import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/utils/durations.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listNames(admin, query) {
    const { body } = await server.as(admin).get(`/users?${query}`);
    return body.items.map(({ displayName }) => displayName);
}

describe('GET /users', () => {
    it('searches names without regard to case or accents', async () => {
        const { admin, orgId } = await server.createProgram();
        await server.createUser({ orgId, role: 'member', displayName: 'José Álvarez' });
        expect(await listNames(admin, 'search=JOSE alv')).toEqual(['José Álvarez']);
    });

    it('searches emails', async () => {
        const { admin, coach } = await server.createProgram();
        expect(await listNames(admin, `search=${coach.email}`)).toEqual(['Maya Okafor']);
    });

    it('treats a LIKE wildcard as text', async () => {
        const { admin } = await server.createProgram();
        expect(await listNames(admin, 'search=%25')).toEqual([]);
    });

    it('combines the role and status filters', async () => {
        const { admin } = await server.createProgram();
        await server.as(admin).post('/invites', { email: 'kim@example.org', role: 'coach' });
        await server.as(admin).post('/invites', { email: 'lee@example.org', role: 'member' });
        expect(await listNames(admin, 'role=coach&status=invited')).toEqual(['kim']);
    });

    it('filters members without a coach', async () => {
        const { admin, orgId } = await server.createProgram();
        await server.createUser({ orgId, role: 'member', displayName: 'Noah Kim' });
        await server.createUser({ orgId, role: 'member', status: 'deactivated' });
        expect(await listNames(admin, 'coach=none')).toEqual(['Noah Kim']);
    });

    it('pages through equal names without a gap or a repeat', async () => {
        const { admin, orgId } = await server.createProgram();
        for (const displayName of ['Émile', 'emile', 'Emile']) {
            await server.createUser({ orgId, role: 'member', displayName });
        }
        const firstPage = (await server.as(admin).get('/users?limit=2')).body;
        const otherNames = await listNames(admin, `cursor=${firstPage.nextCursor}`);
        const firstNames = firstPage.items.map(({ displayName }) => displayName);
        expect([...firstNames, ...otherNames]).toEqual(await listNames(admin, ''));
    });
});

describe('GET /users/{userId}', () => {
    async function createInvite() {
        const { admin } = await server.createProgram();
        const client = server.as(admin);
        const { body } = await client.post('/invites', {
            email: 'kim@example.org',
            role: 'member',
        });
        return { client, invite: body };
    }

    it('returns the latest invite', async () => {
        const { client, invite } = await createInvite();
        const { id, expiresAt } = (await client.post(`/invites/${invite.id}/resend`)).body;
        const { body } = await client.get(`/users/${invite.userId}`);
        expect(body.invite).toEqual({ id, expiresAt, status: 'pending' });
    });

    it('reports an invite as expired after 7 days', async () => {
        const { client, invite } = await createInvite();
        server.clock.advanceTime(7 * DAY_MS);
        expect((await client.get(`/users/${invite.userId}`)).body.invite.status).toBe('expired');
    });

    it("answers 404 for another organization's user", async () => {
        const { admin } = await server.createProgram();
        const { member } = await server.createProgram();
        expect((await server.as(admin).get(`/users/${member.id}`)).status).toBe(404);
    });
});
