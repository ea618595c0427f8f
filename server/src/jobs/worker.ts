import {
    Logger as WorkerLogger,
    parseCronItems,
    run,
    type RunnerOptions,
    type Task,
} from 'graphile-worker';
import { createPool } from '../db/connections.ts';
import type { Dependencies } from '../dependencies.ts';
import { jobs } from '../modules/registry.ts';
import type { Job } from './job.ts';

const CONCURRENT_JOB_COUNT = 4;

function createTask(job: Job, dependencies: Dependencies): Task {
    return async (payload, helpers) => {
        try {
            await job.run(payload as Record<string, string>, dependencies);
        } catch (error) {
            dependencies.logger.error(
                { err: error, jobName: job.name, jobId: helpers.job.id },
                'Job failed',
            );
            // The queue stores the thrown message, and the original can quote an email address.
            throw new Error(`Job ${job.name} failed; see the server log.`, { cause: error });
        }
    };
}

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
    return {
        taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, dependencies)])),
        noHandleSignals: true,
        logger: new WorkerLogger(() => (level, message) => {
            if (level === 'error' || level === 'warning') {
                dependencies.logger.warn(message.split('\n')[0]);
            }
        }),
    };
}

/** Starts running queued and scheduled jobs. The returned function waits for the running ones. */
export async function startWorker(dependencies: Dependencies): Promise<() => Promise<void>> {
    // graphile-worker needs pg's default type parsers, so it has its own pool.
    const pgPool = createPool(
        { connectionString: dependencies.databaseUrl, max: CONCURRENT_JOB_COUNT + 1 },
        dependencies.logger,
    );
    const runner = await run({
        ...createWorkerOptions(dependencies),
        pgPool,
        concurrency: CONCURRENT_JOB_COUNT,
        parsedCronItems: parseCronItems(
            jobs.flatMap(({ name, schedule }) =>
                schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
            ),
        ),
    });
    return async () => {
        await runner.stop();
        await pgPool.end();
    };
}
