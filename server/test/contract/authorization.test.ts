import { describe, expect, it } from 'vitest';
import { formatRequest } from '../../dev/operations/example.ts';
import { operationExamples } from '../../dev/operations/operationExamples.ts';
import { startTestServer } from '../support/testServer.ts';
import { createExampleRequest, operations } from './support.ts';

const server = await startTestServer();

// Each request names the records of one member. A caller's scope says how they relate to that member.
const CALLERS = [
    { role: 'member', scope: 'in', key: 'member' },
    { role: 'coach', scope: 'in', key: 'coach' },
    { role: 'house_manager', scope: 'in', key: 'houseManager' },
    { role: 'admin', scope: 'in', key: 'admin' },
    { role: 'member', scope: 'out', key: 'otherMember' },
    { role: 'coach', scope: 'out', key: 'otherCoach' },
    { role: 'house_manager', scope: 'out', key: 'otherHouseManager' },
    { role: 'member', scope: 'foreign', key: 'member' },
    { role: 'coach', scope: 'foreign', key: 'coach' },
    { role: 'house_manager', scope: 'foreign', key: 'houseManager' },
    { role: 'admin', scope: 'foreign', key: 'admin' },
];

const STAFF = ['coach', 'house_manager', 'admin'];
const EVERYONE = ['member', ...STAFF];
const ACCESS_RULES = {
    public: { roles: EVERYONE },
    anyUser: { roles: EVERYONE },
    anyMember: { roles: ['member'] },
    anyStaff: { roles: STAFF },
    anyAdmin: { roles: ['admin'] },
    memberOrCareTeam: { roles: EVERYONE, visibleTo: EVERYONE },
    careTeam: { roles: STAFF, visibleTo: STAFF },
    owningMember: { roles: ['member'], visibleTo: ['member'] },
    recipient: { roles: EVERYONE, visibleTo: ['member'] },
    programAdmin: { roles: ['admin'], visibleTo: ['admin'] },
};

function getExpectedOutcome(access, { role, scope }) {
    const { roles, visibleTo } = ACCESS_RULES[access];
    if (!roles.includes(role)) {
        return 403;
    }
    return !visibleTo || (scope === 'in' && visibleTo.includes(role)) ? 'success' : 404;
}

async function callOperation(operationId, caller, member, client = server.as(caller)) {
    const request = await createExampleRequest(server, operationId, caller, member);
    const { method, url } = formatRequest(operationId, request);
    return client[method](url, request.body);
}

const createProgram = () => server.createProgram({ placeCheckinEnabled: true });

it('has an example for exactly the operations in openapi.json', () => {
    expect(Object.keys(operationExamples).sort()).toEqual(
        operations.map(({ operationId }) => operationId).sort(),
    );
});

describe.each(Object.entries(operationExamples))('%s', (operationId, { access }) => {
    it(`answers every role and scope as ${access}`, async () => {
        const programs = { own: await createProgram(), foreign: await createProgram() };
        const { member } = programs.own;
        const outcomes = [];
        for (const { role, scope, key } of CALLERS) {
            const caller = programs[scope === 'foreign' ? 'foreign' : 'own'][key];
            const response = await callOperation(operationId, caller, member);
            const isLeak = scope !== 'in' && response.text.includes(member.id);
            outcomes.push({
                role,
                scope,
                outcome: response.ok ? 'success' : response.status,
                isLeak,
            });
        }
        expect(outcomes).toEqual(
            CALLERS.map(({ role, scope }) => ({
                role,
                scope,
                outcome: getExpectedOutcome(access, { role, scope }),
                isLeak: false,
            })),
        );
    });

    it(`${access === 'public' ? 'needs no' : 'requires a'} session`, async () => {
        const { member } = await createProgram();
        const response = await callOperation(operationId, member, member, server.anonymous);
        expect(response.ok ? 'success' : response.status).toBe(
            access === 'public' ? 'success' : 401,
        );
    });
});
