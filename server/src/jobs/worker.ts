import {
    Logger as WorkerLogger,
    parseCronItems,
    run,
    type RunnerOptions,
    type Task,
    type WorkerEvents,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { createPool } from '../db/connections.ts';
import { isTransientDatabaseError } from '../db/errors.ts';
import type { Dependencies } from '../dependencies.ts';
import { jobs } from '../modules/registry.ts';
import type { Job } from './job.ts';
import { startLeaseRenewal } from './leases.ts';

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

/**
 * Rejects when the worker's first query for a job fails. graphile-worker caches a part of that
 * query with its failure, and would then run no job until the process restarts.
 */
function waitForFirstPoll(events: WorkerEvents): Promise<void> {
    return new Promise((resolve, reject) => {
        events.once('job:start', () => resolve());
        events.once('worker:getJob:empty', () => resolve());
        events.once('worker:getJob:error', ({ error }) => reject(error));
    });
}

/** Starts running queued and scheduled jobs. The returned function waits for the running ones. */
export async function startWorker(dependencies: Dependencies): Promise<() => Promise<void>> {
    // graphile-worker needs pg's default type parsers, so it has its own pool.
    const pgPool = createPool(
        { connectionString: dependencies.databaseUrl, max: CONCURRENT_JOB_COUNT + 1 },
        dependencies.logger,
    );
    // graphile-worker records a job's result without awaiting the query, so a connection lost at
    // that moment would end the process. The job runs again once its lease expires.
    function handleRejection(error: unknown): void {
        if (!isTransientDatabaseError(error)) {
            throw error;
        }
        dependencies.logger.warn({ err: error }, 'Unawaited database query failed');
    }
    process.on('unhandledRejection', handleRejection);

    const events: WorkerEvents = new EventEmitter();
    const stopLeaseRenewal = startLeaseRenewal(events, dependencies);
    const runnerPromise = run({
        ...createWorkerOptions(dependencies),
        pgPool,
        events,
        concurrency: CONCURRENT_JOB_COUNT,
        parsedCronItems: parseCronItems(
            jobs.flatMap(({ name, schedule }) =>
                schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
            ),
        ),
    });
    const [runner] = await Promise.all([runnerPromise, waitForFirstPoll(events)]);
    return async () => {
        await runner.stop();
        stopLeaseRenewal();
        await pgPool.end();
        process.off('unhandledRejection', handleRejection);
    };
}
