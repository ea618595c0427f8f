import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';

/** Ids only: the queue outlives erasure and is readable by operators. */
type JobPayload = Record<string, string>;

export interface Job<Payload extends JobPayload = JobPayload> {
    name: string;
    /** A cron expression. One instance enqueues each occurrence, with an empty payload. */
    schedule?: string;
    /** Must be idempotent: a job that throws, or whose process dies, runs again. */
    run(payload: Payload, dependencies: Dependencies): Promise<void>;
}

/** Enqueues job in the transaction of db, so that it exists exactly when its cause commits. */
export async function enqueueJob<Payload extends JobPayload>(
    db: Database,
    job: Job<Payload>,
    payload: Payload,
): Promise<void> {
    await sql`SELECT enqueue_job(${job.name}, ${JSON.stringify(payload)})`.execute(db);
}
