import { z } from 'zod';
import { assertNoClockSkew, memberParamsSchema } from '../../http/fields.ts';
import { ALL_ROLES, MEMBER_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { requireVisibleMember } from '../audit/memberAccess.ts';
import { getPlan, savePlanSection } from './queries.ts';
import { planSectionInputSchema, planSectionSchema, recoveryPlanSchema } from './schemas.ts';

export const getPlanRoute = defineRoute({
    operationId: 'getPlan',
    summary: "Get a member's recovery plan, whose sections are empty until written",
    method: 'get',
    path: '/members/{memberId}/plan',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    response: recoveryPlanSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId, 'plan');
        return getPlan(context.db, context.params.memberId);
    },
});

export const savePlanSectionRoute = defineRoute({
    operationId: 'savePlanSection',
    summary: "Replace one section of the caller's recovery plan",
    method: 'put',
    path: '/me/plan/{section}',
    roles: MEMBER_ROLES,
    params: z.object({ section: planSectionSchema }),
    body: planSectionInputSchema,
    response: recoveryPlanSchema,
    async handler({ db, caller, now, params, body }) {
        assertNoClockSkew(body.updatedAt, now);
        await savePlanSection(db, caller.userId, params.section, body);
        return getPlan(db, caller.userId);
    },
});
