import { fileSchema } from '../../http/fields.ts';
import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { buildReport } from './buildReport.ts';
import { formatReportCsv } from './reportCsv.ts';
import { reportRangeSchema, reportSchema } from './schemas.ts';

export const getReportRoute = defineRoute({
    operationId: 'getReport',
    summary: 'Get the program report for a range of dates, by house and week',
    method: 'get',
    path: '/report',
    roles: ADMIN_ROLES,
    query: reportRangeSchema,
    response: reportSchema,
    handler: (context) => buildReport(context, context.query),
});

export const exportReportRoute = defineRoute({
    operationId: 'exportReport',
    summary: 'Get the program report as a CSV file',
    method: 'get',
    path: '/report/export',
    roles: ADMIN_ROLES,
    query: reportRangeSchema,
    response: fileSchema,
    async handler(context) {
        const { from, to } = context.query;
        return {
            fileName: `handrail-report-${from}-to-${to}.csv`,
            mimeType: 'text/csv',
            content: formatReportCsv(await buildReport(context, context.query)),
        };
    },
});
