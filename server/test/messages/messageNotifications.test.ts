import { describe, expect, it } from 'vitest';
import { notifyUnreadMessagesJob } from '../../src/modules/messages/jobs.ts';
import { startTestServer } from '../support/testServer.ts';
import { createMessage } from './support.ts';

const server = await startTestServer();

async function listPushedUserIds() {
    // The first run creates the notifications, whose push jobs the second one runs.
    await server.runQueuedJobs();
    await server.runQueuedJobs();
    return server.pushGateway.sentPushes.map(({ userId }) => userId).sort();
}

function listNotifications(user) {
    return server.ownerDb
        .selectFrom('notifications')
        .select(['kind', 'readAt'])
        .where('userId', '=', user.id)
        .execute();
}

const markRead = (reader, member, sequence) =>
    server.as(reader).put(`/members/${member.id}/messages/read`, { sequence });

describe('message notifications', () => {
    it("go to the responsible staff for a member's message", async () => {
        const { member, coach, houseManager } = await server.createProgram();
        await createMessage(server, member, member);
        expect(await listPushedUserIds()).toEqual([coach.id, houseManager.id].sort());
    });

    it('go to the member for a staff message', async () => {
        const { member, coach } = await server.createProgram();
        await createMessage(server, coach, member);
        expect(await listPushedUserIds()).toEqual([member.id]);
    });

    it('skip someone who has read the message', async () => {
        const { member, coach, houseManager } = await server.createProgram();
        await createMessage(server, member, member);
        await markRead(coach, member, 1);
        expect(await listPushedUserIds()).toEqual([houseManager.id]);
    });

    it('are not pushed with the toggle off', async () => {
        const { member, coach } = await server.createProgram();
        await server.as(member).patch('/me/notification-prefs', { messages: false });
        await createMessage(server, coach, member);
        expect(await listPushedUserIds()).toEqual([]);
    });

    it('fold a burst of messages into one push', async () => {
        const { member, coach } = await server.createProgram();
        await createMessage(server, coach, member);
        await createMessage(server, coach, member);
        expect(await listPushedUserIds()).toEqual([member.id]);
    });

    it('push each later message, under one entry in the bell', async () => {
        const { member, coach } = await server.createProgram();
        await createMessage(server, coach, member);
        await listPushedUserIds();
        await createMessage(server, coach, member);
        expect(await listPushedUserIds()).toEqual([member.id, member.id]);
        expect(await listNotifications(member)).toEqual([{ kind: 'message', readAt: null }]);
    });

    it('renew a read entry under its id, so that an older push still opens it', async () => {
        const { member, coach, houseManager } = await server.createProgram();
        await createMessage(server, coach, member);
        await server.runQueuedJobs();
        await markRead(member, member, 1);
        const [{ id }] = (await server.as(member).get('/me/notifications')).body.items;
        await createMessage(server, houseManager, member);
        await server.runQueuedJobs();
        expect((await server.as(member).get('/me/notifications')).body.items).toMatchObject([
            { id, readAt: null, actorName: houseManager.displayName },
        ]);
    });

    it('are not repeated when the job runs again', async () => {
        const { member, coach } = await server.createProgram();
        await createMessage(server, coach, member);
        await listPushedUserIds();
        await notifyUnreadMessagesJob.run({ memberId: member.id }, server.dependencies);
        expect(await listPushedUserIds()).toEqual([member.id]);
    });

    it('are marked as read with their message', async () => {
        const { member, coach } = await server.createProgram();
        await createMessage(server, coach, member);
        await server.runQueuedJobs();
        await markRead(member, member, 1);
        expect(await listNotifications(member)).toEqual([
            { kind: 'message', readAt: expect.any(String) },
        ]);
    });
});
