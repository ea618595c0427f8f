import { describe, expect, it } from 'vitest';
import type { TestProgram, TestUser } from '../../dev/factories.ts';
import type { NotificationKind } from '../../src/db/generatedTypes.ts';
import type { Notification } from '../../src/modules/notifications/schemas.ts';
import { DAY_MS } from '../../src/utils/durations.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { notifyUser } from './support.ts';

const server = await startTestServer();

function notifyMember({ member, coach }: TestProgram, kind: NotificationKind): Promise<void> {
    return notifyUser(server, { sender: coach, recipient: member, member, kind });
}

async function listNotifications(user: TestUser): Promise<Notification[]> {
    return (await server.as(user).get('/me/notifications')).body.items;
}

async function getUnreadCount(user: TestUser): Promise<number> {
    return (await server.as(user).get('/me/notifications/unread-count')).body.unreadCount;
}

describe('GET /me/notifications', () => {
    it('names the staff member who caused a notification', async () => {
        const program = await server.createProgram();
        await notifyMember(program, 'comment');
        expect(await listNotifications(program.member)).toMatchObject([
            { kind: 'comment', actorName: 'Maya Okafor', readAt: null },
        ]);
    });

    it('pages newest first', async () => {
        const program = await server.createProgram();
        await notifyMember(program, 'comment');
        server.clock.advanceTime(1_000);
        await notifyMember(program, 'goal_assigned');

        const client = server.as(program.member);
        const firstPage = (await client.get('/me/notifications?limit=1')).body;
        const secondPage = (
            await client.get(`/me/notifications?limit=1&cursor=${firstPage.nextCursor}`)
        ).body;
        expect([firstPage, secondPage]).toMatchObject([
            { items: [{ kind: 'goal_assigned' }] },
            { items: [{ kind: 'comment' }], nextCursor: null },
        ]);
    });

    it('has one unread entry for a conversation, at the time of its last message', async () => {
        const program = await server.createProgram();
        await notifyMember(program, 'message');
        server.clock.advanceTime(1_000);
        await notifyMember(program, 'message');
        expect(await listNotifications(program.member)).toMatchObject([
            { createdAt: server.clock.now().toISOString() },
        ]);
    });

    it('hides a notification about a member who left the scope of its recipient', async () => {
        const { member, coach, otherCoach } = await server.createProgram();
        await notifyUser(server, {
            sender: member,
            recipient: coach,
            member,
            kind: 'support_alert',
        });
        await server.updateUser(member, { coachId: otherCoach.id });
        expect([await listNotifications(coach), await getUnreadCount(coach)]).toEqual([[], 0]);
    });

    it('keeps a notification whose actor was erased', async () => {
        const program = await server.createProgram();
        await notifyMember(program, 'comment');
        await server.ownerDb.deleteFrom('users').where('id', '=', program.coach.id).execute();
        expect(await listNotifications(program.member)).toMatchObject([{ actorName: null }]);
    });
});

describe('marking as read', () => {
    it('lowers the unread count by one', async () => {
        const program = await server.createProgram();
        await notifyMember(program, 'comment');
        await notifyMember(program, 'comment');
        const [notification] = await listNotifications(program.member);
        const { body } = await server
            .as(program.member)
            .post(`/me/notifications/${notification?.id}/read`);
        expect([body.readAt, await getUnreadCount(program.member)]).toEqual([START_TIME, 1]);
    });

    it("answers 404 for another user's notification", async () => {
        const program = await server.createProgram();
        await notifyMember(program, 'comment');
        const [notification] = await listNotifications(program.member);
        expect(
            (await server.as(program.admin).post(`/me/notifications/${notification?.id}/read`))
                .status,
        ).toBe(404);
    });

    it("marks all of the caller's notifications and no others", async () => {
        const program = await server.createProgram();
        const { member, coach } = program;
        await notifyMember(program, 'comment');
        await notifyUser(server, { sender: member, recipient: coach, member, kind: 'message' });
        await server.as(coach).post('/me/notifications/read');
        expect([await getUnreadCount(coach), await getUnreadCount(member)]).toEqual([0, 1]);
    });
});

describe('delete_old_notifications', () => {
    it('deletes notifications older than 90 days', async () => {
        const program = await server.createProgram();
        await notifyMember(program, 'comment');
        server.clock.advanceTime(2 * DAY_MS);
        await notifyMember(program, 'goal_assigned');
        server.clock.advanceTime(89 * DAY_MS);
        await server.runScheduledJob('delete_old_notifications');
        server.clock.setTime(START_TIME);
        expect(await listNotifications(program.member)).toMatchObject([{ kind: 'goal_assigned' }]);
    });
});

describe('/me/notification-prefs', () => {
    it('has the same defaults with and without a stored row', async () => {
        const client = server.as((await server.createProgram()).member);
        const { body: defaults } = await client.get('/me/notification-prefs');
        expect(defaults).toMatchObject({ comments: true, reminderTime: '20:00' });
        expect((await client.patch('/me/notification-prefs', {})).body).toEqual(defaults);
    });

    it('changes only the fields that are sent', async () => {
        const client = server.as((await server.createProgram()).member);
        await client.patch('/me/notification-prefs', { goals: false });
        await client.patch('/me/notification-prefs', { reminderTime: '07:30' });
        expect((await client.get('/me/notification-prefs')).body).toMatchObject({
            comments: true,
            goals: false,
            reminderTime: '07:30',
        });
    });

    it.each(['24:00', '8:00', '20:60', ''])(
        'refuses the reminderTime "%s"',
        async (reminderTime) => {
            const { member } = await server.createProgram();
            expect(
                (await server.as(member).patch('/me/notification-prefs', { reminderTime })).status,
            ).toBe(400);
        },
    );
});

describe('PUT /me/device-token', () => {
    const registerToken = (user: TestUser, token: string) =>
        server.as(user).put('/me/device-token', { token, platform: 'ios' });

    async function listTokens(user: TestUser): Promise<string[]> {
        const rows = await server.ownerDb
            .selectFrom('deviceTokens')
            .select('token')
            .where('userId', '=', user.id)
            .execute();
        return rows.map(({ token }) => token);
    }

    it('registers the token with the gateway', async () => {
        await registerToken((await server.createProgram()).member, 'a1');
        expect(server.pushGateway.registrations).toContainEqual({ token: 'a1', platform: 'ios' });
    });

    it('moves a token to the session that registers it last', async () => {
        const { member } = await server.createProgram();
        const { coach } = await server.createProgram();
        await registerToken(member, 'b1');
        await registerToken(coach, 'b1');
        expect([await listTokens(member), await listTokens(coach)]).toEqual([[], ['b1']]);
    });

    it('keeps one token for a session under concurrent requests', async () => {
        const { member } = await server.createProgram();
        const responses = await Promise.all(
            ['c1', 'c2', 'c3', 'c1'].map((token) => registerToken(member, token)),
        );
        expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
        expect(await listTokens(member)).toHaveLength(1);
    });

    it('loses the token at sign-out', async () => {
        const { member } = await server.createProgram();
        await registerToken(member, 'd1');
        await server.as(member).post('/auth/logout');
        expect(await listTokens(member)).toEqual([]);
    });

    it.each(['', 'two words', 'a/b'])('refuses the token "%s"', async (token) => {
        expect((await registerToken((await server.createProgram()).member, token)).status).toBe(
            400,
        );
    });
});
