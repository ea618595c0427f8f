import { randomUUID } from 'node:crypto';
import {
    createMemberRequest,
    type ExampleContext,
    type ExampleRequest,
    type OperationExamples,
} from './example.ts';
import { insertCheckIn, insertGoal } from './records.ts';

const PLACE_FIX = { lat: 40.7, lng: -74, accuracyM: 20 };

function createDeleteRequest({ now }: ExampleContext): ExampleRequest {
    return { params: { id: randomUUID() }, query: { updatedAt: now } };
}

async function insertPlaceSession({ ownerDb, now, member }: ExampleContext): Promise<string> {
    const id = randomUUID();
    await ownerDb.deleteFrom('placeSessions').where('memberId', '=', member.id).execute();
    await ownerDb
        .insertInto('placeSessions')
        .values({
            ...PLACE_FIX,
            id,
            orgId: member.orgId,
            memberId: member.id,
            label: 'Meeting',
            lastFixAt: now,
            startedAt: now,
        })
        .execute();
    return id;
}

export const memberExamples: OperationExamples = {
    saveCheckIn: {
        access: 'anyMember',
        createRequest: ({ now, today }) => ({
            params: { kind: 'daily', localDate: today },
            body: { mood: 2, craving: 9, sleepHours: 6.5, note: 'Long shift.', updatedAt: now },
        }),
    },
    listCheckIns: { access: 'memberOrCareTeam', createRequest: createMemberRequest },
    getCheckIn: {
        access: 'memberOrCareTeam',
        createRequest: async (context) => ({
            params: { memberId: context.member.id, checkInId: await insertCheckIn(context) },
        }),
    },
    listComments: { access: 'memberOrCareTeam', createRequest: createMemberRequest },

    listSobrietyPeriods: { access: 'memberOrCareTeam', createRequest: createMemberRequest },
    saveSobrietyPeriod: {
        access: 'anyMember',
        createRequest: ({ now, today }) => ({
            params: { id: randomUUID() },
            body: { periodIndex: 0, startDate: today, updatedAt: now },
        }),
    },

    listGoals: { access: 'memberOrCareTeam', createRequest: createMemberRequest },
    saveGoal: {
        access: 'memberOrCareTeam',
        createRequest: ({ member, now, today }) => ({
            params: { memberId: member.id, goalId: randomUUID() },
            body: { title: 'Call my sister', dueDate: today, updatedAt: now },
        }),
    },
    deleteGoal: {
        access: 'owningMember',
        createRequest: async (context) => ({
            params: { memberId: context.member.id, goalId: await insertGoal(context, false) },
            query: { updatedAt: context.now },
        }),
    },
    setGoalCompletion: {
        access: 'owningMember',
        createRequest: async (context) => ({
            params: { memberId: context.member.id, goalId: await insertGoal(context, true) },
            body: { isCompleted: true, updatedAt: context.now },
        }),
    },

    listJournalEntries: { access: 'anyMember' },
    searchJournalEntries: {
        access: 'anyMember',
        createRequest: () => ({ body: { text: 'home' } }),
    },
    saveJournalEntry: {
        access: 'anyMember',
        createRequest: ({ now }) => ({
            params: { id: randomUUID() },
            body: { body: 'Walked home.', createdAt: now, updatedAt: now },
        }),
    },
    deleteJournalEntry: { access: 'anyMember', createRequest: createDeleteRequest },
    listGratitudeItems: { access: 'anyMember' },
    saveGratitudeItem: {
        access: 'anyMember',
        createRequest: ({ now }) => ({
            params: { id: randomUUID() },
            body: { text: 'A quiet morning', createdAt: now, updatedAt: now },
        }),
    },
    deleteGratitudeItem: { access: 'anyMember', createRequest: createDeleteRequest },

    getPlan: { access: 'memberOrCareTeam', createRequest: createMemberRequest },
    savePlanSection: {
        access: 'anyMember',
        createRequest: ({ now }) => ({
            params: { section: 'triggers' },
            body: { text: 'Paydays.', updatedAt: now },
        }),
    },

    getMemberPlace: { access: 'memberOrCareTeam', createRequest: createMemberRequest },
    startPlaceSession: {
        access: 'anyMember',
        async createRequest({ ownerDb, caller }) {
            await ownerDb.deleteFrom('placeSessions').where('memberId', '=', caller.id).execute();
            return {
                params: { placeSessionId: randomUUID() },
                body: { ...PLACE_FIX, label: 'Meeting' },
            };
        },
    },
    updatePlaceFix: {
        access: 'owningMember',
        createRequest: async (context) => ({
            params: { placeSessionId: await insertPlaceSession(context) },
            body: PLACE_FIX,
        }),
    },
    endPlaceSession: {
        access: 'owningMember',
        createRequest: async (context) => ({
            params: { placeSessionId: await insertPlaceSession(context) },
        }),
    },

    listMessages: { access: 'memberOrCareTeam', createRequest: createMemberRequest },
    markMessagesRead: {
        access: 'memberOrCareTeam',
        createRequest: (context) => ({ ...createMemberRequest(context), body: { sequence: 20 } }),
    },
    getUnreadMessageCount: { access: 'anyUser' },
};
