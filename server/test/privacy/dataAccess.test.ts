import { beforeEach, describe, expect, it } from 'vitest';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let program;

beforeEach(async () => {
    program = await server.createProgram();
});

async function listViewers(member) {
    return (await server.as(member).get('/me/data-viewers')).body.items;
}

async function listRecords(member, query = '') {
    return (await server.as(member).get(`/me/access-records?${query}`)).body;
}

function readPlan(reader) {
    return server.as(reader).get(`/members/${program.member.id}/plan`);
}

async function isVisibleUnderPolicy(user, member) {
    const selectMember = ({ db }) =>
        db.selectFrom('users').select('id').where('id', '=', member.id).execute();
    const rows = await server.runAs(user, selectMember).catch((error) => {
        expect(error.status).toBe(401);
        return [];
    });
    return rows.length > 0;
}

describe('the list of viewers', () => {
    it('puts the coach first, then house managers and administrators', async () => {
        expect(await listViewers(program.member)).toMatchObject([
            { displayName: 'Maya Okafor', role: 'coach', isCoach: true },
            { displayName: 'Dev Lal', role: 'house_manager', isCoach: false },
            { displayName: 'Ruth Adler', role: 'admin', isCoach: false },
        ]);
    });

    it('agrees with the users policy for every role, status, house and coach', async () => {
        const { orgId } = program;
        const users = [program.admin, program.coach, program.otherCoach, program.houseManager];
        users.push(program.otherHouseManager, (await server.createProgram()).admin);
        const assignableCoachIds = [null];
        for (const role of ['member', 'coach', 'house_manager', 'admin']) {
            for (const status of ['invited', 'active', 'deactivated']) {
                for (const houseId of [null, program.houseId]) {
                    users.push(await server.createUser({ orgId, role, status, houseId }));
                }
                assignableCoachIds.push(users.at(-1).id);
            }
        }

        for (const coachId of assignableCoachIds) {
            for (const houseId of [null, program.houseId]) {
                const member = await server.createUser({ orgId, role: 'member', coachId, houseId });
                const expectedIds = [];
                for (const user of users) {
                    if (await isVisibleUnderPolicy(user, member)) {
                        expectedIds.push(user.id);
                    }
                }
                const viewerIds = (await listViewers(member)).map(({ id }) => id);
                expect(viewerIds.sort()).toEqual(expectedIds.sort());
            }
        }
    });
});

describe('the access records', () => {
    it('name the reader, the resource and the time', async () => {
        await readPlan(program.coach);
        expect((await listRecords(program.member)).items).toMatchObject([
            { readerName: 'Maya Okafor', resource: 'plan', createdAt: START_TIME },
        ]);
    });

    it('record a repeated read once an hour', async () => {
        for (const time of [START_TIME, '2027-01-11T15:59:00Z', '2027-01-11T16:00:00Z']) {
            server.clock.setTime(time);
            await readPlan(program.coach);
        }
        expect((await listRecords(program.member)).items).toHaveLength(2);
    });

    it("omit the member's own reads and refused reads", async () => {
        await readPlan(program.member);
        await readPlan(program.otherCoach);
        expect((await listRecords(program.member)).items).toEqual([]);
    });

    it("omit another member's records", async () => {
        await readPlan(program.admin);
        expect((await listRecords(program.otherMember)).items).toEqual([]);
    });

    it('page through records of the same instant without a gap or a repeat', async () => {
        await Promise.all([program.coach, program.houseManager, program.admin].map(readPlan));
        const firstPage = await listRecords(program.member, 'limit=2');
        const lastPage = await listRecords(
            program.member,
            `limit=2&cursor=${firstPage.nextCursor}`,
        );
        const names = [...firstPage.items, ...lastPage.items].map(({ readerName }) => readerName);
        expect(names.sort()).toEqual(['Dev Lal', 'Maya Okafor', 'Ruth Adler']);
    });
});
