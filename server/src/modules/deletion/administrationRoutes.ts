import { z } from 'zod';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { idSchema } from '../../http/fields.ts';
import { createNotFoundError, ProblemError } from '../../http/problem.ts';
import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import { lockAdministration } from '../people/queries.ts';
import { eraseAccountJob, sendDeletionMailJob } from './jobs.ts';
import {
    createRequest,
    listPendingRequests,
    requireRemainingAdmin,
    selectPendingRequests,
} from './queries.ts';
import {
    deletionRequestPageSchema,
    deletionRequestQuerySchema,
    deletionRequestSchema,
    requestParamsSchema,
    type DeletionRequest,
} from './schemas.ts';

/** The lock keeps a reactivation or an erasure from changing the request meanwhile. */
async function lockRequest(context: SessionContext, requestId: string): Promise<DeletionRequest> {
    await lockAdministration(context);
    return selectPendingRequests(context.db)
        .where('deletionRequests.id', '=', requestId)
        .executeTakeFirstOrThrow(createNotFoundError);
}

export const listDeletionRequestsRoute = defineRoute({
    operationId: 'listDeletionRequests',
    summary: "List the organization's pending deletion requests",
    method: 'get',
    path: '/deletion-requests',
    roles: ADMIN_ROLES,
    query: deletionRequestQuerySchema,
    response: deletionRequestPageSchema,
    handler: (context) => listPendingRequests(context, context.query),
});

export const openDeletionRequestRoute = defineRoute({
    operationId: 'openDeletionRequest',
    summary: 'Open a deletion request for a deactivated user, who is emailed a link to cancel it',
    method: 'post',
    path: '/deletion-requests',
    roles: ADMIN_ROLES,
    body: z.object({ userId: idSchema }),
    response: deletionRequestSchema,
    async handler(context) {
        const { db, body } = context;
        await lockAdministration(context);
        const { status } = await db
            .selectFrom('users')
            .select('status')
            .where('id', '=', body.userId)
            .executeTakeFirstOrThrow(createNotFoundError);
        if (status !== 'deactivated') {
            throw new ProblemError(409, 'user_not_deactivated', 'userId is not deactivated.');
        }
        const { request, isCreated } = await createRequest(context, body.userId);
        if (isCreated) {
            await enqueueJob(db, sendDeletionMailJob, { requestId: request.id });
            await recordAuditEvent(context, {
                action: 'deletion_opened',
                targetUserId: body.userId,
            });
        }
        return request;
    },
});

export const completeDeletionRequestRoute = defineRoute({
    operationId: 'completeDeletionRequest',
    summary: 'Start the erasure that a user requested, without the waiting period',
    method: 'post',
    path: '/deletion-requests/{requestId}/complete',
    roles: ADMIN_ROLES,
    params: requestParamsSchema,
    async handler(context) {
        const { db, now, params } = context;
        const request = await lockRequest(context, params.requestId);
        if (request.isOpenedByAdmin) {
            throw new ProblemError(
                409,
                'waiting_period_required',
                'A request that an administrator opened completes only at its dueAt.',
            );
        }
        if (request.role === 'admin') {
            await requireRemainingAdmin(context, request.userId);
        }
        const { numUpdatedRows } = await db
            .updateTable('deletionRequests')
            .set({ dueAt: now })
            .where('id', '=', request.id)
            .where('dueAt', '>', now.toISOString())
            .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) {
            // Without targetUserId, so that the event outlives the erasure.
            await recordAuditEvent(context, {
                action: 'deletion_completed',
                details: { role: request.role },
            });
        }
        await enqueueJob(db, eraseAccountJob, { requestId: request.id });
    },
});

export const withdrawDeletionRequestRoute = defineRoute({
    operationId: 'withdrawDeletionRequest',
    summary: 'Withdraw a deletion request that an administrator opened',
    method: 'delete',
    path: '/deletion-requests/{requestId}',
    roles: ADMIN_ROLES,
    params: requestParamsSchema,
    async handler(context) {
        const request = await lockRequest(context, context.params.requestId);
        if (!request.isOpenedByAdmin) {
            throw new ProblemError(
                409,
                'requested_by_user',
                'Only its user can cancel a request that they made.',
            );
        }
        await context.db.deleteFrom('deletionRequests').where('id', '=', request.id).execute();
        await recordAuditEvent(context, {
            action: 'deletion_cancelled',
            targetUserId: request.userId,
        });
    },
});
