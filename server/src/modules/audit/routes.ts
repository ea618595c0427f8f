import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { listAuditEntries } from './queries.ts';
import { auditEntrySchema, auditLogQuerySchema } from './schemas.ts';

export const listAuditLogRoute = defineRoute({
    operationId: 'listAuditLog',
    summary: "List administrators' changes and staff reads of member data, newest first",
    method: 'get',
    path: '/audit-log',
    roles: ADMIN_ROLES,
    query: auditLogQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handler: (context) => listAuditEntries(context, context.query),
});
