import { beforeEach, describe, expect, it } from 'vitest';
import { recordCheckInAlerts } from '../../src/modules/alerts/checkInAlerts.ts';
import { upsertCheckIn } from '../../src/modules/checkIns/queries.ts';
import { startTestServer } from '../support/testServer.ts';
import { createAlertFixtures } from './alertFixtures.ts';

const server = await startTestServer();
const { saveCheckIn, listAlerts, listNotifications, runMissedCheckInJob } =
    createAlertFixtures(server);
// Everyone joins on January 11, so January 12 is the first date that can be missed.
const FIRST_DATE = '2027-01-12';
const FIRST_MIDNIGHT = '2027-01-13T05:00:00Z';
const SECOND_MIDNIGHT = '2027-01-14T05:00:00Z';
let program, member, coach;

async function createProgram(values) {
    program = await server.createProgram(values);
    ({ member, coach } = program);
}

beforeEach(() => createProgram());

async function listMissedDates() {
    const alerts = await listAlerts(coach);
    return alerts.flatMap((alert) => alert.occurrences.map(({ localDate }) => localDate)).sort();
}

describe('the missed-check-in job', () => {
    it("alerts at the organization's midnight", async () => {
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        expect(await listAlerts(coach)).toMatchObject([
            { type: 'missed_checkin', status: 'open', occurrences: [{ localDate: FIRST_DATE }] },
        ]);
    });

    it('alerts neither before midnight nor for the day of joining', async () => {
        await runMissedCheckInJob('2027-01-13T04:59:59Z');
        expect(await listMissedDates()).toEqual([]);
    });

    it("uses each organization's own zone", async () => {
        await createProgram({ timezone: 'Europe/Berlin' });
        await runMissedCheckInJob('2027-01-12T23:00:00Z');
        expect(await listMissedDates()).toEqual([FIRST_DATE]);
    });

    it('does not alert on a member who checked in', async () => {
        server.clock.setTime('2027-01-12T15:00:00Z');
        await saveCheckIn(member, FIRST_DATE);
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        expect(await listMissedDates()).toEqual([]);
    });

    it('does not accept a weekly check-in for the daily one', async () => {
        server.clock.setTime('2027-01-12T15:00:00Z');
        await saveCheckIn(member, FIRST_DATE, { kind: 'weekly' });
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        expect(await listMissedDates()).toEqual([FIRST_DATE]);
    });

    it.each(['invited', 'deactivated'])('skips a member who is %s', async (status) => {
        await server.updateUser(member, { status });
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        expect(await listMissedDates()).toEqual([]);
    });

    it('starts on the day after a reactivation', async () => {
        await server.updateUser(member, { activatedAt: '2027-01-13T20:00:00Z' });
        await runMissedCheckInJob('2027-01-15T05:00:00Z');
        expect(await listMissedDates()).toEqual(['2027-01-14']);
    });

    it('catches up on every date after an outage', async () => {
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        await runMissedCheckInJob('2027-01-15T17:00:00Z');
        expect(await listMissedDates()).toEqual([FIRST_DATE, '2027-01-13', '2027-01-14']);
    });

    it('records a date once when several instances run at the same time', async () => {
        await Promise.all([1, 2, 3, 4].map(() => runMissedCheckInJob(FIRST_MIDNIGHT)));
        expect(await listMissedDates()).toEqual([FIRST_DATE]);
    });

    it('does not alert again on a date whose alert was resolved', async () => {
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        const [alert] = await listAlerts(coach);
        await server.as(coach).patch(`/alerts/${alert.id}`, { status: 'resolved' });
        await runMissedCheckInJob('2027-01-13T05:01:00Z');
        expect(await listMissedDates()).toEqual([]);
    });

    it('reopens an acknowledged alert on the next missed date', async () => {
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        const [alert] = await listAlerts(coach);
        await server.as(coach).patch(`/alerts/${alert.id}`, { status: 'acknowledged' });
        await runMissedCheckInJob(SECOND_MIDNIGHT);
        expect(await listAlerts(coach)).toMatchObject([{ id: alert.id, status: 'open' }]);
    });
});

describe('missed-check-in notifications', () => {
    it('gives the member one, however many dates were missed', async () => {
        await runMissedCheckInJob(SECOND_MIDNIGHT);
        expect(await listNotifications(member)).toEqual([
            { kind: 'missed_checkin', memberId: member.id, subjectId: null },
        ]);
    });

    it('gives a staff member one for all of their members', async () => {
        await server.updateUser(program.otherMember, { coachId: coach.id });
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        expect(await listNotifications(coach)).toEqual([
            { kind: 'missed_checkin', memberId: null, subjectId: null },
        ]);
    });
});

describe('clock and zone changes', () => {
    it.each([
        ['back', '2026-10-31', '2026-11-01', '2026-11-02T04:30:00Z', '2026-11-02T05:00:00Z'],
        ['forward', '2027-03-13', '2027-03-14', '2027-03-15T03:59:00Z', '2027-03-15T04:00:00Z'],
    ])('ends the day when clocks go %s', async (_, joinDate, date, beforeMidnight, midnight) => {
        server.clock.setTime(`${joinDate}T15:00:00Z`);
        await createProgram();
        await runMissedCheckInJob(beforeMidnight);
        expect(await listMissedDates()).toEqual([]);
        await runMissedCheckInJob(midnight);
        expect(await listMissedDates()).toEqual([date]);
    });

    it('skips the dates that a change of zone cut short', async () => {
        // 13:00 on January 12 in New York is 03:00 on January 13 in Tokyo.
        server.clock.setTime('2027-01-12T18:00:00Z');
        await server.updateUser(member, { activatedAt: '2027-01-11T12:00:00Z' });
        await server.as(program.admin).patch('/organization', { timezone: 'Asia/Tokyo' });
        await runMissedCheckInJob('2027-01-14T15:00:00Z');
        expect(await listMissedDates()).toEqual(['2027-01-14']);
    });
});

describe('a check-in that arrives late', () => {
    it('resolves the alert when saved offline at 23:58 and sent at 00:10', async () => {
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        server.clock.setTime('2027-01-13T05:10:00Z');
        const checkIn = await saveCheckIn(member, FIRST_DATE, {
            updatedAt: '2027-01-13T04:58:00Z',
        });
        expect(checkIn.localDate).toBe(FIRST_DATE);
        expect(await listAlerts(coach, 'status=resolved')).toMatchObject([
            { isAutoResolved: true, resolvedById: null, note: expect.stringContaining('on time') },
        ]);
    });

    it('leaves the alert while another of its dates is missing', async () => {
        await runMissedCheckInJob(SECOND_MIDNIGHT);
        const checkIn = await saveCheckIn(member, FIRST_DATE);
        expect(await listAlerts(coach)).toMatchObject([
            { occurrences: [{ checkInId: null }, { checkInId: checkIn.id }] },
        ]);
    });

    it('resolves the alert when all of its dates arrive concurrently', async () => {
        await runMissedCheckInJob(SECOND_MIDNIGHT);
        await Promise.all([FIRST_DATE, '2027-01-13'].map((date) => saveCheckIn(member, date)));
        expect(await listAlerts(coach)).toEqual([]);
    });

    it('leaves the alert when the check-in is for the next date', async () => {
        await runMissedCheckInJob(FIRST_MIDNIGHT);
        await saveCheckIn(member, '2027-01-13', { mood: 1, updatedAt: FIRST_MIDNIGHT });
        expect(await listMissedDates()).toEqual([FIRST_DATE]);
    });
});

describe('a check-in that races the job', () => {
    const REQUEST_TIME = '2027-01-13T04:59:59Z';

    beforeEach(() => server.clock.setTime(REQUEST_TIME));

    function storeCheckIn(context) {
        const values = { mood: 4, craving: 2, sleepHours: 7, updatedAt: REQUEST_TIME };
        return upsertCheckIn(context, { kind: 'daily', localDate: FIRST_DATE }, values);
    }

    it('resolves the alert that the job created before the check-in committed', async () => {
        await server.runAs(member, async (context) => {
            const checkIn = await storeCheckIn(context);
            await runMissedCheckInJob(FIRST_MIDNIGHT);
            await recordCheckInAlerts(context, checkIn);
        });
        expect(await listAlerts(coach)).toEqual([]);
    });

    it('makes the job wait for a check-in that is about to commit', async () => {
        let jobPromise;
        await server.runAs(member, async (context) => {
            await recordCheckInAlerts(context, await storeCheckIn(context));
            jobPromise = runMissedCheckInJob(FIRST_MIDNIGHT);
            await server.waitForBlockedConnection();
        });
        await jobPromise;
        expect(await listNotifications(member)).toEqual([]);
    });
});
