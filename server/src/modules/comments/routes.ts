import { memberParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { requireVisibleMember } from '../audit/memberAccess.ts';
import { getCheckIn } from '../checkIns/queries.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { getOwnComment, insertComment, listComments } from './queries.ts';
import {
    commentInputSchema,
    commentListQuerySchema,
    commentParamsSchema,
    commentSchema,
} from './schemas.ts';

export const listCommentsRoute = defineRoute({
    operationId: 'listComments',
    summary: "List the comments on a member's check-ins, newest first",
    method: 'get',
    path: '/members/{memberId}/comments',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    query: commentListQuerySchema,
    response: createPageSchema(commentSchema),
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId, 'check_ins');
        return listComments(context.db, context.params.memberId, context.query);
    },
});

export const createCommentRoute = defineRoute({
    operationId: 'createComment',
    summary: 'Comment on a check-in; a repeated commentId returns the original comment',
    method: 'put',
    path: '/members/{memberId}/check-ins/{checkInId}/comments/{commentId}',
    roles: STAFF_ROLES,
    params: commentParamsSchema,
    body: commentInputSchema,
    response: commentSchema,
    async handler(context) {
        const { db, params, body } = context;
        await requireVisibleMember(context, params.memberId);
        const checkIn = await getCheckIn(db, params.memberId, params.checkInId);
        if (await insertComment(context, params, body.text)) {
            await createNotifications(context, [checkIn.memberId], {
                kind: 'comment',
                memberId: checkIn.memberId,
                subjectId: checkIn.id,
            });
        }
        return getOwnComment(context, params);
    },
});
