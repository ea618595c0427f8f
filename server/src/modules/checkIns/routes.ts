import { z } from 'zod';
import { dateSchema, idSchema, memberParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { ALL_ROLES, MEMBER_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { recordCheckInAlerts } from '../alerts/checkInAlerts.ts';
import { requireVisibleMember } from '../audit/memberAccess.ts';
import { getCheckIn, getCheckInForPeriod, listCheckIns, upsertCheckIn } from './queries.ts';
import { assertCheckInAllowed } from './rules.ts';
import {
    checkInInputSchema,
    checkInKindSchema,
    checkInListQuerySchema,
    checkInSchema,
} from './schemas.ts';

export const saveCheckInRoute = defineRoute({
    operationId: 'saveCheckIn',
    summary: "Create or edit the caller's check-in for a day or an ISO week",
    method: 'put',
    path: '/me/check-ins/{kind}/{localDate}',
    roles: MEMBER_ROLES,
    params: z.object({ kind: checkInKindSchema, localDate: dateSchema }),
    body: checkInInputSchema,
    response: checkInSchema,
    async handler(context) {
        const { db, caller, params, body } = context;
        await assertCheckInAllowed(context, params, body);
        const checkIn = await upsertCheckIn(context, params, body);
        if (checkIn === undefined) {
            return getCheckInForPeriod(db, caller.userId, params);
        }
        await recordCheckInAlerts(context, checkIn);
        return checkIn;
    },
});

export const listCheckInsRoute = defineRoute({
    operationId: 'listCheckIns',
    summary: "List a member's check-ins, newest first",
    method: 'get',
    path: '/members/{memberId}/check-ins',
    roles: ALL_ROLES,
    params: memberParamsSchema,
    query: checkInListQuerySchema,
    response: createPageSchema(checkInSchema),
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId, 'check_ins');
        return listCheckIns(context.db, context.params.memberId, context.query);
    },
});

export const getCheckInRoute = defineRoute({
    operationId: 'getCheckIn',
    summary: 'Get one check-in',
    method: 'get',
    path: '/members/{memberId}/check-ins/{checkInId}',
    roles: ALL_ROLES,
    params: memberParamsSchema.extend({ checkInId: idSchema }),
    response: checkInSchema,
    async handler(context) {
        await requireVisibleMember(context, context.params.memberId, 'check_ins');
        return getCheckIn(context.db, context.params.memberId, context.params.checkInId);
    },
});
