import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createAlertFixtures } from './alertFixtures.ts';

const server = await startTestServer();
const { saveCheckIn, listAlerts, listNotifications } = createAlertFixtures(server);
const TODAY = '2027-01-11';
let program, member, coach;

beforeEach(async () => {
    program = await server.createProgram();
    ({ member, coach } = program);
});

async function updateFirstAlert(status) {
    const [alert] = await listAlerts(coach);
    await server.as(coach).patch(`/alerts/${alert.id}`, { status });
}

async function saveLowMoods(days) {
    for (const day of days) {
        await saveCheckIn(member, `2027-01-${day}`, { mood: 2 });
    }
}

describe('high craving', () => {
    it.each(['daily', 'weekly'])('alerts on cravings of 8 in a %s check-in', async (kind) => {
        await saveCheckIn(member, TODAY, { kind, craving: 8, mood: 3, sleepHours: 4.5 });
        expect(await listAlerts(coach)).toMatchObject([
            {
                type: 'high_craving',
                status: 'open',
                memberName: 'Jordan Reyes',
                occurrences: [{ localDate: TODAY, craving: 8, mood: 3, sleepHours: 4.5 }],
            },
        ]);
    });

    it('does not alert on cravings of 7', async () => {
        await saveCheckIn(member, '2027-01-10', { craving: 7 });
        expect(await listAlerts(coach)).toEqual([]);
    });

    it('adds a second day to the unresolved alert', async () => {
        await saveCheckIn(member, '2027-01-10', { craving: 9 });
        await saveCheckIn(member, TODAY, { craving: 8 });
        expect(await listAlerts(coach)).toMatchObject([
            { occurrenceCount: 2, occurrences: [{ craving: 8 }, { craving: 9 }] },
        ]);
    });

    it('counts an edit only when it exceeds the highest value alerted on', async () => {
        for (const craving of [9, 9, 3, 8, 9, 10]) {
            await saveCheckIn(member, TODAY, { craving });
        }
        expect(await listAlerts(coach)).toMatchObject([
            { occurrences: [{ craving: 10 }, { craving: 9 }] },
        ]);
    });

    it('keeps the alert and its values when the craving is lowered', async () => {
        await saveCheckIn(member, TODAY, { craving: 9 });
        await saveCheckIn(member, TODAY, { craving: 1 });
        expect(await listAlerts(coach)).toMatchObject([{ occurrences: [{ craving: 9 }] }]);
    });

    it('reopens an acknowledged alert', async () => {
        await saveCheckIn(member, TODAY, { craving: 8 });
        await updateFirstAlert('acknowledged');
        await saveCheckIn(member, TODAY, { craving: 9 });
        expect(await listAlerts(coach)).toMatchObject([{ status: 'open', acknowledgedAt: null }]);
    });

    it('opens a new alert after the first was resolved', async () => {
        await saveCheckIn(member, TODAY, { craving: 8 });
        await updateFirstAlert('resolved');
        await saveCheckIn(member, TODAY, { craving: 9 });
        expect(await listAlerts(coach)).toMatchObject([{ occurrences: [{ craving: 9 }] }]);
    });

    it('stays resolved when only the note is edited', async () => {
        await saveCheckIn(member, TODAY, { craving: 9 });
        await updateFirstAlert('resolved');
        await saveCheckIn(member, TODAY, { craving: 9, note: 'Better now' });
        expect(await listAlerts(coach)).toEqual([]);
    });

    it('keeps one alert under concurrent check-ins', async () => {
        const days = ['06', '07', '08', '09', '10', '11'];
        await Promise.all(days.map((day) => saveCheckIn(member, `2027-01-${day}`, { craving: 9 })));
        expect(await listAlerts(coach)).toMatchObject([{ occurrenceCount: 6 }]);
    });
});

describe('low-mood streak', () => {
    it.each([
        ['09', '10', '11'],
        ['09', '11', '10'],
        ['10', '09', '11'],
        ['10', '11', '09'],
        ['11', '09', '10'],
        ['11', '10', '09'],
    ])('alerts when the dates arrive as %s, %s, %s', async (...days) => {
        await saveLowMoods(days);
        expect(await listAlerts(coach)).toMatchObject([
            { type: 'low_mood_streak', occurrenceCount: 3 },
        ]);
    });

    it('alerts once when the dates arrive concurrently', async () => {
        await Promise.all(['09', '10', '11'].map((day) => saveLowMoods([day])));
        expect(await listNotifications(coach)).toHaveLength(1);
    });

    it('does not alert across a day without a check-in', async () => {
        await saveLowMoods(['07', '08', '10', '11']);
        expect(await listAlerts(coach)).toEqual([]);
    });

    it('does not alert across a day with mood 3', async () => {
        await saveCheckIn(member, '2027-01-10', { mood: 3 });
        await saveLowMoods(['09', '11']);
        expect(await listAlerts(coach)).toEqual([]);
    });

    it('does not count a weekly check-in', async () => {
        await saveCheckIn(member, '2027-01-10', { kind: 'weekly', mood: 1 });
        await saveLowMoods(['09', '11']);
        expect(await listAlerts(coach)).toEqual([]);
    });

    it('alerts when an edit completes the streak', async () => {
        await saveCheckIn(member, TODAY, { mood: 4 });
        await saveLowMoods(['09', '10', '11']);
        expect(await listAlerts(coach)).toHaveLength(1);
    });

    it('does not notify again for an edit within the streak', async () => {
        await saveLowMoods(['09', '10', '11']);
        await saveCheckIn(member, TODAY, { mood: 1 });
        expect(await listNotifications(coach)).toHaveLength(1);
    });

    it('adds a fourth day to the alert', async () => {
        await saveLowMoods(['08', '09', '10', '11']);
        expect(await listAlerts(coach)).toMatchObject([{ occurrenceCount: 4 }]);
    });

    it('gives a new alert the whole streak after the first was resolved', async () => {
        await saveLowMoods(['08', '09', '10']);
        await updateFirstAlert('resolved');
        await saveLowMoods(['11']);
        expect(await listAlerts(coach)).toMatchObject([{ occurrenceCount: 3 }]);
    });
});

describe('support-alert notifications', () => {
    async function countNotifications(users) {
        const lists = await Promise.all(users.map(listNotifications));
        return lists.map((notifications) => notifications.length);
    }

    it('names the member and the alert', async () => {
        await saveCheckIn(member, TODAY, { craving: 9 });
        const [alert] = await listAlerts(coach);
        expect(await listNotifications(coach)).toEqual([
            { kind: 'support_alert', memberId: member.id, subjectId: alert.id },
        ]);
    });

    it('reach the coach and the house manager only', async () => {
        const { houseManager, admin, otherCoach } = program;
        await saveCheckIn(member, TODAY, { craving: 9 });
        expect(await countNotifications([coach, houseManager, admin, otherCoach, member])).toEqual([
            1, 1, 0, 0, 0,
        ]);
    });

    it('reach the administrators when the member has no other staff', async () => {
        await server.updateUser(member, { coachId: null, houseId: null });
        await saveCheckIn(member, TODAY, { craving: 9 });
        expect(await listNotifications(program.admin)).toHaveLength(1);
    });

    it('are sent again for each occurrence', async () => {
        await saveCheckIn(member, TODAY, { craving: 8 });
        await saveCheckIn(member, TODAY, { craving: 9 });
        expect(await listNotifications(coach)).toHaveLength(2);
    });
});

describe('record_check_in_alerts', () => {
    it("refuses another member's check-in", async () => {
        const checkIn = await saveCheckIn(member, TODAY, { craving: 9 });
        const result = server.runAs(program.otherMember, ({ db, now }) =>
            sql`SELECT record_check_in_alerts(${checkIn.id}, ${now})`.execute(db),
        );
        await expect(result).rejects.toThrow('query returned no rows');
    });
});
