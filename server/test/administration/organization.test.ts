import { describe, expect, it } from 'vitest';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listMissedDates(member) {
    const occurrences = await server.ownerDb
        .selectFrom('alertOccurrences')
        .select('localDate')
        .where('memberId', '=', member.id)
        .execute();
    return occurrences.map(({ localDate }) => localDate);
}

async function runMissedCheckInJobAt(time) {
    server.clock.setTime(time);
    await server.runScheduledJob('record_missed_check_ins');
}

describe('PATCH /organization', () => {
    it('changes every setting', async () => {
        const { admin, member } = await server.createProgram();
        const changes = {
            name: 'Harbor House',
            timezone: 'Europe/London',
            placeCheckinEnabled: true,
            weeklyCheckinEnabled: false,
            weeklyDueWeekday: 5,
            crisisPhone: '116 123',
            emergencyPhone: '999',
            programPhone: '+44 (20) 7946-0000',
        };
        await server.as(admin).patch('/organization', changes);
        expect((await server.as(member).get('/me')).body.organization).toMatchObject(changes);
    });

    it('accepts a body without changes', async () => {
        const { admin } = await server.createProgram();
        expect((await server.as(admin).patch('/organization', {})).status).toBe(200);
    });

    it.each([
        ['timezone', 'EST'],
        ['timezone', 'America/NEW_YORK'],
        ['crisisPhone', 'call us'],
        ['emergencyPhone', ''],
        ['weeklyDueWeekday', 8],
    ])('refuses %s %j', async (field, value) => {
        const { admin } = await server.createProgram();
        const { body } = await server.as(admin).patch('/organization', { [field]: value });
        expect(body.errors).toMatchObject([{ field }]);
    });

    it('records the previous time zone and the time of the change', async () => {
        const { admin, orgId } = await server.createProgram();
        await server.as(admin).patch('/organization', { timezone: 'America/Denver' });
        expect(
            await server.ownerDb
                .selectFrom('organizations')
                .selectAll()
                .where('id', '=', orgId)
                .executeTakeFirst(),
        ).toMatchObject({
            previousTimezones: ['America/New_York'],
            timezoneChangedAt: START_TIME,
        });
    });
});

describe('a time zone change that ends the day early', () => {
    // At START_TIME it is 10:00 on January 11 in New York, and 04:00 on January 12 in Auckland.
    async function moveProgramToAuckland() {
        const { admin, orgId } = await server.createProgram();
        const member = await server.createUser({
            orgId,
            role: 'member',
            activatedAt: '2027-01-10T15:00:00.000Z',
        });
        await server.as(admin).patch('/organization', { timezone: 'Pacific/Auckland' });
        return member;
    }

    it('creates no missed check-in for that day', async () => {
        const member = await moveProgramToAuckland();
        await runMissedCheckInJobAt('2027-01-11T15:30:00.000Z');
        expect(await listMissedDates(member)).toEqual([]);
    });

    it('still reports a later day as missed', async () => {
        const member = await moveProgramToAuckland();
        await runMissedCheckInJobAt('2027-01-14T12:00:00.000Z');
        expect(await listMissedDates(member)).toContain('2027-01-14');
    });
});

describe('GET /timezones', () => {
    it('lists each zone with its common name and current offset', async () => {
        const { admin } = await server.createProgram();
        expect((await server.as(admin).get('/timezones')).body.items).toContainEqual({
            name: 'America/New_York',
            genericName: 'Eastern Time',
            offsetMinutes: -300,
        });
    });
});

describe('GET /organization/summary', () => {
    it('counts everyone who is not deactivated', async () => {
        const { admin, member } = await server.createProgram();
        await server.as(admin).patch(`/users/${member.id}`, { status: 'deactivated' });
        await server.as(admin).post('/invites', { email: 'kim@example.org', role: 'member' });
        expect((await server.as(admin).get('/organization/summary')).body).toEqual({
            houseCount: 2,
            memberCount: 2,
            staffCount: 5,
            invitedCount: 1,
            withoutCoachCount: 1,
        });
    });
});
