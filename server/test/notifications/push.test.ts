import { describe, expect, it, vi } from 'vitest';
import type { TestProgram } from '../../dev/factories.ts';
import type { NotificationKind } from '../../src/db/generatedTypes.ts';
import { startTestServer } from '../support/testServer.ts';
import { notifyUser } from './support.ts';

const server = await startTestServer();
const { sentPushes } = server.pushGateway;

const TOGGLE_CASES = [
    ['comment', 'comments'],
    ['goal_assigned', 'goals'],
    ['goal_completed', 'goals'],
    ['missed_checkin', 'missedCheckins'],
    ['message', 'messages'],
    ['support_alert', 'supportAlerts'],
] as const;
const KINDS = TOGGLE_CASES.map(([kind]) => kind);

function notifyCoach({ member, coach }: TestProgram, kind: NotificationKind): Promise<void> {
    return notifyUser(server, { sender: member, recipient: coach, member, kind });
}

async function sendEveryKind(program: TestProgram): Promise<void> {
    for (const kind of KINDS) {
        await notifyCoach(program, kind);
    }
    await server.runQueuedJobs();
}

describe('send_push', () => {
    it.each(TOGGLE_CASES)('withholds %s when %s is off', async (kind, toggle) => {
        const program = await server.createProgram();
        await server.as(program.coach).patch('/me/notification-prefs', { [toggle]: false });
        await sendEveryKind(program);

        const expectedKinds = TOGGLE_CASES.filter(([, name]) => name !== toggle).map(
            ([name]) => name,
        );
        const sentKinds = sentPushes.map((push) => push.kind);
        expect(sentKinds).not.toContain(kind);
        expect(sentKinds.sort()).toEqual(expectedKinds.sort());
    });

    it('keeps a withheld notification in the list', async () => {
        const program = await server.createProgram();
        await server.as(program.coach).patch('/me/notification-prefs', { supportAlerts: false });
        await notifyCoach(program, 'support_alert');
        await server.runQueuedJobs();
        expect((await server.as(program.coach).get('/me/notifications')).body.items).toHaveLength(
            1,
        );
    });

    it('puts no name, score or recovery term in any payload', async () => {
        await sendEveryKind(await server.createProgram());
        expect(sentPushes.map(({ payload }) => payload)).toEqual(
            KINDS.map(() => ({
                notificationId: expect.any(String),
                body: expect.not.stringMatching(
                    /\d|Jordan|Maya|Riverside|recover|sober|craving|mood|check|coach|support|care/i,
                ),
                isSilent: expect.any(Boolean),
            })),
        );
    });

    it('sends only a missed check-in silently', async () => {
        await sendEveryKind(await server.createProgram());
        expect(
            sentPushes.filter(({ payload }) => payload.isSilent).map(({ kind }) => kind),
        ).toEqual(['missed_checkin']);
    });

    it('sends a support alert ahead of queued missed check-ins', async () => {
        const program = await server.createProgram();
        await notifyCoach(program, 'missed_checkin');
        await notifyCoach(program, 'support_alert');
        await server.runQueuedJobs();
        expect(sentPushes.map(({ kind }) => kind)).toEqual(['support_alert', 'missed_checkin']);
    });

    it('accepts a check-in while the gateway fails, and pushes once it is back', async () => {
        const { member, coach } = await server.createProgram();
        server.pushGateway.isFailing = true;
        const response = await server.as(member).put('/me/check-ins/daily/2027-01-11', {
            mood: 2,
            craving: 9,
            sleepHours: 5,
            updatedAt: server.clock.now().toISOString(),
        });
        await server.runQueuedJobs();
        expect([response.ok, sentPushes]).toEqual([true, []]);

        server.pushGateway.isFailing = false;
        await server.runQueuedJobs();
        await server.runQueuedJobs();
        expect(sentPushes.filter(({ userId }) => userId === coach.id)).toMatchObject([
            { kind: 'support_alert' },
        ]);
    });

    it('runs before invite mails that were queued earlier', async () => {
        const program = await server.createProgram();
        await server
            .as(program.admin)
            .post('/invites', { email: 'casey@example.org', role: 'member' });
        await notifyCoach(program, 'support_alert');
        const pushCountsAtMail: number[] = [];
        vi.spyOn(server.mailer, 'send').mockImplementationOnce(async () => {
            pushCountsAtMail.push(sentPushes.length);
        });
        await server.runQueuedJobs();
        expect(pushCountsAtMail).toEqual([1]);
    });

    it('skips a notification that was read before the job ran', async () => {
        const program = await server.createProgram();
        await notifyCoach(program, 'message');
        await server.as(program.coach).post('/me/notifications/read');
        await server.runQueuedJobs();
        expect(sentPushes).toEqual([]);
    });

    it('skips a user who was deactivated before the job ran', async () => {
        const program = await server.createProgram();
        await notifyCoach(program, 'message');
        await server.updateUser(program.coach, { status: 'deactivated' });
        await server.runQueuedJobs();
        expect(sentPushes).toEqual([]);
    });

    it('pushes each message of a conversation', async () => {
        const program = await server.createProgram();
        await notifyCoach(program, 'message');
        await notifyCoach(program, 'message');
        await server.runQueuedJobs();
        expect(sentPushes).toHaveLength(2);
    });
});
