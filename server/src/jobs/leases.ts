import type { WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';

const LEASE_RENEWAL_INTERVAL_MS = 5_000;
const LEASE_SECONDS = 20;

/**
 * Renews the locks of runningJobIds, and releases every lock that no process has renewed in time.
 * graphile-worker itself keeps a killed process's jobs locked for four hours, and has no public
 * function that renews a lock or releases a single one, hence its private table.
 */
export async function renewJobLeases(ownerDb: Database, runningJobIds: string[]): Promise<void> {
    await sql`
        UPDATE graphile_worker._private_jobs SET locked_at = now()
        WHERE id = ANY (${runningJobIds}) AND locked_at IS NOT NULL`.execute(ownerDb);
    await sql`
        UPDATE graphile_worker._private_jobs SET locked_at = NULL, locked_by = NULL
        WHERE locked_at < now() - make_interval(secs => ${LEASE_SECONDS})`.execute(ownerDb);
}

/** Keeps the leases of the jobs that events reports as running, until the returned function is called. */
export function startLeaseRenewal(
    events: WorkerEvents,
    { ownerDb, logger }: Dependencies,
): () => void {
    const runningJobIds = new Set<string>();
    events.on('job:start', ({ job }) => runningJobIds.add(job.id));
    events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
    const timer = setInterval(() => {
        renewJobLeases(ownerDb, [...runningJobIds]).catch((error: unknown) =>
            logger.warn({ err: error }, 'Job lease renewal failed'),
        );
    }, LEASE_RENEWAL_INTERVAL_MS);
    return () => clearInterval(timer);
}
