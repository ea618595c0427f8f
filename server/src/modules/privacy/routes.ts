import { fileSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { ALL_ROLES, MEMBER_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { getLocalDate } from '../../utils/timezones.ts';
import { buildExport } from './export/buildExport.ts';
import { listAccessRecords, listDataViewers } from './queries.ts';
import { accessRecordSchema, dataViewerSchema } from './schemas.ts';

export const listOwnDataViewersRoute = defineRoute({
    operationId: 'listOwnDataViewers',
    summary: "List the staff who can see the caller's data",
    method: 'get',
    path: '/me/data-viewers',
    roles: MEMBER_ROLES,
    response: createPageSchema(dataViewerSchema),
    handler: async (context) => ({ items: await listDataViewers(context), nextCursor: null }),
});

export const listOwnAccessRecordsRoute = defineRoute({
    operationId: 'listOwnAccessRecords',
    summary: "List staff reads of the caller's data, newest first",
    method: 'get',
    path: '/me/access-records',
    roles: MEMBER_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(accessRecordSchema),
    handler: (context) => listAccessRecords(context, context.query),
});

export const exportOwnDataRoute = defineRoute({
    operationId: 'exportOwnData',
    summary: "Export the caller's data as one text file",
    method: 'get',
    path: '/me/export',
    roles: ALL_ROLES,
    response: fileSchema,
    handler: async (context) => ({
        fileName: `handrail-data-${getLocalDate(context.now, context.caller.timezone)}.txt`,
        mimeType: 'text/plain',
        content: await buildExport(context),
    }),
});
