import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { TestProgram, TestUser } from '../../dev/factories.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { MINUTE_MS } from '../../src/utils/durations.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const FIRST_FIX = { lat: 40.7359, lng: -73.9911, accuracyM: 20 };
const SECOND_FIX = { lat: 40.74, lng: -73.98, accuracyM: null };
const ERASED_COORDINATES = { lat: null, lng: null, accuracyM: null };

let program: TestProgram;
let sessionId: string;

beforeEach(async () => {
    program = await server.createProgram({ placeCheckinEnabled: true });
    sessionId = randomUUID();
});

const startSession = (id = sessionId, overrides = {}, user = program.member) =>
    server
        .as(user)
        .put(`/me/place-sessions/${id}`, { label: 'Monday meeting', ...FIRST_FIX, ...overrides });
const sendFix = (user = program.member) =>
    server.as(user).put(`/me/place-sessions/${sessionId}/fix`, SECOND_FIX);
const endSession = (user = program.member) =>
    server.as(user).post(`/me/place-sessions/${sessionId}/end`);
const getPlace = (user: TestUser = program.coach) =>
    server.as(user).get(`/members/${program.member.id}/place`);
const getStoredSession = () =>
    server.ownerDb
        .selectFrom('placeSessions')
        .selectAll()
        .where('id', '=', sessionId)
        .executeTakeFirst();
const disableFeature = () =>
    server.runAs(program.admin, ({ db }) =>
        db.updateTable('organizations').set({ placeCheckinEnabled: false }).execute(),
    );

describe('starting a session', () => {
    it('shows the label and position to the coach', async () => {
        await startSession(sessionId, { note: 'Back at nine' });
        expect((await getPlace()).body.activeSession).toMatchObject({
            ...FIRST_FIX,
            label: 'Monday meeting',
            note: 'Back at nine',
            lastFixAt: START_TIME,
        });
    });

    it('identifies the device that started it', async () => {
        const { body } = await startSession();
        expect(body.activeSession.isStartedOnThisDevice).toBe(true);
        expect((await getPlace()).body.activeSession.isStartedOnThisDevice).toBe(false);
    });

    it('returns the same session for a repeated request', async () => {
        const { body } = await startSession();
        expect((await startSession()).body).toEqual(body);
    });

    it('accepts one of several concurrent sessions', async () => {
        const responses = await Promise.all([1, 2, 3].map(() => startSession(randomUUID())));
        expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual([
            'place_session_open',
            'place_session_open',
        ]);
    });

    it('replaces a stale session that the job has not ended yet', async () => {
        await startSession();
        server.clock.advanceTime(30 * MINUTE_MS);
        expect((await startSession(randomUUID())).status).toBe(200);
    });

    it('does not reopen an ended session', async () => {
        await startSession();
        await endSession();
        expect((await startSession()).body.code).toBe('place_session_ended');
    });

    it('is refused while the organization has the feature off', async () => {
        await disableFeature();
        expect((await startSession()).body.code).toBe('place_checkin_disabled');
    });

    it.each([
        ['lat', 90.1],
        ['lng', -180.1],
        ['accuracyM', -1],
        ['accuracyM', 2 ** 31],
        ['label', '  '],
    ])('refuses a %s of "%s"', async (field, value) => {
        expect((await startSession(sessionId, { [field]: value })).body).toMatchObject({
            status: 400,
            errors: [{ field }],
        });
    });
});

describe('an open session', () => {
    beforeEach(async () => void (await startSession()));

    it('takes a new fix', async () => {
        server.clock.advanceTime(5 * MINUTE_MS);
        await sendFix();
        expect((await getPlace()).body.activeSession).toMatchObject({
            ...SECOND_FIX,
            lastFixAt: server.clock.now().toISOString(),
        });
    });

    it('ends at check-out, with its coordinates erased', async () => {
        await endSession();
        expect(await getStoredSession()).toMatchObject({
            ...ERASED_COORDINATES,
            endedAt: START_TIME,
            endReason: 'member',
        });
    });

    it('refuses a fix after check-out', async () => {
        await endSession();
        expect((await sendFix()).body.code).toBe('place_session_ended');
    });

    it('is not ended by a repeated check-out of an earlier session', async () => {
        await endSession();
        const laterSessionId = randomUUID();
        await startSession(laterSessionId);
        expect((await endSession()).body.activeSession.id).toBe(laterSessionId);
    });

    it('ends when the organization turns the feature off', async () => {
        await disableFeature();
        expect(await getStoredSession()).toMatchObject({
            ...ERASED_COORDINATES,
            endReason: 'disabled',
        });
    });

    it('ends when the member is deactivated', async () => {
        await server.runAs(program.admin, ({ db }) =>
            db
                .updateTable('users')
                .set({ status: 'deactivated' })
                .where('id', '=', program.member.id)
                .execute(),
        );
        expect(await getStoredSession()).toMatchObject({
            ...ERASED_COORDINATES,
            endReason: 'deactivated',
        });
    });

    it('cannot be changed by another member', async () => {
        const { otherMember } = program;
        const responses = [
            await startSession(sessionId, {}, otherMember),
            await sendFix(otherMember),
            await endSession(otherMember),
        ];
        expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
    });

    it.each(['otherCoach', 'otherHouseManager', 'otherMember'] as const)(
        'is a 404 for %s',
        async (name) => {
            expect((await getPlace(program[name])).status).toBe(404);
        },
    );

    it('records a staff read', async () => {
        await getPlace();
        const records = await server.ownerDb
            .selectFrom('accessRecords')
            .select(['readerId', 'resource'])
            .where('memberId', '=', program.member.id)
            .execute();
        expect(records).toEqual([{ readerId: program.coach.id, resource: 'place' }]);
    });
});

describe('revoking a sign-in session', () => {
    const SIGNED_OUT = { ...ERASED_COORDINATES, endReason: 'signed_out' };

    async function signInOnOtherDevice() {
        return {
            token: await createSession(server.ownerDb, program.member.id, server.clock.now()),
        };
    }

    it('ends the place session when the member signs out', async () => {
        await startSession();
        await server.as(program.member).post('/auth/logout');
        expect(await getStoredSession()).toMatchObject(SIGNED_OUT);
    });

    it('ends it when an administrator signs the member out', async () => {
        await startSession();
        await server.as(program.admin).delete(`/users/${program.member.id}/sessions`);
        expect((await getPlace()).body).toMatchObject({
            activeSession: null,
            endedSession: { endReason: 'signed_out' },
        });
    });

    it('leaves it open when another device signs out', async () => {
        await startSession();
        await server.as(await signInOnOtherDevice()).post('/auth/logout');
        expect((await getPlace()).body.activeSession).not.toBeNull();
    });

    it('refuses a start that races with the revocation', async () => {
        let response;
        await server.runAs(program.member, async ({ db }) => {
            await db.deleteFrom('sessions').execute();
            response = startSession();
            await server.waitForBlockedConnection();
        });
        expect([(await response).status, await getStoredSession()]).toEqual([409, undefined]);
    });
});

describe('30 minutes without a fix', () => {
    const STALE_TIME = '2027-01-11T15:30:00.000Z';

    beforeEach(async () => {
        await startSession();
        server.clock.setTime(STALE_TIME);
    });

    it('does not end the session a millisecond early', async () => {
        server.clock.advanceTime(-1);
        await server.runScheduledJob('end_stale_place_sessions');
        expect((await getPlace()).body.activeSession).not.toBeNull();
    });

    it('reads as ended before the job has run', async () => {
        expect((await getPlace()).body).toEqual({
            activeSession: null,
            endedSession: {
                id: sessionId,
                lastFixAt: START_TIME,
                endedAt: STALE_TIME,
                endReason: 'stale',
            },
        });
    });

    it('refuses a fix before the job has run', async () => {
        expect((await sendFix()).body.code).toBe('place_session_ended');
    });

    it('has its coordinates erased by the job', async () => {
        server.clock.advanceTime(10 * MINUTE_MS);
        await server.runScheduledJob('end_stale_place_sessions');
        expect(await getStoredSession()).toMatchObject({
            ...ERASED_COORDINATES,
            endedAt: STALE_TIME,
            endReason: 'stale',
        });
    });

    it('is no longer reported a day later', async () => {
        server.clock.advanceTime(24 * 60 * MINUTE_MS);
        expect((await getPlace()).body).toEqual({ activeSession: null, endedSession: null });
    });
});
