import { randomUUID } from 'node:crypto';
import { createToken } from '../../src/utils/tokens.ts';
import { TEST_PASSWORD } from '../factories.ts';
import type { ExampleContext, OperationExamples } from './example.ts';
import {
    createEmail,
    getTomorrow,
    insertDeletionRequest,
    insertInvite,
    insertUser,
} from './records.ts';

async function createResetToken(context: ExampleContext): Promise<string> {
    const { token, tokenHash } = createToken();
    const user = await insertUser(context);
    await context.ownerDb
        .insertInto('passwordResetTokens')
        .values({ tokenHash, userId: user.id, expiresAt: getTomorrow(context) })
        .execute();
    return token;
}

async function createInviteToken(context: ExampleContext): Promise<string> {
    const { token, tokenHash } = createToken();
    await context.ownerDb
        .insertInto('inviteTokens')
        .values({ tokenHash, inviteId: await insertInvite(context) })
        .execute();
    return token;
}

async function createDeletionCancelToken(context: ExampleContext): Promise<string> {
    const { token, tokenHash } = createToken();
    const requestId = await insertDeletionRequest(
        context,
        await insertUser(context, { status: 'deactivated' }),
        true,
    );
    await context.ownerDb
        .insertInto('deletionCancelTokens')
        .values({ tokenHash, requestId })
        .execute();
    return token;
}

export const accountExamples: OperationExamples = {
    getHealth: { access: 'public' },
    logIn: {
        access: 'public',
        createRequest: async (context) => ({
            body: { email: (await insertUser(context)).email, password: TEST_PASSWORD },
        }),
    },
    requestPasswordReset: {
        access: 'public',
        createRequest: async (context) => ({ body: { email: (await insertUser(context)).email } }),
    },
    lookUpPasswordReset: {
        access: 'public',
        createRequest: async (context) => ({ body: { token: await createResetToken(context) } }),
    },
    completePasswordReset: {
        access: 'public',
        createRequest: async (context) => ({
            body: { token: await createResetToken(context), password: TEST_PASSWORD },
        }),
    },
    lookUpInvite: {
        access: 'public',
        createRequest: async (context) => ({ body: { token: await createInviteToken(context) } }),
    },
    acceptInvite: {
        access: 'public',
        createRequest: async (context) => ({
            body: {
                token: await createInviteToken(context),
                password: TEST_PASSWORD,
                displayName: 'Casey Moore',
            },
        }),
    },
    cancelDeletionByLink: {
        access: 'public',
        createRequest: async (context) => ({
            body: { token: await createDeletionCancelToken(context) },
        }),
    },

    getMe: { access: 'anyUser' },
    logOut: { access: 'anyUser' },
    logOutOtherSessions: { access: 'anyUser' },
    updateProfile: {
        access: 'anyUser',
        createRequest: () => ({ body: { displayName: 'Jordan R.' } }),
    },
    changeEmail: {
        access: 'anyUser',
        createRequest: () => ({ body: { email: createEmail(), password: TEST_PASSWORD } }),
    },
    changePassword: {
        access: 'anyUser',
        createRequest: () => ({
            body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
        }),
    },
    confirmPassword: {
        access: 'anyUser',
        createRequest: () => ({ body: { password: TEST_PASSWORD } }),
    },

    listNotifications: { access: 'anyUser' },
    getUnreadNotificationCount: { access: 'anyUser' },
    markAllNotificationsRead: { access: 'anyUser' },
    markNotificationRead: {
        access: 'recipient',
        async createRequest({ ownerDb, now, member }) {
            const id = randomUUID();
            await ownerDb
                .insertInto('notifications')
                .values({
                    id,
                    orgId: member.orgId,
                    userId: member.id,
                    memberId: member.id,
                    kind: 'missed_checkin',
                    createdAt: now,
                })
                .execute();
            return { params: { notificationId: id } };
        },
    },
    getNotificationPrefs: { access: 'anyUser' },
    updateNotificationPrefs: {
        access: 'anyUser',
        createRequest: () => ({ body: { goals: false, reminderTime: '19:30' } }),
    },
    registerDeviceToken: {
        access: 'anyUser',
        createRequest: () => ({ body: { token: randomUUID(), platform: 'ios' } }),
    },

    listOwnDataViewers: { access: 'anyMember' },
    listOwnAccessRecords: { access: 'anyMember' },
    exportOwnData: { access: 'anyUser' },
    getOwnDeletionRequest: { access: 'anyUser' },
    requestOwnDeletion: {
        access: 'anyUser',
        async createRequest(context) {
            // The last administrator cannot be erased.
            await insertUser(context, { orgId: context.caller.orgId, role: 'admin' });
            return { body: { password: TEST_PASSWORD } };
        },
    },
    cancelOwnDeletion: {
        access: 'anyUser',
        async createRequest(context) {
            await insertDeletionRequest(context, context.caller, false);
            return {};
        },
    },
};
