import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';
import { STAFF_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { listAlerts } from './queries.ts';
import {
    alertListQuerySchema,
    alertPageSchema,
    alertSchema,
    alertUpdateSchema,
} from './schemas.ts';
import { updateAlert } from './updateAlert.ts';

export const listAlertsRoute = defineRoute({
    operationId: 'listAlerts',
    summary: 'List unresolved alerts, most urgent first, or resolved ones, newest first',
    method: 'get',
    path: '/alerts',
    roles: STAFF_ROLES,
    query: alertListQuerySchema,
    response: alertPageSchema,
    handler: (context) => listAlerts(context, context.query),
});

export const updateAlertRoute = defineRoute({
    operationId: 'updateAlert',
    summary: 'Acknowledge or resolve an alert; a 409 carries its current state as `alert`',
    method: 'patch',
    path: '/alerts/{alertId}',
    roles: STAFF_ROLES,
    params: z.object({ alertId: idSchema }),
    body: alertUpdateSchema,
    response: alertSchema,
    handler: (context) => updateAlert(context, context.params.alertId, context.body),
});
