import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicRoute } from '../../http/route.ts';

export const getHealthRoute = definePublicRoute({
    operationId: 'getHealth',
    summary: 'Answer 200 when the database answers',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
    async handler({ dependencies }) {
        await sql`SELECT 1`.execute(dependencies.ownerDb);
        return { status: 'ok' as const };
    },
});
