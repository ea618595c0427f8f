import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAlertFixtures } from '../alerts/alertFixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { saveCheckIn, listNotifications } = createAlertFixtures(server);
let program, checkIn;

beforeEach(async () => {
    program = await server.createProgram();
    checkIn = await saveCheckIn(program.member, '2027-01-11');
});

function createComment(
    user,
    { id = randomUUID(), checkInId = checkIn.id, text = 'Well done.' } = {},
) {
    const path = `/members/${program.member.id}/check-ins/${checkInId}/comments/${id}`;
    return server.as(user).put(path, { text });
}

function listComments(user, query = '') {
    return server.as(user).get(`/members/${program.member.id}/comments?${query}`);
}

describe('creating a comment', () => {
    it('shows it to the member with its author', async () => {
        await createComment(program.coach);
        expect((await listComments(program.member)).body.items).toMatchObject([
            { checkInId: checkIn.id, authorName: 'Maya Okafor', text: 'Well done.' },
        ]);
    });

    it('notifies the member once, however often the request is repeated', async () => {
        const id = randomUUID();
        await Promise.all([1, 2, 3].map(() => createComment(program.coach, { id })));
        expect(await listNotifications(program.member)).toEqual([
            { kind: 'comment', memberId: program.member.id, subjectId: checkIn.id },
        ]);
    });

    it('answers a repeated id with the original comment', async () => {
        const { body: original } = await createComment(program.coach);
        const { body } = await createComment(program.coach, { id: original.id, text: 'Changed' });
        expect(body).toEqual(original);
    });

    it("answers 404 for the id of a colleague's comment", async () => {
        const { body } = await createComment(program.coach);
        expect((await createComment(program.admin, { id: body.id })).status).toBe(404);
    });

    it("answers 404 for another member's check-in", async () => {
        const { id: checkInId } = await saveCheckIn(program.otherMember, '2027-01-11');
        expect((await createComment(program.admin, { checkInId })).status).toBe(404);
    });

    it.each([
        ['otherCoach', 404],
        ['member', 403],
    ])('refuses %s with %i', async (userKey, expectedStatus) => {
        expect((await createComment(program[userKey])).status).toBe(expectedStatus);
    });

    it.each([
        ['blank', ' \n'],
        ['too long', 'x'.repeat(2_001)],
    ])('names text that is %s', async (_, text) => {
        const { body } = await createComment(program.coach, { text });
        expect(body.errors).toMatchObject([{ field: 'text' }]);
    });
});

describe('listing comments', () => {
    it.each(['otherCoach', 'otherMember'])('answers 404 to %s', async (userKey) => {
        expect((await listComments(program[userKey])).status).toBe(404);
    });

    it('filters by check-in', async () => {
        await createComment(program.coach);
        const { body } = await listComments(program.coach, `checkInId=${randomUUID()}`);
        expect(body.items).toEqual([]);
    });

    it('continues at the cursor', async () => {
        await createComment(program.coach, { text: 'Older' });
        server.clock.advanceTime(1_000);
        await createComment(program.coach, { text: 'Newer' });
        const { nextCursor } = (await listComments(program.member, 'limit=1')).body;
        const { body } = await listComments(program.member, `cursor=${nextCursor}`);
        expect(body.items).toMatchObject([{ text: 'Older' }]);
    });

    it('keeps a comment, without its author, after the author is erased', async () => {
        await createComment(program.coach);
        await server.ownerDb.deleteFrom('users').where('id', '=', program.coach.id).execute();
        expect((await listComments(program.member)).body.items).toMatchObject([
            { authorId: null, authorName: null, text: 'Well done.' },
        ]);
    });
});
