import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let program;

beforeEach(async () => {
    program = await server.createProgram();
});

const getTime = (minute) => `2027-01-11T14:0${minute}:00.000Z`;
const getPlan = (user) => server.as(user).get(`/members/${program.member.id}/plan`);

function saveSection(section, text, minute) {
    const body = { text, updatedAt: getTime(minute) };
    return server.as(program.member).put(`/me/plan/${section}`, body);
}

it('returns empty sections before the first save', async () => {
    expect((await getPlan(program.member)).body).toMatchObject({ triggers: '', updatedAt: null });
});

it('answers an older write of a section with the stored text', async () => {
    await saveSection('copingSteps', 'newer', 2);
    expect((await saveSection('copingSteps', 'older', 1)).body.copingSteps).toBe('newer');
});

it('keeps an older edit of another section', async () => {
    await saveSection('triggers', 'Payday', 2);
    const { body } = await saveSection('supportContacts', 'Ray', 1);
    expect(body).toMatchObject({
        triggers: 'Payday',
        supportContacts: 'Ray',
        updatedAt: getTime(2),
    });
});

it('lets a section be cleared', async () => {
    await saveSection('triggers', 'Payday', 1);
    expect((await saveSection('triggers', '', 2)).body.triggers).toBe('');
});

it.each([
    [5_000, 200],
    [5_001, 400],
])('answers a section of %i emoji with %i', async (count, status) => {
    expect((await saveSection('triggers', '🌱'.repeat(count), 1)).status).toBe(status);
});

it('is readable by staff in scope', async () => {
    await saveSection('triggers', 'Payday', 1);
    expect((await getPlan(program.coach)).body.triggers).toBe('Payday');
});

it('is a 404 for staff out of scope', async () => {
    expect((await getPlan(program.otherCoach)).status).toBe(404);
});

it("cannot be changed by SQL under an administrator's role", async () => {
    await saveSection('triggers', 'Payday', 1);
    await server.runAs(program.admin, ({ db }) =>
        db.updateTable('recoveryPlans').set({ triggers: 'changed' }).execute(),
    );
    expect((await getPlan(program.member)).body.triggers).toBe('Payday');
});
