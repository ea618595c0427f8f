import { beforeEach, describe, expect, it } from 'vitest';
import { eraseAccountJob } from '../../src/modules/deletion/jobs.ts';
import { hashToken } from '../../src/utils/tokens.ts';
import { startTestServer } from '../support/testServer.ts';
import { openSocket } from '../support/TestSocket.ts';
import {
    DUE_TIME,
    findTablesContaining,
    listTableNames,
    populateMember,
    requestDeletion,
    runDueErasures,
} from './support.ts';

const TABLE_WITHOUT_USER_DATA_PATTERN =
    /^public\.(organizations|houses)$|^migrations\.|^graphile_worker\.(?!_private_jobs$)/;

const server = await startTestServer();
let program;
let marker;

/** Runs only the erasure, so that the other jobs are still queued when it runs. */
async function eraseUser(user) {
    const { id: requestId } = (await requestDeletion(server, user)).body;
    await server.as(program.admin).post(`/deletion-requests/${requestId}/complete`);
    await eraseAccountJob.run({ requestId }, server.dependencies);
}

function listMemberTraces() {
    const { id, email } = program.member;
    return [id, email, marker, hashToken(id), hashToken(email)];
}

async function listMemberItems(resource) {
    return (await server.as(program.member).get(`/members/${program.member.id}/${resource}`)).body
        .items;
}

beforeEach(async () => {
    program = await server.createProgram({ placeCheckinEnabled: true });
    marker = await populateMember(server, program);
});

describe('erasing a member', () => {
    beforeEach(async () => {
        const { id: requestId } = (await requestDeletion(server, program.member)).body;
        await server.ownerDb
            .insertInto('deletionCancelTokens')
            .values({ requestId, tokenHash: marker })
            .execute();
    });

    it('starts from a trace of them in every table that can hold one', async () => {
        const expectedNames = (await listTableNames(server)).filter(
            (name) => !TABLE_WITHOUT_USER_DATA_PATTERN.test(name),
        );
        expect(await findTablesContaining(server, listMemberTraces())).toEqual(expectedNames);
    });

    it('leaves their id, email and text in no table but the completed request', async () => {
        await eraseUser(program.member);
        expect(await findTablesContaining(server, listMemberTraces())).toEqual([
            'public.deletion_requests',
        ]);
    });

    it('removes a job about them that a worker has locked', async () => {
        await server.dependencies.ownerPool.query(
            "UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'test'",
        );
        await eraseUser(program.member);
        expect(await findTablesContaining(server, [program.member.id])).toEqual([
            'public.deletion_requests',
        ]);
    });

    it('marks the request as done', async () => {
        await runDueErasures(server, DUE_TIME);
        const requests = await server.ownerDb
            .selectFrom('deletionRequests')
            .select(['status', 'completedAt'])
            .where('userId', '=', program.member.id)
            .execute();
        expect(requests).toEqual([{ status: 'done', completedAt: DUE_TIME }]);
    });

    it('answers their session with account_erased, even a year later', async () => {
        await eraseUser(program.member);
        server.clock.setTime('2028-01-11T15:00:00Z');
        await server.runScheduledJob('delete_expired_auth_records');
        const response = await server.as(program.member).get('/me');
        expect([response.status, response.body.code]).toEqual([401, 'account_erased']);
    });

    it('answers account_erased to a session that was idle since the request', async () => {
        server.clock.setTime(DUE_TIME);
        await server.runScheduledJob('delete_expired_auth_records');
        await runDueErasures(server, DUE_TIME);
        expect((await server.as(program.member).get('/me')).body.code).toBe('account_erased');
    });

    it('closes their socket', async () => {
        const client = await openSocket(server.baseUrl, program.member);
        await eraseUser(program.member);
        expect(await client.waitForClose()).toBe(4401);
    });

    it("tells their coach's phone to drop them", async () => {
        const client = await openSocket(server.baseUrl, program.coach);
        await eraseUser(program.member);
        const frame = await client.waitForFrame(({ type }) => type === 'member.removed');
        expect(frame.memberIds).toEqual([program.member.id]);
    });

    it('leaves no job that fails afterwards', async () => {
        await eraseUser(program.member);
        await server.runQueuedJobs();
        expect(server.logLines.filter((line) => line.includes('Job failed'))).toEqual([]);
    });

    it('leaves the other members', async () => {
        await eraseUser(program.member);
        expect((await server.as(program.admin).get('/members')).body.items).toMatchObject([
            { id: program.otherMember.id },
        ]);
    });
});

describe('erasing a coach', () => {
    beforeEach(() => eraseUser(program.coach));

    it('leaves their id and email in no table but the completed request', async () => {
        const { id, email } = program.coach;
        expect(await findTablesContaining(server, [id, email])).toEqual([
            'public.deletion_requests',
        ]);
    });

    it('keeps their comments, without an author', async () => {
        expect(await listMemberItems('comments')).toMatchObject([
            { text: `${marker} comment`, authorName: null },
        ]);
    });

    it('keeps their messages, without a sender', async () => {
        expect(await listMemberItems('messages')).toContainEqual(
            expect.objectContaining({ body: `${marker} reply`, senderId: null }),
        );
    });

    it('keeps the goals that they set', async () => {
        expect(await listMemberItems('goals')).toMatchObject([
            { isCoachSet: true, createdById: null },
        ]);
    });

    it("names them as a former staff member in the member's export", async () => {
        const { content } = (await server.as(program.member).get('/me/export')).body;
        expect(content).toContain('Comment from Former staff member');
        expect(content).not.toContain('Maya');
    });
});
