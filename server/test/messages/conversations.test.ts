import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { sendMessage } from '../../src/modules/messages/sendMessage.ts';
import { startTestServer } from '../support/testServer.ts';
import { createMessage } from './support.ts';

const server = await startTestServer();

async function createThread(messageCount) {
    const program = await server.createProgram();
    for (let index = 0; index < messageCount; index += 1) {
        await createMessage(server, program.member, program.member);
    }
    return { ...program, path: `/members/${program.member.id}/messages` };
}

const listSequences = ({ body }) => body.items.map(({ sequence }) => sequence);
const markRead = (reader, member, sequence) =>
    server.as(reader).put(`/members/${member.id}/messages/read`, { sequence });
const getUnreadCount = async (user) =>
    (await server.as(user).get('/me/unread-message-count')).body.unreadCount;

function listAccessRecords(member) {
    return server.ownerDb
        .selectFrom('accessRecords')
        .select(['readerId', 'resource'])
        .where('memberId', '=', member.id)
        .execute();
}

describe('GET /members/{memberId}/messages', () => {
    it('is empty before the first message', async () => {
        const { member, path } = await createThread(0);
        expect((await server.as(member).get(path)).body).toEqual({ items: [], nextCursor: null });
    });

    it('pages from the newest message to older ones', async () => {
        const { member, path } = await createThread(3);
        const firstPage = await server.as(member).get(`${path}?limit=2`);
        const secondPage = await server
            .as(member)
            .get(`${path}?limit=2&cursor=${firstPage.body.nextCursor}`);
        expect([firstPage, secondPage].map(listSequences)).toEqual([[3, 2], [1]]);
    });

    it('pages forward from `after`', async () => {
        const { member, path } = await createThread(4);
        const firstPage = await server.as(member).get(`${path}?after=1&limit=2`);
        const secondPage = await server
            .as(member)
            .get(`${path}?after=1&limit=2&cursor=${firstPage.body.nextCursor}`);
        expect([firstPage, secondPage].map(listSequences)).toEqual([[2, 3], [4]]);
    });

    it('lists the messages below `before`', async () => {
        const { member, path } = await createThread(3);
        expect(listSequences(await server.as(member).get(`${path}?before=3`))).toEqual([2, 1]);
    });

    it.each(['after=-1', 'before=99999999999', 'cursor=nonsense'])('refuses %s', async (query) => {
        const { member, path } = await createThread(0);
        expect((await server.as(member).get(`${path}?${query}`)).status).toBe(400);
    });

    it.each(['otherMember', 'otherCoach', 'otherHouseManager'])(
        'is not found for %s',
        async (name) => {
            const thread = await createThread(1);
            expect((await server.as(thread[name]).get(thread.path)).status).toBe(404);
        },
    );

    it('records a staff read', async () => {
        const { member, coach, path } = await createThread(1);
        await server.as(coach).get(path);
        expect(await listAccessRecords(member)).toEqual([
            { readerId: coach.id, resource: 'messages' },
        ]);
    });

    it("keeps an erased sender's message without their name", async () => {
        const { member, coach, path } = await createThread(0);
        await createMessage(server, coach, member);
        await server.ownerDb.deleteFrom('users').where('id', '=', coach.id).execute();
        expect((await server.as(member).get(path)).body.items).toMatchObject([
            { body: 'Hello', senderId: null, senderName: null },
        ]);
    });

    it('never shows a message before an earlier one has committed', async () => {
        const { member, coach, path } = await createThread(1);
        let laterSend;
        await server.runAs(member, async (session) => {
            await sendMessage(session, {
                type: 'message.send',
                clientId: randomUUID(),
                body: 'Slow',
            });
            laterSend = createMessage(server, coach, member, 'Fast');
            await vi.waitUntil(async () => {
                const { rowCount } = await server.dependencies.ownerPool.query(
                    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
                );
                return rowCount;
            }, 4_000);
            expect(listSequences(await server.as(member).get(`${path}?after=1`))).toEqual([]);
        });
        expect((await laterSend).sequence).toBe(3);
    });
});

describe('reading', () => {
    it('adds the reader to readBy up to the sequence', async () => {
        const { member, coach, path } = await createThread(2);
        await markRead(coach, member, 1);
        const { body } = await server.as(member).get(path);
        expect(body.items.map(({ readBy }) => readBy)).toEqual([[], [coach.id]]);
    });

    it('counts unread messages per reader', async () => {
        const { member, coach, houseManager } = await createThread(3);
        await markRead(coach, member, 2);
        expect([await getUnreadCount(coach), await getUnreadCount(houseManager)]).toEqual([1, 3]);
    });

    it("does not count a user's own messages", async () => {
        expect(await getUnreadCount((await createThread(2)).member)).toBe(0);
    });

    it('does not count conversations out of scope', async () => {
        expect(await getUnreadCount((await createThread(2)).otherCoach)).toBe(0);
    });

    it('never moves the read position back', async () => {
        const { member, coach } = await createThread(2);
        await markRead(coach, member, 2);
        await markRead(coach, member, 1);
        expect(await getUnreadCount(coach)).toBe(0);
    });

    it('cannot mark future messages as read', async () => {
        const { member, coach } = await createThread(1);
        await markRead(coach, member, 1_000);
        await createMessage(server, member, member);
        expect(await getUnreadCount(coach)).toBe(1);
    });

    it('is not found out of scope', async () => {
        const { member, otherCoach } = await createThread(1);
        expect((await markRead(otherCoach, member, 1)).status).toBe(404);
    });
});

describe('GET /conversations', () => {
    it('lists the last message and the unread count', async () => {
        const { member, coach } = await createThread(2);
        await createMessage(server, coach, member, 'On my way');
        expect((await server.as(coach).get('/conversations')).body.items).toMatchObject([
            {
                memberName: 'Jordan Reyes',
                lastMessagePreview: 'On my way',
                lastSenderId: coach.id,
                unreadCount: 2,
            },
        ]);
    });

    it('pages by newest message', async () => {
        const { member, otherMember, admin } = await createThread(1);
        server.clock.advanceTime(1_000);
        await createMessage(server, otherMember, otherMember);
        const firstPage = await server.as(admin).get('/conversations?limit=1');
        const secondPage = await server
            .as(admin)
            .get(`/conversations?limit=1&cursor=${firstPage.body.nextCursor}`);
        expect(
            [...firstPage.body.items, ...secondPage.body.items].map(({ memberId }) => memberId),
        ).toEqual([otherMember.id, member.id]);
    });

    it('omits members out of scope', async () => {
        const { otherCoach } = await createThread(1);
        expect((await server.as(otherCoach).get('/conversations')).body.items).toEqual([]);
    });

    it('records the preview as a read', async () => {
        const { member, coach } = await createThread(1);
        await server.as(coach).get('/conversations');
        expect(await listAccessRecords(member)).toEqual([
            { readerId: coach.id, resource: 'messages' },
        ]);
    });
});
