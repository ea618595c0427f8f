import { beforeEach, describe, expect, it } from 'vitest';
import { createAlertFixtures } from '../alerts/alertFixtures.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { saveCheckIn, listAlerts } = createAlertFixtures(server);
const TODAY = '2027-01-11';
let program;

beforeEach(async () => {
    program = await server.createProgram();
});

function createMember(displayName) {
    return server.createUser({ orgId: program.orgId, role: 'member', displayName });
}

async function getRoster(query = '', user = program.admin) {
    return (await server.as(user).get(`/members?${query}`)).body;
}

async function listNames(query, user) {
    return (await getRoster(query, user)).items.map(({ displayName }) => displayName);
}

describe('GET /members', () => {
    it.each([
        ['coach', ['Jordan Reyes']],
        ['otherHouseManager', ['Sam Kowalski']],
        ['admin', ['Jordan Reyes', 'Sam Kowalski']],
    ])('lists the scope of %s', async (userKey, expectedNames) => {
        expect(await listNames('', program[userKey])).toEqual(expectedNames);
    });

    it.each(['invited', 'deactivated'])('omits a member who is %s', async (status) => {
        await server.updateUser(program.member, { status });
        expect(await listNames()).toEqual(['Sam Kowalski']);
    });

    it('returns every column', async () => {
        const { orgId, houseId, member, coach } = program;
        await saveCheckIn(member, TODAY, { craving: 9, updatedAt: START_TIME });
        await server.ownerDb
            .insertInto('sobrietyPeriods')
            .values({ orgId, memberId: member.id, startDate: '2027-01-01', updatedAt: START_TIME })
            .execute();
        expect((await getRoster('', coach)).items).toEqual([
            {
                id: member.id,
                displayName: 'Jordan Reyes',
                status: 'active',
                houseId,
                houseName: 'Maple Street House',
                lastCheckInAt: START_TIME,
                hasCheckedInToday: true,
                sobrietyStartDate: '2027-01-01',
                daysSober: 10,
                alertTypes: ['high_craving'],
            },
        ]);
    });

    it('sorts by most urgent alert, then by who has not checked in', async () => {
        await saveCheckIn(await createMember('Ada Done'), TODAY);
        await saveCheckIn(await createMember('Zoe Craving'), TODAY, { craving: 9 });
        for (const date of ['2027-01-09', '2027-01-10', TODAY]) {
            await saveCheckIn(program.otherMember, date, { mood: 1 });
        }
        expect(await listNames()).toEqual([
            'Zoe Craving',
            'Sam Kowalski',
            'Jordan Reyes',
            'Ada Done',
        ]);
    });

    it('totals the whole scope, whatever the filters', async () => {
        await saveCheckIn(program.member, TODAY, { craving: 9 });
        expect((await getRoster('search=nobody')).totals).toEqual({
            localDate: TODAY,
            memberCount: 2,
            checkedInCount: 1,
            needsSupportCount: 1,
        });
    });

    it("keeps a check-in as today's until the organization's midnight", async () => {
        await saveCheckIn(program.member, TODAY);
        server.clock.setTime('2027-01-12T04:59:00Z');
        expect((await getRoster()).totals.checkedInCount).toBe(1);
        server.clock.setTime('2027-01-12T05:00:00Z');
        expect((await getRoster()).totals.checkedInCount).toBe(0);
    });

    it("does not count a weekly check-in as today's", async () => {
        await saveCheckIn(program.member, TODAY, { kind: 'weekly' });
        expect((await getRoster()).totals.checkedInCount).toBe(0);
    });

    it('filters by house', async () => {
        expect(await listNames(`houseId=${program.otherHouseId}`)).toEqual(['Sam Kowalski']);
    });

    it('filters by unresolved alert', async () => {
        await saveCheckIn(program.member, TODAY, { craving: 9 });
        await saveCheckIn(program.otherMember, TODAY, { craving: 9 });
        const [alert] = await listAlerts(program.coach);
        await server.as(program.coach).patch(`/alerts/${alert.id}`, { status: 'resolved' });
        expect(await listNames('needsSupport=true')).toEqual(['Sam Kowalski']);
    });

    it('searches without case or accents', async () => {
        await createMember('José Núñez');
        expect(await listNames('search=SE%20nun')).toEqual(['José Núñez']);
    });

    it('reads a wildcard character literally', async () => {
        expect(await listNames('search=%25')).toEqual([]);
    });

    it('pages through members with the same name, each once', async () => {
        await Promise.all(['Jordan Reyes', 'Jordan Reyes'].map(createMember));
        const firstPage = await getRoster('limit=2');
        const secondPage = await getRoster(`limit=2&cursor=${firstPage.nextCursor}`);
        expect([...firstPage.items, ...secondPage.items]).toEqual((await getRoster()).items);
    });
});

describe('GET /members/{memberId}', () => {
    it('returns a deactivated member', async () => {
        await server.updateUser(program.member, { status: 'deactivated' });
        const { body } = await server.as(program.coach).get(`/members/${program.member.id}`);
        expect(body).toMatchObject({ status: 'deactivated', daysSober: null, lastCheckInAt: null });
    });

    it.each(['otherMember', 'houseManager'])('answers a coach 404 for %s', async (userKey) => {
        const response = await server.as(program.coach).get(`/members/${program[userKey].id}`);
        expect(response.status).toBe(404);
    });
});
