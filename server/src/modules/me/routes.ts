import { z } from 'zod';
import { instantSchema } from '../../http/fields.ts';
import { ALL_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { getOrganization, getUser } from './queries.ts';
import { organizationSchema, userSchema } from './schemas.ts';

export const getMeRoute = defineRoute({
    operationId: 'getMe',
    summary: 'Get the caller and their organization',
    method: 'get',
    path: '/me',
    roles: ALL_ROLES,
    response: z
        .object({ user: userSchema, organization: organizationSchema, serverTime: instantSchema })
        .meta({ id: 'Me' }),
    async handler({ db, caller, now }) {
        return {
            user: await getUser(db, caller.userId),
            organization: await getOrganization(db, caller.orgId, now),
            serverTime: now.toISOString(),
        };
    },
});
