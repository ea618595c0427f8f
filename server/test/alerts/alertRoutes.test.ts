import { beforeEach, describe, expect, it } from 'vitest';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { createAlertFixtures } from './alertFixtures.ts';

const server = await startTestServer();
const { saveCheckIn, listAlerts, runMissedCheckInJob } = createAlertFixtures(server);
let program, alert;

beforeEach(async () => {
    program = await server.createProgram();
    await saveCheckIn(program.member, '2027-01-11', { craving: 8 });
    [alert] = await listAlerts(program.coach);
});

function updateAlert(user, body) {
    return server.as(user).patch(`/alerts/${alert.id}`, body);
}

async function listIdsByPage(query) {
    const ids = [];
    let cursor;
    do {
        const cursorQuery = cursor ? `&cursor=${cursor}` : '';
        const { body } = await server.as(program.admin).get(`/alerts?${query}${cursorQuery}`);
        ids.push(...body.items.map(({ id }) => id));
        cursor = body.nextCursor;
    } while (cursor);
    return ids;
}

describe('GET /alerts', () => {
    it.each([
        ['houseManager', 1],
        ['admin', 1],
        ['otherCoach', 0],
        ['otherHouseManager', 0],
    ])('gives %s %i alerts', async (userKey, expectedCount) => {
        const { body } = await server.as(program[userKey]).get('/alerts');
        expect([body.items.length, body.openCount]).toEqual([expectedCount, expectedCount]);
    });

    it('refuses a member', async () => {
        expect((await server.as(program.member).get('/alerts')).status).toBe(403);
    });

    it('lists a high craving before newer missed check-ins', async () => {
        await runMissedCheckInJob('2027-01-13T05:00:00Z');
        expect((await listAlerts(program.admin)).map(({ type }) => type)).toEqual([
            'high_craving',
            'missed_checkin',
            'missed_checkin',
        ]);
    });

    it('counts an acknowledged alert as open', async () => {
        await updateAlert(program.coach, { status: 'acknowledged' });
        const { body } = await server.as(program.coach).get('/alerts?status=resolved');
        expect(body).toMatchObject({ items: [], openCount: 1 });
    });

    it('pages through unresolved alerts in the order of one page', async () => {
        await runMissedCheckInJob('2027-01-13T05:00:00Z');
        expect(await listIdsByPage('limit=1')).toEqual(await listIdsByPage('limit=50'));
    });

    it('pages through alerts that were resolved at the same time', async () => {
        await runMissedCheckInJob('2027-01-13T05:00:00Z');
        for (const { id } of await listAlerts(program.admin)) {
            await server.as(program.admin).patch(`/alerts/${id}`, { status: 'resolved' });
        }
        expect(new Set(await listIdsByPage('status=resolved&limit=1')).size).toBe(3);
    });

    it('refuses a malformed cursor', async () => {
        expect((await server.as(program.coach).get('/alerts?cursor=abc')).status).toBe(400);
    });
});

describe('PATCH /alerts/{alertId}', () => {
    it('records who acknowledged and when', async () => {
        expect((await updateAlert(program.coach, { status: 'acknowledged' })).body).toMatchObject({
            status: 'acknowledged',
            acknowledgedByName: 'Maya Okafor',
            acknowledgedAt: START_TIME,
        });
    });

    it('keeps the time of the first response across a reopening', async () => {
        await updateAlert(program.coach, { status: 'acknowledged' });
        server.clock.advanceTime(60_000);
        await saveCheckIn(program.member, '2027-01-11', { craving: 10 });
        await updateAlert(program.coach, { status: 'resolved' });
        const row = await server.ownerDb
            .selectFrom('alerts')
            .select('firstRespondedAt')
            .where('id', '=', alert.id)
            .executeTakeFirst();
        expect(row.firstRespondedAt).toBe(START_TIME);
    });

    it('keeps the first acknowledgement', async () => {
        await updateAlert(program.houseManager, { status: 'acknowledged' });
        const { body } = await updateAlert(program.coach, { status: 'acknowledged' });
        expect(body.acknowledgedByName).toBe('Dev Lal');
    });

    it('records who resolved, when, and the note', async () => {
        await updateAlert(program.coach, { status: 'resolved', note: 'We talked.' });
        expect(await listAlerts(program.admin, 'status=resolved')).toMatchObject([
            { resolvedByName: 'Maya Okafor', resolvedAt: START_TIME, note: 'We talked.' },
        ]);
    });

    it.each(['acknowledged', 'resolved'])(
        "answers %s after a colleague's resolution with the current state",
        async (status) => {
            await updateAlert(program.houseManager, { status: 'resolved', note: 'First' });
            expect(
                (await updateAlert(program.coach, { status, note: 'Second' })).body,
            ).toMatchObject({
                status: 409,
                code: 'alert_resolved',
                alert: { resolvedByName: 'Dev Lal', note: 'First' },
            });
        },
    );

    it('lets one of two concurrent resolutions succeed', async () => {
        const responses = await Promise.all(
            [program.coach, program.houseManager].map((user) =>
                updateAlert(user, { status: 'resolved' }),
            ),
        );
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    it('accepts a retry of the same resolution', async () => {
        const body = { status: 'resolved', note: 'We talked.' };
        await updateAlert(program.coach, body);
        expect((await updateAlert(program.coach, body)).status).toBe(200);
    });

    it('refuses to resolve an occurrence that the caller has not seen', async () => {
        await saveCheckIn(program.member, '2027-01-11', { craving: 10 });
        const { body } = await updateAlert(program.coach, {
            status: 'resolved',
            occurrenceCount: 1,
        });
        expect(body).toMatchObject({ code: 'alert_changed', alert: { occurrenceCount: 2 } });
    });

    it("answers 404 outside the caller's scope", async () => {
        expect((await updateAlert(program.otherCoach, { status: 'resolved' })).status).toBe(404);
    });

    it('names a note that is too long', async () => {
        const { body } = await updateAlert(program.coach, {
            status: 'resolved',
            note: 'x'.repeat(2_001),
        });
        expect(body.errors).toMatchObject([{ field: 'note' }]);
    });
});
