import { z } from 'zod';
import { createNotFoundError } from '../../http/problem.ts';
import { ALL_ROLES } from '../../http/roles.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { hashToken } from '../../utils/tokens.ts';
import { confirmPassword } from '../auth/passwordConfirmation.ts';
import { linkTokenSchema, passwordSchema } from '../auth/schemas.ts';
import { createRequest, requireRemainingAdmin, selectPendingRequests } from './queries.ts';
import { deletionRequestSchema } from './schemas.ts';

export const getOwnDeletionRequestRoute = defineRoute({
    operationId: 'getOwnDeletionRequest',
    summary: "Get the caller's pending deletion request",
    method: 'get',
    path: '/me/deletion-request',
    roles: ALL_ROLES,
    response: z.object({ request: z.union([deletionRequestSchema, z.null()]) }),
    async handler({ db, caller }) {
        const request = await selectPendingRequests(db)
            .where('userId', '=', caller.userId)
            .executeTakeFirst();
        return { request: request ?? null };
    },
});

export const requestOwnDeletionRoute = defineRoute({
    operationId: 'requestOwnDeletion',
    summary: "Request the deletion of the caller's account in 30 days",
    method: 'post',
    path: '/me/deletion-request',
    roles: ALL_ROLES,
    body: z.object({ password: passwordSchema }),
    response: deletionRequestSchema,
    async handler(context) {
        const { caller, body } = context;
        await confirmPassword(context, body.password);
        if (caller.role === 'admin') {
            await requireRemainingAdmin(context, caller.userId);
        }
        return (await createRequest(context, caller.userId)).request;
    },
});

export const cancelOwnDeletionRoute = defineRoute({
    operationId: 'cancelOwnDeletion',
    summary: "Cancel the caller's deletion request",
    method: 'delete',
    path: '/me/deletion-request',
    roles: ALL_ROLES,
    async handler({ db, caller }) {
        await db.deleteFrom('deletionRequests').where('userId', '=', caller.userId).execute();
        // The delete waits for an erasure in progress, after which it must not report success.
        await db
            .selectFrom('users')
            .select('id')
            .where('id', '=', caller.userId)
            .executeTakeFirstOrThrow(createNotFoundError);
    },
});

export const cancelDeletionByLinkRoute = definePublicRoute({
    operationId: 'cancelDeletionByLink',
    summary: 'Cancel a deletion request with the token of its emailed link',
    method: 'post',
    path: '/deletion-requests/cancel',
    body: z.object({ token: linkTokenSchema }),
    async handler({ body, now, dependencies }) {
        await dependencies.ownerDb.transaction().execute(async (db) => {
            const { orgId, userId } = await db
                .deleteFrom('deletionRequests')
                .using('deletionCancelTokens')
                .whereRef('requestId', '=', 'deletionRequests.id')
                .where('tokenHash', '=', hashToken(body.token))
                .where('status', '=', 'requested')
                .returning(['orgId', 'userId'])
                .executeTakeFirstOrThrow(createNotFoundError);
            await db
                .insertInto('auditEvents')
                .values({
                    orgId,
                    actorId: userId,
                    action: 'deletion_cancelled',
                    targetUserId: userId,
                    createdAt: now,
                })
                .execute();
        });
    },
});
