import { sql } from 'kysely';
import type { Job } from '../../jobs/job.ts';
import { DAY_MS } from '../../utils/durations.ts';
import { getLocalDate } from '../../utils/timezones.ts';

function getPreviousDate(date: string): string {
    return new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
}

/**
 * Evaluates each organization's dates up to its own yesterday. The organization stores the last
 * evaluated date, so a run after an outage catches up and a repeated run does nothing.
 */
export const recordMissedCheckInsJob: Job = {
    name: 'record_missed_check_ins',
    schedule: '* * * * *',
    async run(_payload, { ownerDb, clock }) {
        const now = clock.now();
        const organizations = await ownerDb
            .selectFrom('organizations')
            .select(['id', 'timezone', 'missedCheckInsEvaluatedThrough as evaluatedThrough'])
            .execute();

        // One organization's failure must not hold back the alerts of the others.
        const errors: unknown[] = [];
        for (const { id, timezone, evaluatedThrough } of organizations) {
            const yesterday = getPreviousDate(getLocalDate(now, timezone));
            if (evaluatedThrough === null || evaluatedThrough < yesterday) {
                await sql`SELECT record_missed_check_ins(${id}, ${yesterday}, ${now})`
                    .execute(ownerDb)
                    .catch((error: unknown) => errors.push(error));
            }
        }
        if (errors.length > 0) {
            throw new Error(`record_missed_check_ins failed for ${errors.length} organizations.`, {
                cause: errors[0],
            });
        }
    },
};
