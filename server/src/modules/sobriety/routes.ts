import { z } from 'zod';
import { idSchema, memberParamsSchema } from '../../http/fields.ts';
import { ALL_ROLES, MEMBER_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { requireVisibleMember } from '../audit/memberAccess.ts';
import { listPeriods } from './queries.ts';
import { savePeriod } from './savePeriod.ts';
import { sobrietyPeriodInputSchema, sobrietyPeriodListSchema } from './schemas.ts';

export const listSobrietyPeriodsRoute = defineRoute({
    operationId: 'listSobrietyPeriods',
    summary: "List all of a member's sobriety periods, oldest first",
    method: 'get',
    path: '/members/{memberId}/sobriety-periods',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    response: sobrietyPeriodListSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId);
        return { items: await listPeriods(context.db, context.params.memberId), nextCursor: null };
    },
});

export const saveSobrietyPeriodRoute = defineRoute({
    operationId: 'saveSobrietyPeriod',
    summary: "Set or correct a period's start date, or start a new period; returns all periods",
    method: 'put',
    path: '/me/sobriety-periods/{id}',
    roles: MEMBER_ROLES,
    params: z.object({ id: idSchema }),
    body: sobrietyPeriodInputSchema,
    response: sobrietyPeriodListSchema,
    async handler(context) {
        await savePeriod(context, context.params.id, context.body);
        return { items: await listPeriods(context.db, context.caller.userId), nextCursor: null };
    },
});
