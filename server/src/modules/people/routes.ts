import { sql } from 'kysely';
import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import { getUser } from '../me/queries.ts';
import { getPerson, listPeople, selectCoaches } from './queries.ts';
import {
    coachSchema,
    peopleQuerySchema,
    personChangesSchema,
    personSchema,
    userParamsSchema,
} from './schemas.ts';
import { updatePerson } from './updatePerson.ts';

export const listPeopleRoute = defineRoute({
    operationId: 'listPeople',
    summary: "List the organization's people by name",
    method: 'get',
    path: '/users',
    roles: ADMIN_ROLES,
    query: peopleQuerySchema,
    response: createPageSchema(personSchema),
    handler: (context) => listPeople(context, context.query),
});

export const listCoachesRoute = defineRoute({
    operationId: 'listCoaches',
    summary: "List everyone who can be a member's coach",
    method: 'get',
    path: '/coaches',
    roles: ADMIN_ROLES,
    response: createPageSchema(coachSchema),
    async handler({ db }) {
        return { items: await selectCoaches(db).execute(), nextCursor: null };
    },
});

export const getPersonRoute = defineRoute({
    operationId: 'getPerson',
    summary: 'Get a person with their latest invite',
    method: 'get',
    path: '/users/{userId}',
    roles: ADMIN_ROLES,
    params: userParamsSchema,
    response: personSchema,
    handler: (context) => getPerson(context, context.params.userId),
});

export const updatePersonRoute = defineRoute({
    operationId: 'updatePerson',
    summary: "Change a person's role, status, house or coach",
    method: 'patch',
    path: '/users/{userId}',
    roles: ADMIN_ROLES,
    params: userParamsSchema,
    body: personChangesSchema,
    response: personSchema,
    async handler(context) {
        await updatePerson(context, context.params.userId, context.body);
        return getPerson(context, context.params.userId);
    },
});

export const revokePersonSessionsRoute = defineRoute({
    operationId: 'revokePersonSessions',
    summary: 'Sign a person out on every device',
    method: 'delete',
    path: '/users/{userId}/sessions',
    roles: ADMIN_ROLES,
    params: userParamsSchema,
    async handler(context) {
        const { id } = await getUser(context.db, context.params.userId);
        await sql`SELECT revoke_sessions_as_admin(${id})`.execute(context.db);
        await recordAuditEvent(context, { action: 'user_signed_out', targetUserId: id });
    },
});
