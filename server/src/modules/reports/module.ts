import { z } from 'zod';
import { ADMIN_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import type { FeatureModule } from '../featureModule.ts';
import { buildReport } from './buildReport.ts';
import { formatReportCsv } from './reportCsv.ts';
import { reportRangeSchema, reportSchema } from './schemas.ts';

const getReport = defineRoute({
    operationId: 'getReport',
    summary: 'Get the program report for a range of dates, by house and week',
    method: 'get',
    path: '/report',
    roles: ADMIN_ROLES,
    query: reportRangeSchema,
    response: reportSchema,
    handler: (context) => buildReport(context, context.query),
});

const exportReport = defineRoute({
    operationId: 'exportReport',
    summary: 'Get the program report as a CSV file',
    method: 'get',
    path: '/report/export',
    roles: ADMIN_ROLES,
    query: reportRangeSchema,
    response: z.object({ fileName: z.string(), mimeType: z.string(), content: z.string() }),
    async handler(context) {
        const { from, to } = context.query;
        return {
            fileName: `handrail-report-${from}-to-${to}.csv`,
            mimeType: 'text/csv',
            content: formatReportCsv(await buildReport(context, context.query)),
        };
    },
});

export const reportsModule: FeatureModule = { routes: [getReport, exportReport] };
