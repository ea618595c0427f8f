import { memberParamsSchema } from '../../http/fields.ts';
import { STAFF_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { getMember, listRoster } from './queries.ts';
import { memberSchema, rosterPageSchema, rosterQuerySchema } from './schemas.ts';

export const listMembersRoute = defineRoute({
    operationId: 'listMembers',
    summary: "List the active members in the caller's scope, those who need support first",
    method: 'get',
    path: '/members',
    roles: STAFF_ROLES,
    query: rosterQuerySchema,
    response: rosterPageSchema,
    handler: (context) => listRoster(context, context.query),
});

export const getMemberRoute = defineRoute({
    operationId: 'getMember',
    summary: 'Get one member, of any status',
    method: 'get',
    path: '/members/{memberId}',
    roles: STAFF_ROLES,
    params: memberParamsSchema,
    response: memberSchema,
    handler: (context) => getMember(context, context.params.memberId),
});
