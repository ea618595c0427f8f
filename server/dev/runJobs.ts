import { runOnce } from 'graphile-worker';
import type { Dependencies } from '../src/dependencies.ts';
import { createWorkerOptions } from '../src/jobs/worker.ts';
import { jobs } from '../src/modules/registry.ts';

/** Attempts every queued job once, without waiting for the backoff of one that failed before. */
export async function runQueuedJobs(dependencies: Dependencies): Promise<void> {
    await dependencies.ownerPool.query(
        "SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now() - interval '1 second') FROM graphile_worker.jobs",
    );
    await runOnce({
        ...createWorkerOptions(dependencies),
        connectionString: dependencies.databaseUrl,
    });
}

/** Runs the scheduled job jobName at the clock's time. The jobs that it enqueues stay queued. */
export async function runScheduledJob(dependencies: Dependencies, jobName: string): Promise<void> {
    const job = jobs.find(({ name }) => name === jobName);
    if (job === undefined) {
        throw new Error(`No job is named ${jobName}.`);
    }
    await job.run({}, dependencies);
}
