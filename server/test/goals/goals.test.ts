import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let program;
let goalId;

beforeEach(async () => {
    program = await server.createProgram();
    goalId = randomUUID();
});

const getTime = (minute) => `2027-01-11T14:${String(minute).padStart(2, '0')}:00.000Z`;
const getPath = (id = goalId) => `/members/${program.member.id}/goals/${id}`;

function saveGoal(user, minute, values = {}, id = goalId) {
    const body = { title: 'Call my sister', updatedAt: getTime(minute), ...values };
    return server.as(user).put(getPath(id), body);
}

function deleteGoal(minute) {
    return server.as(program.member).delete(`${getPath()}?updatedAt=${getTime(minute)}`);
}

function setCompletion(isCompleted, minute, id = goalId) {
    const body = { isCompleted, updatedAt: getTime(minute) };
    return server.as(program.member).put(`${getPath(id)}/completion`, body);
}

function setArchival(isArchived, minute, id = goalId) {
    const body = { isArchived, updatedAt: getTime(minute) };
    return server.as(program.coach).put(`${getPath(id)}/archival`, body);
}

async function listGoals(query = '') {
    const path = `/members/${program.member.id}/goals?${query}`;
    return (await server.as(program.member).get(path)).body;
}

async function listNotifiedUserIds(kind) {
    const rows = await server.ownerDb
        .selectFrom('notifications')
        .select('userId')
        .where('subjectId', '=', goalId)
        .where('kind', '=', kind)
        .execute();
    return rows.map(({ userId }) => userId).sort();
}

function updateGoalAs(user, values) {
    return server.runAs(user, ({ db }) =>
        db.updateTable('goals').set(values).where('id', '=', goalId).executeTakeFirst(),
    );
}

describe("a member's own goal", () => {
    it('is stored as active', async () => {
        await saveGoal(program.member, 1, { detail: 'On Sunday', dueDate: '2027-01-17' });
        expect((await listGoals()).items).toMatchObject([
            { detail: 'On Sunday', dueDate: '2027-01-17', status: 'active', isCoachSet: false },
        ]);
    });

    it('keeps the latest of concurrent writes', async () => {
        await Promise.all(
            [3, 5, 1, 4].map((minute) => saveGoal(program.member, minute, { title: `${minute}` })),
        );
        expect((await listGoals()).items).toMatchObject([{ title: '5' }]);
    });

    it.each([
        [120, 200],
        [121, 400],
    ])('answers a title of %i emoji with %i', async (count, status) => {
        expect((await saveGoal(program.member, 1, { title: '🌱'.repeat(count) })).status).toBe(
            status,
        );
    });

    it('loses its text when deleted', async () => {
        await saveGoal(program.member, 1, { detail: 'On Sunday' });
        expect((await deleteGoal(2)).body).toMatchObject({ title: '', detail: null });
    });

    it('stays deleted when its creation arrives after the deletion', async () => {
        await deleteGoal(2);
        await saveGoal(program.member, 1);
        expect((await listGoals()).items).toEqual([]);
    });

    it('refuses an edit made after the deletion', async () => {
        await deleteGoal(1);
        expect((await saveGoal(program.member, 2)).body.code).toBe('record_deleted');
    });

    it('survives a deletion older than its last edit', async () => {
        await saveGoal(program.member, 2);
        expect((await deleteGoal(1)).body).toMatchObject({ deletedAt: null });
    });

    it("is unaffected by another member's goal with the same id", async () => {
        await saveGoal(program.member, 1);
        const otherPath = `/members/${program.otherMember.id}/goals/${goalId}`;
        await server
            .as(program.otherMember)
            .put(otherPath, { title: 'Other', updatedAt: getTime(2) });
        expect((await listGoals()).items).toMatchObject([{ title: 'Call my sister' }]);
    });

    it('cannot be edited by staff', async () => {
        await saveGoal(program.member, 1);
        expect((await saveGoal(program.coach, 2)).body.code).toBe('goal_not_editable');
    });

    it('cannot be archived by staff', async () => {
        await saveGoal(program.member, 1);
        expect((await setArchival(true, 2)).body.code).toBe('goal_not_editable');
    });

    it("cannot be changed by SQL under a coach's role", async () => {
        await saveGoal(program.member, 1);
        expect((await updateGoalAs(program.coach, { title: 'Other' })).numUpdatedRows).toBe(0n);
    });
});

describe('a coach-set goal', () => {
    beforeEach(() => saveGoal(program.coach, 1));

    it('notifies the member once, however often it is sent or edited', async () => {
        await saveGoal(program.coach, 1);
        await saveGoal(program.coach, 2, { title: 'Call on Sunday' });
        expect(await listNotifiedUserIds('goal_assigned')).toEqual([program.member.id]);
    });

    it('can be edited by other staff in scope', async () => {
        const { body } = await saveGoal(program.houseManager, 2, { title: 'Call on Sunday' });
        expect(body).toMatchObject({ title: 'Call on Sunday', createdById: program.coach.id });
    });

    it('is a 404 for staff out of scope', async () => {
        expect((await saveGoal(program.otherCoach, 2)).status).toBe(404);
    });

    it('cannot be edited by the member', async () => {
        expect((await saveGoal(program.member, 2)).body.code).toBe('goal_not_editable');
    });

    it('cannot be deleted by the member', async () => {
        expect((await deleteGoal(2)).body.code).toBe('goal_not_editable');
    });

    it.each([
        { title: 'Other' },
        { dueDate: '2027-02-01' },
        { archivedAt: getTime(2) },
        { deletedAt: getTime(2) },
        { isCoachSet: false },
    ])("refuses %o by SQL under the member's role", async (values) => {
        await expect(updateGoalAs(program.member, values)).rejects.toThrow(
            /only the completion|check constraint|permission denied/,
        );
    });

    it("cannot be completed by SQL under a coach's role", async () => {
        await expect(updateGoalAs(program.coach, { completedAt: getTime(2) })).rejects.toThrow(
            'only by its member',
        );
    });

    it('stays archived after a later edit', async () => {
        await setArchival(true, 2);
        expect((await saveGoal(program.coach, 3)).body.status).toBe('archived');
    });

    it('stays restored when the older archival arrives last', async () => {
        await setArchival(false, 3);
        expect((await setArchival(true, 2)).body.status).toBe('active');
    });
});

describe('completion', () => {
    beforeEach(() => saveGoal(program.member, 1));

    it('records when the member completed the goal', async () => {
        const { body } = await setCompletion(true, 2);
        expect(body).toMatchObject({ status: 'completed', completedAt: getTime(2) });
    });

    it('survives a later edit of the title', async () => {
        await setCompletion(true, 2);
        expect((await saveGoal(program.member, 3)).body.status).toBe('completed');
    });

    it('applies when it is older than an edit of the title', async () => {
        await saveGoal(program.member, 3);
        expect((await setCompletion(true, 2)).body.status).toBe('completed');
    });

    it('loses to a later undo', async () => {
        await setCompletion(false, 3);
        expect((await setCompletion(true, 2)).body.status).toBe('active');
    });

    it('notifies the responsible staff once, across repeats and an undo', async () => {
        await Promise.all([setCompletion(true, 2), setCompletion(true, 3)]);
        await setCompletion(false, 4);
        await setCompletion(true, 5);
        expect(await listNotifiedUserIds('goal_completed')).toEqual(
            [program.coach.id, program.houseManager.id].sort(),
        );
    });

    it('notifies no one for a deleted goal', async () => {
        await deleteGoal(2);
        await setCompletion(true, 3);
        expect(await listNotifiedUserIds('goal_completed')).toEqual([]);
    });

    it('is a 404 for an unknown goal', async () => {
        expect((await setCompletion(true, 2, randomUUID())).status).toBe(404);
    });
});

it('pages through active, completed, then archived goals', async () => {
    const ids = [1, 2, 3, 4].map(() => randomUUID());
    await Promise.all(ids.map((id, index) => saveGoal(program.coach, index, {}, id)));
    await setCompletion(true, 5, ids[2]);
    await setArchival(true, 6, ids[3]);

    const listedIds = [];
    let page = { nextCursor: undefined };
    while (page.nextCursor !== null) {
        page = await listGoals(`limit=1${page.nextCursor ? `&cursor=${page.nextCursor}` : ''}`);
        listedIds.push(...page.items.map(({ id }) => id));
    }
    expect(listedIds).toEqual([ids[1], ids[0], ids[2], ids[3]]);
});
