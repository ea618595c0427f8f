import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { startTestServer } from '../support/testServer.ts';
import { openSocket } from '../support/TestSocket.ts';
import { createMessage, drainFrames } from './support.ts';

const server = await startTestServer();
const SESSION_ENDED_CLOSE_CODE = 4401;

/** Opens a socket on which no event of the test's setup is still to come. */
async function connectUser(user) {
    const client = await openSocket(server.baseUrl, user);
    await drainFrames(server, client, user.orgId);
    return client;
}

/** Returns the frames that user's socket gets for change. */
async function recordFrames(user, change) {
    const client = await connectUser(user);
    await change();
    return drainFrames(server, client, user.orgId);
}

function saveCheckIn(member, craving = 2) {
    return server.as(member).put('/me/check-ins/daily/2027-01-11', {
        mood: 4,
        craving,
        sleepHours: 7,
        updatedAt: server.clock.now().toISOString(),
    });
}

function saveJournalEntry(member) {
    const time = server.clock.now().toISOString();
    return server.as(member).put(`/me/journal-entries/${randomUUID()}`, {
        body: 'Private',
        createdAt: time,
        updatedAt: time,
    });
}

function saveGratitudeItem(member) {
    const time = server.clock.now().toISOString();
    return server.as(member).put(`/me/gratitude-items/${randomUUID()}`, {
        text: 'Private',
        createdAt: time,
        updatedAt: time,
    });
}

describe('message delivery', () => {
    it.each(['member', 'coach', 'houseManager', 'admin'])('reaches %s', async (name) => {
        const program = await server.createProgram();
        const frames = await recordFrames(program[name], () =>
            createMessage(server, program.member, program.member),
        );
        expect(frames).toMatchObject([{ type: 'message.new' }]);
    });

    it.each(['otherMember', 'otherCoach', 'otherHouseManager'])(
        'does not reach %s',
        async (name) => {
            const program = await server.createProgram();
            expect(
                await recordFrames(program[name], () =>
                    createMessage(server, program.member, program.member),
                ),
            ).toEqual([]);
        },
    );

    it('does not reach another organization', async () => {
        const { member } = await server.createProgram();
        const { admin } = await server.createProgram();
        expect(await recordFrames(admin, () => createMessage(server, member, member))).toEqual([]);
    });

    it('includes a read receipt', async () => {
        const { member, coach } = await server.createProgram();
        await createMessage(server, member, member);
        const frames = await recordFrames(member, () =>
            server.as(coach).put(`/members/${member.id}/messages/read`, { sequence: 1 }),
        );
        expect(frames).toContainEqual({
            type: 'message.read',
            memberId: member.id,
            readerId: coach.id,
            sequence: 1,
        });
    });
});

describe('an open socket after a change of scope', () => {
    it('gets only member.removed once its member has another coach', async () => {
        const { member, coach, otherCoach } = await server.createProgram();
        const frames = await recordFrames(coach, async () => {
            await server.updateUser(member, { coachId: otherCoach.id });
            await createMessage(server, member, member);
            await saveCheckIn(member, 9);
        });
        expect(frames).toEqual([{ type: 'member.removed', memberIds: [member.id] }]);
    });

    it("gets a newly assigned member's messages", async () => {
        const { member, otherCoach } = await server.createProgram();
        const frames = await recordFrames(otherCoach, async () => {
            await server.updateUser(member, { coachId: otherCoach.id });
            await createMessage(server, member, member);
        });
        expect(frames.map(({ type }) => type)).toContain('message.new');
    });

    it('loses the residents of the house that its manager left', async () => {
        const { member, houseManager, otherHouseId } = await server.createProgram();
        const frames = await recordFrames(houseManager, async () => {
            await server.updateUser(houseManager, { houseId: otherHouseId });
            await createMessage(server, member, member);
        });
        expect(frames).toEqual([
            { type: 'member.removed', memberIds: [member.id] },
            { type: 'sync.required' },
        ]);
    });

    it('is checked against the policies even when no event announced the change', async () => {
        const { member, coach } = await server.createProgram();
        const frames = await recordFrames(coach, async () => {
            await server.ownerDb.transaction().execute(async (db) => {
                await sql`ALTER TABLE users DISABLE TRIGGER publish_update`.execute(db);
                await db
                    .updateTable('users')
                    .set({ coachId: null })
                    .where('id', '=', member.id)
                    .execute();
                await sql`ALTER TABLE users ENABLE TRIGGER publish_update`.execute(db);
            });
            await createMessage(server, member, member);
        });
        expect(frames).toEqual([]);
    });

    it('answers scope.check with the members that are out of scope', async () => {
        const { member, otherMember, coach } = await server.createProgram();
        const client = await connectUser(coach);
        client.sendFrame({ type: 'scope.check', memberIds: [member.id, otherMember.id] });
        expect(
            (await client.waitForFrame(({ type }) => type === 'member.removed')).memberIds,
        ).toEqual([otherMember.id]);
    });
});

describe('an open socket after its session ends', () => {
    it.each([
        ['sign-out', (user) => server.as(user).post('/auth/logout')],
        ['deactivation', (user) => server.updateUser(user, { status: 'deactivated' })],
        [
            'erasure',
            (user) => server.ownerDb.deleteFrom('users').where('id', '=', user.id).execute(),
        ],
    ])('is closed at %s, with no further frame', async (_name, endSession) => {
        const { member, coach } = await server.createProgram();
        const client = await connectUser(coach);
        await endSession(coach);
        await createMessage(server, member, member);
        expect(await client.waitForClose()).toBe(SESSION_ENDED_CLOSE_CODE);
        expect(client.frames).toEqual([]);
    });

    it('is closed without waiting for another event', async () => {
        const { member } = await server.createProgram();
        const client = await connectUser(member);
        await server.as(member).post('/auth/logout');
        expect(await client.waitForClose()).toBe(SESSION_ENDED_CLOSE_CODE);
    });

    it('cannot send once the session has expired', async () => {
        const client = await connectUser((await server.createProgram()).member);
        server.clock.advanceTime(31 * 86_400_000);
        client.sendFrame({ type: 'message.send', clientId: randomUUID(), body: 'Hello' });
        expect(await client.waitForClose()).toBe(SESSION_ENDED_CLOSE_CODE);
    });

    it("leaves the user's other device connected", async () => {
        const { member, coach } = await server.createProgram();
        const token = await createSession(server.ownerDb, coach.id, server.clock.now());
        const frames = await recordFrames({ ...coach, token }, async () => {
            await server.as(coach).post('/auth/logout');
            await createMessage(server, member, member);
        });
        expect(frames).toMatchObject([{ type: 'message.new' }]);
    });
});

describe('resource.changed', () => {
    const listResources = (frames) => frames.map(({ resource }) => resource).sort();

    it('tells the coach of a check-in', async () => {
        const { member, coach } = await server.createProgram();
        expect(await recordFrames(coach, () => saveCheckIn(member))).toEqual([
            { type: 'resource.changed', resource: 'checkIns', memberId: member.id },
        ]);
    });

    it('tells the coach of an alert and its notification', async () => {
        const { member, coach } = await server.createProgram();
        const frames = await recordFrames(coach, () => saveCheckIn(member, 9));
        expect(listResources(frames)).toEqual(expect.arrayContaining(['alerts', 'notifications']));
    });

    it('never tells a member of an alert', async () => {
        const { member } = await server.createProgram();
        expect(listResources(await recordFrames(member, () => saveCheckIn(member, 9)))).toEqual([
            'checkIns',
        ]);
    });

    it.each(['coach', 'houseManager', 'admin'])(
        'never tells %s of a journal entry or gratitude item',
        async (name) => {
            const program = await server.createProgram();
            const frames = await recordFrames(program[name], async () => {
                await saveJournalEntry(program.member);
                await saveGratitudeItem(program.member);
            });
            expect(frames).toEqual([]);
        },
    );

    it("tells the owner's devices of a journal entry and a gratitude item", async () => {
        const { member } = await server.createProgram();
        const frames = await recordFrames(member, async () => {
            await saveJournalEntry(member);
            await saveGratitudeItem(member);
        });
        expect(listResources(frames)).toEqual(['gratitude', 'journal']);
    });

    it("tells a member of a change of the program's settings", async () => {
        const { member, admin } = await server.createProgram();
        const frames = await recordFrames(member, () =>
            server.as(admin).patch('/organization', { placeCheckinEnabled: true }),
        );
        expect(listResources(frames)).toEqual(['me']);
    });

    it('announces a bulk change in a few frames', async () => {
        const { admin, orgId } = await server.createProgram();
        const frames = await recordFrames(admin, () =>
            sql`INSERT INTO users (org_id, role, status, email, display_name, created_at)
                SELECT ${orgId}, 'member', 'invited', index || '@example.org', 'Member', now()
                FROM generate_series(1, 600) AS index`.execute(server.ownerDb),
        );
        expect(frames.length).toBeLessThan(10);
    });
});

describe("a change of the organization's row", () => {
    it('announces a new setting to members', async () => {
        const { orgId, admin, member } = await server.createProgram();
        const client = await openSocket(server.baseUrl, member);
        await server.as(admin).patch('/organization', { crisisPhone: '116 123' });
        expect(await drainFrames(server, client, orgId)).toEqual([
            { type: 'resource.changed', resource: 'me', memberId: null },
        ]);
    });

    it("does not announce the missed-check-in job's progress", async () => {
        const { orgId, member } = await server.createProgram();
        const client = await openSocket(server.baseUrl, member);
        await server.runScheduledJob('record_missed_check_ins');
        expect(await drainFrames(server, client, orgId)).toEqual([]);
    });
});
