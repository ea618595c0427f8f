import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/utils/durations.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('GET /me', () => {
    it('returns the caller with the names of their house and coach', async () => {
        const { member } = await server.createProgram();
        const { body } = await server.as(member).get('/me');
        expect(body.user).toMatchObject({
            id: member.id,
            houseName: 'Maple Street House',
            coachName: 'Maya Okafor',
        });
    });

    it("lists the zone's offset transitions", async () => {
        const { member } = await server.createProgram();
        const { body } = await server.as(member).get('/me');
        expect(body.organization.utcOffsets).toContainEqual({
            startsAt: '2027-03-14T07:00:00.000Z',
            offsetMinutes: -240,
        });
    });
});

describe('session authentication', () => {
    it('refuses a request without a token', async () => {
        expect((await server.anonymous.get('/me')).body).toMatchObject({
            status: 401,
            code: 'unauthenticated',
        });
    });

    it('refuses an unknown token', async () => {
        expect((await server.as({ token: "unknown'token" }).get('/me')).status).toBe(401);
    });

    it('expires a session after 30 days unused', async () => {
        const { member } = await server.createProgram();
        server.clock.advanceTime(30 * DAY_MS);
        expect((await server.as(member).get('/me')).status).toBe(401);
    });

    it('extends a session on use', async () => {
        const { member } = await server.createProgram();
        server.clock.advanceTime(29 * DAY_MS);
        await server.as(member).get('/me');
        server.clock.advanceTime(29 * DAY_MS);
        expect((await server.as(member).get('/me')).status).toBe(200);
    });

    it("refuses a deactivated user's next request", async () => {
        const { member } = await server.createProgram();
        await server.updateUser(member, { status: 'deactivated' });
        expect((await server.as(member).get('/me')).body).toMatchObject({
            status: 401,
            code: 'account_deactivated',
        });
    });
});
