import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import type { TestProgram } from '../../dev/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
// The program is created on Monday, January 11, so this is the first week of whole days.
const SECOND_WEEK = 'from=2027-01-18&to=2027-01-24';
let program: TestProgram;

beforeEach(async () => {
    program = await server.createProgram();
});

async function saveCheckIn(member, localDate, values = {}) {
    const updatedAt = `${localDate}T17:00:00.000Z`;
    server.clock.setTime(updatedAt);
    await server.as(member).put(`/me/check-ins/daily/${localDate}`, {
        mood: 3,
        craving: 2,
        sleepHours: 7,
        updatedAt,
        ...values,
    });
}

async function setStatus(member, status, time) {
    server.clock.setTime(time);
    await server.as(program.admin).patch(`/users/${member.id}`, { status });
}

async function getReport(query, path = '/report') {
    server.clock.setTime('2027-01-27T15:00:00.000Z');
    return (await server.as(program.admin).get(`${path}?${query}`)).body;
}

describe('GET /report', () => {
    it('averages daily check-ins for the program and for each house', async () => {
        await saveCheckIn(program.member, '2027-01-18', { mood: 5, craving: 0, sleepHours: 8 });
        await saveCheckIn(program.member, '2027-01-19', { mood: 4, craving: 1, sleepHours: 6.5 });
        await saveCheckIn(program.otherMember, '2027-01-19', {
            mood: 3,
            craving: 5,
            sleepHours: 5,
        });
        expect(await getReport(SECOND_WEEK)).toMatchObject({
            program: {
                activeMemberCount: 2,
                checkInRate: 3 / 14,
                averageMood: 4,
                averageCraving: 2,
                averageSleepHours: 6.5,
            },
            houses: [
                {
                    houseName: 'Maple Street House',
                    section: { activeMemberCount: 1, checkInRate: 2 / 7, averageMood: 4.5 },
                },
                { houseName: 'Oak House', section: { checkInRate: 1 / 7, averageMood: 3 } },
            ],
        });
    });

    it('clips ISO weeks to the range, and leaves a week without check-ins null', async () => {
        await saveCheckIn(program.member, '2027-01-14', { mood: 5 });
        await saveCheckIn(program.member, '2027-01-17', { mood: 2 });
        expect((await getReport('from=2027-01-15&to=2027-01-19')).program.weeks).toMatchObject([
            { from: '2027-01-15', to: '2027-01-17', averageMood: 2, checkInRate: 1 / 6 },
            { from: '2027-01-18', to: '2027-01-19', averageMood: null, checkInRate: 0 },
        ]);
    });

    it('excludes the day of joining and today from the rate', async () => {
        await saveCheckIn(program.member, '2027-01-11');
        await saveCheckIn(program.member, '2027-01-12');
        await saveCheckIn(program.member, '2027-01-27');
        const { houses } = await getReport('from=2027-01-01&to=2027-01-31');
        expect(houses[0].section).toMatchObject({ checkInCount: 3, checkInRate: 1 / 15 });
    });

    it('expects no check-in while a member was deactivated', async () => {
        await saveCheckIn(program.member, '2027-01-18');
        await setStatus(program.member, 'deactivated', '2027-01-19T17:00:00.000Z');
        await setStatus(program.member, 'active', '2027-01-23T17:00:00.000Z');
        const { houses } = await getReport(SECOND_WEEK);
        expect(houses[0].section).toMatchObject({ activeMemberCount: 1, checkInRate: 1 / 2 });
    });

    it('counts a check-in once on a day of deactivation and reactivation', async () => {
        await saveCheckIn(program.member, '2027-01-19');
        await setStatus(program.member, 'deactivated', '2027-01-19T18:00:00.000Z');
        await setStatus(program.member, 'active', '2027-01-19T19:00:00.000Z');
        expect((await getReport(SECOND_WEEK)).program.checkInCount).toBe(1);
    });

    it('lists members without a house separately', async () => {
        await server.createUser({ orgId: program.orgId, role: 'member' });
        expect((await getReport(SECOND_WEEK)).houses.at(-1)).toMatchObject({
            houseId: null,
            section: { activeMemberCount: 1 },
        });
    });

    it('has no rate for a range before anyone joined', async () => {
        expect((await getReport('from=2026-12-01&to=2026-12-31')).program).toMatchObject({
            activeMemberCount: 0,
            checkInRate: null,
        });
    });

    it.each(['from=2027-01-02&to=2027-01-01', 'from=2026-01-01&to=2027-01-02'])(
        'refuses the range %s',
        async (query) => {
            expect((await getReport(query)).errors).toMatchObject([{ field: 'to' }]);
        },
    );
});

describe('alerts in the report', () => {
    async function acknowledgeAlertAfter(minuteCount) {
        server.clock.advanceTime(minuteCount * 60_000);
        const { items } = (await server.as(program.admin).get('/alerts')).body;
        const alert = items.find(({ status }) => status === 'open');
        await server.as(program.admin).patch(`/alerts/${alert.id}`, { status: 'acknowledged' });
    }

    it('counts them by type, with the median time to acknowledge', async () => {
        await saveCheckIn(program.member, '2027-01-18', { craving: 9 });
        await acknowledgeAlertAfter(10);
        await saveCheckIn(program.otherMember, '2027-01-19', { craving: 9 });
        await acknowledgeAlertAfter(30);
        expect((await getReport(SECOND_WEEK)).program).toMatchObject({
            alertCounts: { highCraving: 2, lowMoodStreak: 0, missedCheckin: 0 },
            medianAcknowledgeMinutes: 20,
        });
    });

    it('keeps the first acknowledgement of a reopened alert', async () => {
        await saveCheckIn(program.member, '2027-01-18', { craving: 9 });
        await acknowledgeAlertAfter(10);
        await saveCheckIn(program.member, '2027-01-20', { craving: 9 });
        await acknowledgeAlertAfter(5);
        expect((await getReport(SECOND_WEEK)).program.medianAcknowledgeMinutes).toBe(10);
    });
});

describe('GET /report/export', () => {
    it("holds the report's figures", async () => {
        await saveCheckIn(program.member, '2027-01-18', { mood: 5 });
        const { content } = await getReport(SECOND_WEEK, '/report/export');
        expect(parse(content, { bom: true, columns: true })[0]).toMatchObject({
            House: 'Whole program',
            'Active members': '2',
            'Check-in rate (%)': '7.1',
            'Average mood (1 to 5)': '5',
        });
    });

    it.each(['=SUM(A1)', '+1+1', '-1+1', '@SUM(A1)', '＝1+1'])(
        'writes the house name %s as text',
        async (name) => {
            await server.as(program.admin).post('/houses', { name });
            expect((await getReport(SECOND_WEEK, '/report/export')).content).toContain(
                `\r\n"'${name}",`,
            );
        },
    );

    it('quotes a name that holds another list separator', async () => {
        await server.as(program.admin).post('/houses', { name: 'Elm;=1+1' });
        expect((await getReport(SECOND_WEEK, '/report/export')).content).toContain('"Elm;=1+1"');
    });
});
