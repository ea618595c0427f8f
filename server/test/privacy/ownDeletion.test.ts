import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import {
    DUE_TIME,
    isUserStored,
    requestDeletion,
    runDueErasures,
    setUserStatus,
} from './support.ts';

const server = await startTestServer();
let program;

beforeEach(async () => {
    program = await server.createProgram();
});

async function getOwnRequest(user) {
    return (await server.as(user).get('/me/deletion-request')).body.request;
}

function completeRequest(user, request) {
    return server.as(user).post(`/deletion-requests/${request.id}/complete`);
}

describe('requesting deletion', () => {
    it('sets a date 30 days ahead', async () => {
        await requestDeletion(server, program.member);
        expect(await getOwnRequest(program.member)).toMatchObject({
            status: 'requested',
            dueAt: DUE_TIME,
        });
    });

    it('refuses a wrong password with a 403', async () => {
        const response = await requestDeletion(server, program.member, 'incorrect');
        expect([response.status, response.body.code]).toEqual([403, 'wrong_password']);
        expect(await getOwnRequest(program.member)).toBeNull();
    });

    it('keeps the first date when it is repeated', async () => {
        await requestDeletion(server, program.member);
        server.clock.setTime('2027-01-15T15:00:00Z');
        expect((await requestDeletion(server, program.member)).body.dueAt).toBe(DUE_TIME);
    });

    it('erases nothing before the date', async () => {
        await requestDeletion(server, program.member);
        await runDueErasures(server, '2027-02-10T14:59:59Z');
        expect(await isUserStored(server, program.member)).toBe(true);
    });

    it('erases the account on the date', async () => {
        await requestDeletion(server, program.member);
        await runDueErasures(server, DUE_TIME);
        expect(await isUserStored(server, program.member)).toBe(false);
    });

    it('erases nothing after a cancellation', async () => {
        await requestDeletion(server, program.member);
        await server.as(program.member).delete('/me/deletion-request');
        await runDueErasures(server, DUE_TIME);
        expect(await isUserStored(server, program.member)).toBe(true);
    });

    it('survives a deactivation and a reactivation', async () => {
        await requestDeletion(server, program.member);
        await setUserStatus(server, program.admin, program.member, 'deactivated');
        await setUserStatus(server, program.admin, program.member, 'active');
        await runDueErasures(server, DUE_TIME);
        expect(await isUserStored(server, program.member)).toBe(false);
    });

    it('emails the cancel link once the user is deactivated', async () => {
        await requestDeletion(server, program.member);
        await setUserStatus(server, program.admin, program.member, 'deactivated');
        await server.runQueuedJobs();
        expect(server.mailer.sentMails).toMatchObject([
            { to: program.member.email, text: expect.stringContaining('/keep-my-data#') },
        ]);
    });
});

describe("an administrator and a user's request", () => {
    let request;

    beforeEach(async () => {
        request = (await requestDeletion(server, program.member)).body;
    });

    it('lists the earliest date first, in pages', async () => {
        server.clock.setTime('2027-01-12T15:00:00Z');
        await requestDeletion(server, program.coach);
        const getPage = async (query) =>
            (await server.as(program.admin).get(`/deletion-requests?${query}`)).body;
        const firstPage = await getPage('limit=1');
        expect([firstPage, await getPage(`cursor=${firstPage.nextCursor}`)]).toMatchObject([
            { items: [{ displayName: 'Jordan Reyes' }], totalCount: 2 },
            { items: [{ displayName: 'Maya Okafor' }], nextCursor: null },
        ]);
    });

    it('filters the list by user', async () => {
        const response = await server
            .as(program.admin)
            .get(`/deletion-requests?userId=${program.coach.id}`);
        expect(response.body.items).toEqual([]);
    });

    it('completes it at once', async () => {
        await completeRequest(program.admin, request);
        await server.runQueuedJobs();
        expect(await isUserStored(server, program.member)).toBe(false);
    });

    it('keeps one audit event of the completion, which names no one else', async () => {
        await Promise.all([1, 2].map(() => completeRequest(program.admin, request)));
        await server.runQueuedJobs();
        expect((await server.as(program.admin).get('/audit-log')).body.items).toMatchObject([
            { action: 'deletion_completed', actorName: 'Ruth Adler', targetName: null },
        ]);
    });

    it('cannot withdraw it', async () => {
        const response = await server.as(program.admin).delete(`/deletion-requests/${request.id}`);
        expect(response.body.code).toBe('requested_by_user');
    });

    it("answers 404 to another organization's administrator", async () => {
        const { admin } = await server.createProgram();
        expect((await completeRequest(admin, request)).status).toBe(404);
    });

    it('answers 403 to a coach', async () => {
        expect((await completeRequest(program.coach, request)).status).toBe(403);
    });
});

describe('the last administrator', () => {
    function createAdmin() {
        return server.createUser({ orgId: program.orgId, role: 'admin' });
    }

    it('cannot request deletion', async () => {
        expect((await requestDeletion(server, program.admin)).body.code).toBe('last_admin');
    });

    it('cannot request it while the only other one is leaving', async () => {
        await requestDeletion(server, await createAdmin());
        expect((await requestDeletion(server, program.admin)).body.code).toBe('last_admin');
    });

    it('is erased only once there is another administrator again', async () => {
        const otherAdmin = await createAdmin();
        await requestDeletion(server, program.admin);
        await setUserStatus(server, program.admin, otherAdmin, 'deactivated');
        await runDueErasures(server, DUE_TIME);
        expect(await isUserStored(server, program.admin)).toBe(true);

        await createAdmin();
        await runDueErasures(server, DUE_TIME);
        expect(await isUserStored(server, program.admin)).toBe(false);
    });
});
