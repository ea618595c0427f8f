import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { getOrganization } from '../me/queries.ts';
import { organizationSchema } from '../me/schemas.ts';
import { getOrganizationSummary, updateOrganization } from './queries.ts';
import {
    organizationChangesSchema,
    organizationSummarySchema,
    timezoneOptionSchema,
} from './schemas.ts';
import { listTimezoneOptions } from './timezoneOptions.ts';

export const updateOrganizationRoute = defineRoute({
    operationId: 'updateOrganization',
    summary: "Change any of the organization's settings",
    method: 'patch',
    path: '/organization',
    roles: ADMIN_ROLES,
    body: organizationChangesSchema,
    response: organizationSchema,
    async handler(context) {
        await updateOrganization(context, context.body);
        return getOrganization(context.db, context.caller.orgId, context.now);
    },
});

export const getOrganizationSummaryRoute = defineRoute({
    operationId: 'getOrganizationSummary',
    summary: "Count the organization's houses and people",
    method: 'get',
    path: '/organization/summary',
    roles: ADMIN_ROLES,
    response: organizationSummarySchema,
    handler: getOrganizationSummary,
});

export const listTimezonesRoute = defineRoute({
    operationId: 'listTimezones',
    summary: 'List the time zones that an organization can use',
    method: 'get',
    path: '/timezones',
    roles: ADMIN_ROLES,
    response: createPageSchema(timezoneOptionSchema),
    async handler({ db, now }) {
        return { items: await listTimezoneOptions(db, now), nextCursor: null };
    },
});
