import { beforeEach, describe, expect, it } from 'vitest';
import type { TestProgram } from '../../dev/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let program: TestProgram;

beforeEach(async () => {
    program = await server.createProgram();
});

async function patchUser(user, changes) {
    return (await server.as(program.admin).patch(`/users/${user.id}`, changes)).body;
}

async function getPerson(user) {
    return (await server.as(program.admin).get(`/users/${user.id}`)).body;
}

async function inviteMember() {
    const invitee = { email: 'kim@example.org', role: 'member' };
    return { id: (await server.as(program.admin).post('/invites', invitee)).body.userId };
}

describe('assignment', () => {
    it("takes a member out of the former coach's scope at the next request", async () => {
        await patchUser(program.member, { coachId: program.otherCoach.id });
        const path = `/members/${program.member.id}/check-ins`;
        expect((await server.as(program.coach).get(path)).status).toBe(404);
    });

    it('assigns a house', async () => {
        const person = await patchUser(program.member, { houseId: program.otherHouseId });
        expect(person.houseName).toBe('Oak House');
    });

    it('accepts an administrator as a coach', async () => {
        const person = await patchUser(program.member, { coachId: program.admin.id });
        expect(person.coachName).toBe('Ruth Adler');
    });

    it('refuses a house manager as a coach', async () => {
        const problem = await patchUser(program.member, { coachId: program.houseManager.id });
        expect(problem.errors).toMatchObject([{ field: 'coachId' }]);
    });

    it("refuses another organization's house", async () => {
        const { houseId } = await server.createProgram();
        expect((await patchUser(program.member, { houseId })).errors).toMatchObject([
            { field: 'houseId' },
        ]);
    });

    it('refuses a change of email', async () => {
        expect((await patchUser(program.member, { email: 'ruth@example.org' })).status).toBe(400);
    });
});

describe('role', () => {
    it('refuses a change from member to staff', async () => {
        expect((await patchUser(program.member, { role: 'coach' })).code).toBe(
            'role_change_refused',
        );
    });

    it('refuses a change from staff to member', async () => {
        expect((await patchUser(program.houseManager, { role: 'member' })).code).toBe(
            'role_change_refused',
        );
    });

    it('clears the house of a former house manager', async () => {
        expect(await patchUser(program.houseManager, { role: 'coach' })).toMatchObject({
            role: 'coach',
            houseId: null,
        });
    });

    it('keeps the members of a coach who becomes an administrator', async () => {
        expect((await patchUser(program.coach, { role: 'admin' })).coachedMemberCount).toBe(1);
    });
});

describe.each([{ status: 'deactivated' }, { role: 'house_manager' }])(
    'hand-over on %j',
    (changes) => {
        it('changes nothing without a successor', async () => {
            expect((await patchUser(program.coach, changes)).code).toBe('handover_required');
            expect(await getPerson(program.coach)).toMatchObject({
                role: 'coach',
                status: 'active',
                coachedMemberCount: 1,
            });
        });

        it('moves the members to the successor', async () => {
            await patchUser(program.coach, { ...changes, successorCoachId: program.otherCoach.id });
            expect((await getPerson(program.member)).coachName).toBe('Luis Ortega');
        });

        it('leaves the members without a coach for a null successor', async () => {
            await patchUser(program.coach, { ...changes, successorCoachId: null });
            expect((await getPerson(program.member)).coachId).toBeNull();
        });

        it('refuses the coach as their own successor', async () => {
            const problem = await patchUser(program.coach, {
                ...changes,
                successorCoachId: program.coach.id,
            });
            expect(problem.errors).toMatchObject([{ field: 'successorCoachId' }]);
        });
    },
);

describe('status', () => {
    it("answers 401 to a deactivated user's next request", async () => {
        await patchUser(program.member, { status: 'deactivated' });
        expect((await server.as(program.member).get('/me')).body).toMatchObject({
            status: 401,
            code: 'account_deactivated',
        });
    });

    it('does not revive old sessions at reactivation', async () => {
        await patchUser(program.member, { status: 'deactivated' });
        expect((await patchUser(program.member, { status: 'active' })).status).toBe('active');
        expect((await server.as(program.member).get('/me')).status).toBe(401);
    });

    it('sets activatedAt at reactivation', async () => {
        await patchUser(program.member, { status: 'deactivated' });
        server.clock.setTime('2027-01-20T15:00:00.000Z');
        await patchUser(program.member, { status: 'active' });
        const user = await server.ownerDb
            .selectFrom('users')
            .select('activatedAt')
            .where('id', '=', program.member.id)
            .executeTakeFirst();
        expect(user?.activatedAt).toBe('2027-01-20T15:00:00.000Z');
    });

    it('refuses to make an invited user active', async () => {
        expect((await patchUser(await inviteMember(), { status: 'active' })).code).toBe(
            'invite_not_accepted',
        );
    });

    it('returns a user who never accepted to invited, with the old link revoked', async () => {
        const user = await inviteMember();
        await patchUser(user, { status: 'deactivated' });
        expect(await patchUser(user, { status: 'active' })).toMatchObject({
            status: 'invited',
            invite: { status: 'revoked' },
        });
    });
});

describe('DELETE /users/{userId}/sessions', () => {
    it('signs the user out', async () => {
        await server.as(program.admin).delete(`/users/${program.member.id}/sessions`);
        expect((await server.as(program.member).get('/me')).status).toBe(401);
    });

    it("leaves another organization's user signed in", async () => {
        const { member } = await server.createProgram();
        expect((await server.as(program.admin).delete(`/users/${member.id}/sessions`)).status).toBe(
            404,
        );
        expect((await server.as(member).get('/me')).status).toBe(200);
    });
});
