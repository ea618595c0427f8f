import { beforeEach, describe, expect, it } from 'vitest';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let program;

beforeEach(async () => {
    program = await server.createProgram();
});

function saveCheckIn(path, values = {}) {
    const body = { mood: 4, craving: 2, sleepHours: 7, updatedAt: START_TIME, ...values };
    return server.as(program.member).put(`/me/check-ins/${path}`, body);
}

async function listCheckIns(query = '') {
    return (await server.as(program.member).get(`/members/${program.member.id}/check-ins?${query}`))
        .body;
}

function updateOrganization(values) {
    return server.ownerDb
        .updateTable('organizations')
        .set(values)
        .where('id', '=', program.orgId)
        .execute();
}

describe('saving a daily check-in', () => {
    it('stores the values', async () => {
        await saveCheckIn('daily/2027-01-11', { sleepHours: 7.5, note: 'Long shift' });
        expect((await listCheckIns()).items).toMatchObject([
            { localDate: '2027-01-11', mood: 4, craving: 2, sleepHours: 7.5, note: 'Long shift' },
        ]);
    });

    it('edits the first on a second submission', async () => {
        await saveCheckIn('daily/2027-01-11');
        await saveCheckIn('daily/2027-01-11', { mood: 2, updatedAt: '2027-01-11T15:01:00Z' });
        expect((await listCheckIns()).items).toMatchObject([{ mood: 2, createdAt: START_TIME }]);
    });

    it('answers an older write with the stored record', async () => {
        await saveCheckIn('daily/2027-01-11');
        const response = await saveCheckIn('daily/2027-01-11', {
            mood: 1,
            updatedAt: '2027-01-11T14:00:00Z',
        });
        expect(response.body).toMatchObject({ mood: 4, updatedAt: START_TIME });
    });

    it('keeps the latest of concurrent writes', async () => {
        const moods = [3, 5, 1, 4, 2];
        await Promise.all(
            moods.map((mood) =>
                saveCheckIn('daily/2027-01-11', { mood, updatedAt: `2027-01-11T14:0${mood}:00Z` }),
            ),
        );
        expect((await listCheckIns()).items).toMatchObject([{ mood: 5 }]);
    });

    it('keeps the date of one saved at 23:58 and sent after midnight', async () => {
        server.clock.setTime('2027-01-12T05:10:00Z');
        const response = await saveCheckIn('daily/2027-01-11', {
            updatedAt: '2027-01-12T04:58:00Z',
        });
        expect(response.body).toMatchObject({
            localDate: '2027-01-11',
            receivedAt: '2027-01-12T05:10:00.000Z',
        });
    });

    it('refuses an edit made after midnight', async () => {
        expect((await saveCheckIn('daily/2027-01-10')).body).toMatchObject({
            status: 409,
            code: 'check_in_date_mismatch',
        });
    });

    it('accepts one that was queued under an earlier time zone', async () => {
        await updateOrganization({
            timezone: 'Asia/Tokyo',
            previousTimezones: ['America/New_York'],
        });
        expect((await saveCheckIn('daily/2027-01-11')).status).toBe(200);
    });

    it("answers clock_skew with the server's time", async () => {
        const response = await saveCheckIn('daily/2027-01-11', {
            updatedAt: '2027-01-11T15:05:01Z',
        });
        expect(response.body).toMatchObject({ code: 'clock_skew', serverTime: START_TIME });
    });

    it('counts the note in code points', async () => {
        expect((await saveCheckIn('daily/2027-01-11', { note: '😀'.repeat(2_000) })).status).toBe(
            200,
        );
    });

    it.each([
        ['mood', 0],
        ['mood', 2.5],
        ['craving', 11],
        ['sleepHours', 7.25],
        ['sleepHours', 1e-181],
        ['note', 'a'.repeat(2_001)],
        ['note', 'a\0b'],
        ['wins', 'Weekly only'],
        ['updatedAt', 'yesterday'],
    ])('names the field of invalid value %# (%s)', async (field, value) => {
        const response = await saveCheckIn('daily/2027-01-11', { [field]: value });
        expect(response.status).toBe(400);
        expect(response.body.errors[0].field).toBe(field);
    });
});

describe('saving a weekly check-in', () => {
    it('leaves the daily one in place', async () => {
        await saveCheckIn('daily/2027-01-11');
        await saveCheckIn('weekly/2027-01-11', { wins: 'Three meetings' });
        expect((await listCheckIns()).items.map((item) => item.kind)).toEqual(['weekly', 'daily']);
    });

    it('edits the first of the same ISO week', async () => {
        await saveCheckIn('weekly/2027-01-04', {
            wins: 'Monday',
            updatedAt: '2027-01-04T15:00:00Z',
        });
        await saveCheckIn('weekly/2027-01-10', {
            wins: 'Sunday',
            updatedAt: '2027-01-10T15:00:00Z',
        });
        expect((await listCheckIns()).items).toMatchObject([
            { wins: 'Sunday', localDate: '2027-01-10' },
        ]);
    });

    it("answers an older write with the week's stored record", async () => {
        await saveCheckIn('weekly/2027-01-10', {
            wins: 'Sunday',
            updatedAt: '2027-01-10T15:00:00Z',
        });
        const response = await saveCheckIn('weekly/2027-01-05', {
            wins: 'Tuesday',
            updatedAt: '2027-01-05T15:00:00Z',
        });
        expect(response.body.wins).toBe('Sunday');
    });

    it('starts a new record on Monday', async () => {
        await saveCheckIn('weekly/2027-01-10', { updatedAt: '2027-01-10T15:00:00Z' });
        await saveCheckIn('weekly/2027-01-11');
        expect((await listCheckIns()).items).toHaveLength(2);
    });

    it('is refused while the organization has it off', async () => {
        await updateOrganization({ weeklyCheckinEnabled: false });
        expect((await saveCheckIn('weekly/2027-01-11')).body.code).toBe('weekly_check_in_disabled');
    });
});

describe('listing check-ins', () => {
    const getDates = (page) => page.items.map((item) => item.localDate);

    beforeEach(async () => {
        for (const date of ['2027-01-09', '2027-01-11', '2027-01-10']) {
            await saveCheckIn(`daily/${date}`, { updatedAt: `${date}T14:00:00Z` });
        }
    });

    it('pages newest first', async () => {
        const firstPage = await listCheckIns('limit=2');
        const secondPage = await listCheckIns(`limit=2&cursor=${firstPage.nextCursor}`);
        expect([getDates(firstPage), getDates(secondPage), secondPage.nextCursor]).toEqual([
            ['2027-01-11', '2027-01-10'],
            ['2027-01-09'],
            null,
        ]);
    });

    it('includes both ends of a date range', async () => {
        expect(getDates(await listCheckIns('from=2027-01-09&to=2027-01-10'))).toEqual([
            '2027-01-10',
            '2027-01-09',
        ]);
    });

    it('refuses a cursor that it did not issue', async () => {
        expect((await listCheckIns('cursor=abc')).errors[0].field).toBe('cursor');
    });

    it("records a coach's reads once an hour", async () => {
        const readCheckIns = () =>
            server.as(program.coach).get(`/members/${program.member.id}/check-ins`);
        await readCheckIns();
        await readCheckIns();
        server.clock.advanceTime(3_600_000);
        await readCheckIns();
        const records = await server.ownerDb
            .selectFrom('accessRecords')
            .select('readerId')
            .where('memberId', '=', program.member.id)
            .execute();
        expect(records).toEqual([{ readerId: program.coach.id }, { readerId: program.coach.id }]);
    });
});
