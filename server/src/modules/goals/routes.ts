import { assertNoClockSkew, memberParamsSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { ALL_ROLES, MEMBER_ROLES, STAFF_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { deletionQuerySchema } from '../../http/tombstones.ts';
import { requireVisibleMember } from '../audit/memberAccess.ts';
import { deleteGoal, saveGoal, setGoalArchival, setGoalCompletion } from './mutations.ts';
import { listGoals } from './queries.ts';
import {
    archivalInputSchema,
    completionInputSchema,
    goalInputSchema,
    goalParamsSchema,
    goalSchema,
} from './schemas.ts';

export const listGoalsRoute = defineRoute({
    operationId: 'listGoals',
    summary: "List a member's goals: active, then completed, then archived",
    method: 'get',
    path: '/members/{memberId}/goals',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(goalSchema),
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId, 'goals');
        return listGoals(context.db, context.params.memberId, context.query);
    },
});

export const saveGoalRoute = defineRoute({
    operationId: 'saveGoal',
    summary: "Create or edit a goal: a member's own or, for staff, a coach-set one",
    method: 'put',
    path: '/members/{memberId}/goals/{goalId}',
    roles: ALL_ROLES,
    params: goalParamsSchema,
    body: goalInputSchema,
    response: goalSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId);
        assertNoClockSkew(context.body.updatedAt, context.now);
        return saveGoal(context, context.params, context.body);
    },
});

export const deleteGoalRoute = defineRoute({
    operationId: 'deleteGoal',
    summary: 'Delete a goal that the member set',
    method: 'delete',
    path: '/members/{memberId}/goals/{goalId}',
    roles: MEMBER_ROLES,
    params: goalParamsSchema,
    query: deletionQuerySchema,
    response: goalSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId);
        assertNoClockSkew(context.query.updatedAt, context.now);
        return deleteGoal(context, context.params, context.query.updatedAt);
    },
});

export const setGoalCompletionRoute = defineRoute({
    operationId: 'setGoalCompletion',
    summary: 'Complete a goal, or undo that. The first completion notifies the responsible staff',
    method: 'put',
    path: '/members/{memberId}/goals/{goalId}/completion',
    roles: MEMBER_ROLES,
    params: goalParamsSchema,
    body: completionInputSchema,
    response: goalSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId);
        assertNoClockSkew(context.body.updatedAt, context.now);
        return setGoalCompletion(context, context.params, context.body);
    },
});

export const setGoalArchivalRoute = defineRoute({
    operationId: 'setGoalArchival',
    summary: 'Archive a coach-set goal, or restore it',
    method: 'put',
    path: '/members/{memberId}/goals/{goalId}/archival',
    roles: STAFF_ROLES,
    params: goalParamsSchema,
    body: archivalInputSchema,
    response: goalSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId);
        assertNoClockSkew(context.body.updatedAt, context.now);
        return setGoalArchival(context, context.params, context.body);
    },
});
