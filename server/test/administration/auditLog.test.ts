import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Creates a program in which a coach read a member's check-ins, and was then replaced. */
async function createProgramWithHistory() {
    const program = await server.createProgram();
    const { admin, coach, otherCoach, member } = program;
    await server.as(coach).get(`/members/${member.id}/check-ins`);
    server.clock.advanceTime(1_000);
    await server.as(admin).patch(`/users/${member.id}`, { coachId: otherCoach.id });
    return program;
}

describe('GET /audit-log', () => {
    it('merges changes and staff reads, newest first', async () => {
        const { admin } = await createProgramWithHistory();
        expect((await server.as(admin).get('/audit-log')).body.items).toMatchObject([
            {
                action: 'coach_changed',
                actorName: 'Ruth Adler',
                targetName: 'Jordan Reyes',
                relatedName: 'Luis Ortega',
            },
            {
                action: 'member_data_read',
                actorName: 'Maya Okafor',
                targetName: 'Jordan Reyes',
                details: { resource: 'check_ins' },
            },
        ]);
    });

    it.each([
        ['change', 'coach_changed'],
        ['access', 'member_data_read'],
    ])('filters by kind %s', async (kind, action) => {
        const { admin } = await createProgramWithHistory();
        expect((await server.as(admin).get(`/audit-log?kind=${kind}`)).body.items).toMatchObject([
            { action },
        ]);
    });

    it('pages across both kinds', async () => {
        const { admin } = await createProgramWithHistory();
        const { nextCursor } = (await server.as(admin).get('/audit-log?limit=1')).body;
        expect((await server.as(admin).get(`/audit-log?cursor=${nextCursor}`)).body).toMatchObject({
            items: [{ action: 'member_data_read' }],
            nextCursor: null,
        });
    });

    it('logs only the settings whose value changed', async () => {
        const { admin } = await server.createProgram();
        await server
            .as(admin)
            .patch('/organization', { name: 'Riverside Recovery', placeCheckinEnabled: true });
        expect((await server.as(admin).get('/audit-log')).body.items).toMatchObject([
            { details: { setting: 'placeCheckinEnabled', value: true } },
        ]);
    });

    it('logs a name that holds a lone surrogate', async () => {
        const { admin } = await server.createProgram();
        await server.as(admin).patch('/organization', { name: 'Harbor \ud800' });
        expect((await server.as(admin).get('/audit-log')).body.items).toMatchObject([
            { details: { value: 'Harbor \ufffd' } },
        ]);
    });

    it('drops the name of an erased user', async () => {
        const { admin, otherCoach } = await createProgramWithHistory();
        await server.ownerDb.deleteFrom('users').where('id', '=', otherCoach.id).execute();
        expect((await server.as(admin).get('/audit-log')).text).not.toContain('Luis');
    });

    it('shows nothing of another organization', async () => {
        await createProgramWithHistory();
        const { admin } = await server.createProgram();
        expect((await server.as(admin).get('/audit-log')).body.items).toEqual([]);
    });
});
