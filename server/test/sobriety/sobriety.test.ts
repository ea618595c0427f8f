import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let program;

beforeEach(async () => {
    program = await server.createProgram();
});

/** The clock stands at 15:00 UTC on 2027-01-11. minute orders the writes within the hour before. */
function savePeriod(periodIndex, startDate, { id = randomUUID(), minute = 0, ...body } = {}) {
    const updatedAt = new Date(Date.UTC(2027, 0, 11, 14, minute)).toISOString();
    return server
        .as(program.member)
        .put(`/me/sobriety-periods/${id}`, { periodIndex, startDate, updatedAt, ...body });
}

function listPeriods(user = program.member) {
    return server.as(user).get(`/members/${program.member.id}/sobriety-periods`);
}

async function listRanges() {
    return (await listPeriods()).body.items.map(({ startDate, endedAt }) => [startDate, endedAt]);
}

describe('setting and correcting', () => {
    it("stores the first date as one period under the phone's id", async () => {
        const id = randomUUID();
        const response = await savePeriod(0, '2026-06-25', { id });
        expect(response.body.items).toMatchObject([{ id, startDate: '2026-06-25', endedAt: null }]);
    });

    it('corrects the current period without adding one', async () => {
        await savePeriod(0, '2026-06-25');
        await savePeriod(0, '2026-06-20', { minute: 1 });
        expect(await listRanges()).toEqual([['2026-06-20', null]]);
    });

    it('accepts today', async () => {
        expect((await savePeriod(0, '2027-01-11')).status).toBe(200);
    });

    it('refuses tomorrow, naming the field', async () => {
        const response = await savePeriod(0, '2027-01-12');
        expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'startDate' }] });
    });

    it('refuses a date that has begun in UTC but not in the organization', async () => {
        server.clock.setTime('2027-01-12T03:15:00Z');
        expect((await savePeriod(0, '2027-01-12')).status).toBe(400);
    });

    it('answers clock_skew to an updatedAt in the future', async () => {
        const response = await savePeriod(0, '2027-01-01', { minute: 70 });
        expect(response.body.code).toBe('clock_skew');
    });
});

describe('starting again', () => {
    beforeEach(() => savePeriod(0, '2026-07-20'));

    it('ends the current period on the new date and keeps it', async () => {
        await savePeriod(1, '2026-11-25', { minute: 1 });
        expect(await listRanges()).toEqual([
            ['2026-07-20', '2026-11-25'],
            ['2026-11-25', null],
        ]);
    });

    it('refuses a date before the current start', async () => {
        const response = await savePeriod(1, '2026-07-19', { minute: 1 });
        expect(response.body).toMatchObject({ status: 409, code: 'sobriety_period_overlap' });
    });

    it('accepts the day of the current start', async () => {
        await savePeriod(1, '2026-07-20', { minute: 1 });
        expect(await listRanges()).toEqual([
            ['2026-07-20', '2026-07-20'],
            ['2026-07-20', null],
        ]);
    });

    it("moves the previous period's end with a correction", async () => {
        await savePeriod(1, '2026-11-25', { minute: 1 });
        await savePeriod(1, '2026-11-20', { minute: 2 });
        expect((await listRanges())[0]).toEqual(['2026-07-20', '2026-11-20']);
    });

    it('adds one period when a request past the end of the list is repeated', async () => {
        const options = { id: randomUUID(), minute: 1 };
        await savePeriod(5, '2026-11-25', options);
        await savePeriod(5, '2026-11-25', options);
        expect(await listRanges()).toHaveLength(2);
    });
});

describe('two devices', () => {
    it('keeps the latest of concurrent first dates', async () => {
        await Promise.all(
            [3, 5, 1, 4, 2].map((minute) => savePeriod(0, `2026-06-0${minute}`, { minute })),
        );
        expect(await listRanges()).toEqual([['2026-06-05', null]]);
    });

    it.each([[[1, 2]], [[2, 1]]])(
        'merges two restarts that arrive in order %j',
        async (minutes) => {
            await savePeriod(0, '2026-07-20');
            for (const minute of minutes) {
                await savePeriod(1, `2026-12-0${minute}`, { minute });
            }
            expect(await listRanges()).toEqual([
                ['2026-07-20', '2026-12-02'],
                ['2026-12-02', null],
            ]);
        },
    );

    it('applies a late correction to the period that has since ended', async () => {
        await savePeriod(0, '2026-07-20');
        await savePeriod(1, '2026-11-25', { minute: 1 });
        await savePeriod(0, '2026-07-01', { minute: 2 });
        expect(await listRanges()).toEqual([
            ['2026-07-01', '2026-11-25'],
            ['2026-11-25', null],
        ]);
    });

    it("refuses a late correction past the next period's start", async () => {
        await savePeriod(0, '2026-07-20');
        await savePeriod(1, '2026-11-25', { minute: 1 });
        expect((await savePeriod(0, '2026-12-01', { minute: 2 })).status).toBe(409);
    });
});

describe('scope', () => {
    it("shows the periods to the member's coach", async () => {
        await savePeriod(0, '2026-07-20');
        expect((await listPeriods(program.coach)).body.items).toHaveLength(1);
    });

    it.each(['otherCoach', 'otherMember'])('answers 404 to %s', async (name) => {
        expect((await listPeriods(program[name])).status).toBe(404);
    });

    it("answers 404 to a write with another member's period id", async () => {
        const id = randomUUID();
        await savePeriod(0, '2026-07-20', { id });
        const response = await server.as(program.otherMember).put(`/me/sobriety-periods/${id}`, {
            periodIndex: 0,
            startDate: '2026-01-01',
            updatedAt: '2027-01-11T14:30:00Z',
        });
        expect(response.status).toBe(404);
    });
});
