import { beforeEach, describe, expect, it } from 'vitest';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { DUE_TIME, isUserStored, runDueErasures, setUserStatus } from './support.ts';

const server = await startTestServer();
let program;
let request;

function openRequest(user) {
    return server.as(program.admin).post('/deletion-requests', { userId: user.id });
}

async function receiveMail() {
    await server.runQueuedJobs();
    return server.mailer.sentMails.at(-1);
}

async function receiveToken() {
    return /#(\S+)/.exec((await receiveMail()).text)[1];
}

function cancelByLink(token) {
    return server.anonymous.post('/deletion-requests/cancel', { token });
}

async function isStoredAfterDueTime() {
    await runDueErasures(server, DUE_TIME);
    return isUserStored(server, program.member);
}

beforeEach(async () => {
    program = await server.createProgram();
    await setUserStatus(server, program.admin, program.member, 'deactivated');
    request = (await openRequest(program.member)).body;
});

describe('opening a request', () => {
    it('erases the deactivated user after 30 days', async () => {
        expect(await isStoredAfterDueTime()).toBe(false);
    });

    it('is refused for an active user', async () => {
        expect((await openRequest(program.otherMember)).body.code).toBe('user_not_deactivated');
    });

    it("answers 404 for another organization's user", async () => {
        expect((await openRequest((await server.createProgram()).member)).status).toBe(404);
    });

    it('emails the date and a link', async () => {
        expect(await receiveMail()).toMatchObject({
            to: program.member.email,
            text: expect.stringMatching(
                /February 10, 2027[^]*https:\/\/handrail.example.org\/keep-my-data#/,
            ),
        });
    });

    it('emails no name or recovery term', async () => {
        expect(JSON.stringify(await receiveMail())).not.toMatch(
            /Jordan|Ruth|Riverside|recovery|sober|journal/i,
        );
    });

    it('sends one email when it is repeated', async () => {
        await openRequest(program.member);
        await server.runQueuedJobs();
        expect(server.mailer.sentMails).toHaveLength(1);
    });
});

describe('the waiting period', () => {
    it('cannot be skipped by completing the request', async () => {
        const response = await server
            .as(program.admin)
            .post(`/deletion-requests/${request.id}/complete`);
        expect(response.body.code).toBe('waiting_period_required');
    });

    it("cannot be shortened under an administrator's policies", async () => {
        const updatedRows = await server.runAs(program.admin, ({ db }) =>
            db.updateTable('deletionRequests').set({ dueAt: START_TIME }).returning('id').execute(),
        );
        expect(updatedRows).toEqual([]);
    });

    it("cannot be avoided with a request in the user's name", async () => {
        const { orgId, otherMember } = program;
        const insertion = server.runAs(program.admin, ({ db }) =>
            db
                .insertInto('deletionRequests')
                .values({ orgId, userId: otherMember.id, createdAt: START_TIME, dueAt: DUE_TIME })
                .execute(),
        );
        await expect(insertion).rejects.toThrow('row-level security');
    });

    it('starts again after a reactivation', async () => {
        server.clock.setTime('2027-02-01T15:00:00Z');
        await setUserStatus(server, program.admin, program.member, 'active');
        await setUserStatus(server, program.admin, program.member, 'deactivated');
        expect((await openRequest(program.member)).body.dueAt).toBe('2027-03-03T15:00:00.000Z');
    });
});

describe('cancelling', () => {
    it('happens on reactivation', async () => {
        await setUserStatus(server, program.admin, program.member, 'active');
        expect(await isStoredAfterDueTime()).toBe(true);
    });

    it('is open to an administrator', async () => {
        await server.as(program.admin).delete(`/deletion-requests/${request.id}`);
        expect(await isStoredAfterDueTime()).toBe(true);
    });

    it('works with the emailed token', async () => {
        await cancelByLink(await receiveToken());
        expect(await isStoredAfterDueTime()).toBe(true);
    });

    it('by link shows in the audit log', async () => {
        await cancelByLink(await receiveToken());
        expect((await server.as(program.admin).get('/audit-log')).body.items).toContainEqual(
            expect.objectContaining({ action: 'deletion_cancelled', actorName: 'Jordan Reyes' }),
        );
    });

    it('answers 404 to an unknown token', async () => {
        expect((await cancelByLink('unknown')).status).toBe(404);
    });

    it('answers 404 after the erasure', async () => {
        const token = await receiveToken();
        await runDueErasures(server, DUE_TIME);
        expect((await cancelByLink(token)).status).toBe(404);
    });
});
