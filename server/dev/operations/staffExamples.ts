import { randomUUID } from 'node:crypto';
import {
    createMemberRequest,
    type ExampleContext,
    type ExampleRequest,
    type OperationExamples,
} from './example.ts';
import {
    createEmail,
    insertAlert,
    insertCheckIn,
    insertDeletionRequest,
    insertGoal,
    insertHouse,
    insertInvite,
    insertUser,
} from './records.ts';

const IMPORT_ROW_COUNT = 60;
const REPORT_RANGE_MS = 90 * 86_400_000;

function createImportRequest(): ExampleRequest {
    const rows = Array.from({ length: IMPORT_ROW_COUNT }, () => `Casey Moore,${createEmail()}`);
    return {
        body: { content: Buffer.from(['Name,Email', ...rows].join('\n')).toString('base64') },
    };
}

function createReportRequest({ today }: ExampleContext): ExampleRequest {
    return {
        query: {
            from: new Date(Date.parse(today) - REPORT_RANGE_MS).toISOString().slice(0, 10),
            to: today,
        },
    };
}

async function createInviteRequest(context: ExampleContext): Promise<ExampleRequest> {
    return { params: { inviteId: await insertInvite(context) } };
}

export const staffExamples: OperationExamples = {
    listMembers: { access: 'anyStaff' },
    getMember: { access: 'careTeam', createRequest: createMemberRequest },
    createComment: {
        access: 'careTeam',
        createRequest: async (context) => ({
            params: {
                memberId: context.member.id,
                checkInId: await insertCheckIn(context),
                commentId: randomUUID(),
            },
            body: { text: 'What helped?' },
        }),
    },
    setGoalArchival: {
        access: 'careTeam',
        createRequest: async (context) => ({
            params: { memberId: context.member.id, goalId: await insertGoal(context, true) },
            body: { isArchived: true, updatedAt: context.now },
        }),
    },
    listAlerts: {
        access: 'anyStaff',
        async createRequest(context) {
            await insertAlert(context);
            return {};
        },
    },
    updateAlert: {
        access: 'careTeam',
        createRequest: async (context) => ({
            params: { alertId: await insertAlert(context) },
            body: { status: 'resolved', note: 'We talked.' },
        }),
    },
    listConversations: { access: 'anyStaff' },
    listHouses: { access: 'anyStaff' },

    createInvite: {
        access: 'anyAdmin',
        createRequest: () => ({ body: { email: createEmail(), role: 'member' } }),
    },
    resendInvite: { access: 'programAdmin', createRequest: createInviteRequest },
    revokeInvite: { access: 'programAdmin', createRequest: createInviteRequest },
    listPeople: { access: 'anyAdmin' },
    listCoaches: { access: 'anyAdmin' },
    getPerson: {
        access: 'programAdmin',
        createRequest: ({ member }) => ({ params: { userId: member.id } }),
    },
    updatePerson: {
        access: 'programAdmin',
        createRequest: async (context) => ({
            params: { userId: (await insertUser(context)).id },
            body: { status: 'deactivated' },
        }),
    },
    revokePersonSessions: {
        access: 'programAdmin',
        createRequest: async (context) => ({ params: { userId: (await insertUser(context)).id } }),
    },
    previewPeopleImport: { access: 'anyAdmin', createRequest: createImportRequest },
    importPeople: { access: 'anyAdmin', createRequest: createImportRequest },

    createHouse: {
        access: 'anyAdmin',
        createRequest: () => ({ body: { name: `House ${randomUUID()}` } }),
    },
    renameHouse: {
        access: 'programAdmin',
        createRequest: async (context) => ({
            params: { houseId: await insertHouse(context) },
            body: { name: `House ${randomUUID()}` },
        }),
    },
    deleteHouse: {
        access: 'programAdmin',
        createRequest: async (context) => ({ params: { houseId: await insertHouse(context) } }),
    },
    updateOrganization: {
        access: 'anyAdmin',
        createRequest: () => ({ body: { weeklyDueWeekday: 5 } }),
    },
    getOrganizationSummary: { access: 'anyAdmin' },
    listTimezones: { access: 'anyAdmin' },
    getReport: { access: 'anyAdmin', createRequest: createReportRequest },
    exportReport: { access: 'anyAdmin', createRequest: createReportRequest },
    listAuditLog: { access: 'anyAdmin' },

    listDeletionRequests: { access: 'anyAdmin' },
    openDeletionRequest: {
        access: 'programAdmin',
        createRequest: async (context) => ({
            body: { userId: (await insertUser(context, { status: 'deactivated' })).id },
        }),
    },
    completeDeletionRequest: {
        access: 'programAdmin',
        createRequest: async (context) => ({
            params: {
                requestId: await insertDeletionRequest(context, await insertUser(context), false),
            },
        }),
    },
    withdrawDeletionRequest: {
        access: 'programAdmin',
        createRequest: async (context) => ({
            params: {
                requestId: await insertDeletionRequest(
                    context,
                    await insertUser(context, { status: 'deactivated' }),
                    true,
                ),
            },
        }),
    },
};
