import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import type { Dependencies } from '../../src/dependencies.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { jobs } from '../../src/modules/registry.ts';
import { getDemoEmail } from '../demo/demoPeople.ts';
import { seedDemoData } from '../demo/seedDemoData.ts';
import { createProgram, createUser } from '../factories.ts';
import type { FakeMailer } from '../FakeMailer.ts';
import type { FakePushGateway } from '../FakePushGateway.ts';
import { runQueuedJobs, runScheduledJob } from '../runJobs.ts';
import type { RunningClock } from './RunningClock.ts';

/** Monday, January 11, at 18:24 in TIMEZONE. */
const START_TIME = '2027-01-11T23:24:00.000Z';
const TIMEZONE = 'America/New_York';

export interface TestDependencies extends Dependencies {
    clock: RunningClock;
    mailer: FakeMailer;
    pushGateway: FakePushGateway;
}

type Command = (parameters: Request['body']) => Promise<unknown>;

const DEADLOCK_SQLSTATE = '40P01';

/** Tries again after losing a deadlock to a request that the previous test left in progress. */
async function truncateTables(dependencies: Dependencies): Promise<void> {
    try {
        await dependencies.ownerPool.query('TRUNCATE organizations, rate_limits CASCADE');
    } catch (error) {
        if ((error as { code?: string }).code !== DEADLOCK_SQLSTATE) {
            throw error;
        }
        await truncateTables(dependencies);
    }
}

function createCommands(dependencies: TestDependencies): Record<string, Command> {
    const { clock, mailer, pushGateway, ownerDb, ownerPool } = dependencies;
    return {
        async reset({ hasDemoData }) {
            await truncateTables(dependencies);
            await ownerPool.query(
                'SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs',
            );
            mailer.sentMails.length = pushGateway.sentPushes.length = 0;
            if (hasDemoData) {
                await seedDemoData(ownerDb, new Date(START_TIME), TIMEZONE);
            }
            clock.setTime(START_TIME);
        },
        'create-program': (values) => createProgram(dependencies, values),
        'create-user': (values) => createUser(dependencies, values),
        async 'sign-in-demo-user'({ login }) {
            const user = await ownerDb
                .selectFrom('users')
                .select(['id', 'orgId', 'email', 'displayName'])
                .where('email', '=', getDemoEmail(login))
                .executeTakeFirstOrThrow();
            return { ...user, token: await createSession(ownerDb, user.id, clock.now()) };
        },
        'get-time': async () => clock.now().getTime(),
        'set-time': async ({ time }) => clock.setTime(time),
        'run-queued-jobs': () => runQueuedJobs(dependencies),
        async 'run-scheduled-jobs'({ name }) {
            const names = name ? [name] : jobs.filter((job) => job.schedule).map((job) => job.name);
            for (const jobName of names) {
                await runScheduledJob(dependencies, jobName);
            }
        },
        'list-mails': async () => mailer.sentMails,
        'list-pushes': async () => pushGateway.sentPushes,
        query: async ({ text, values }) => (await ownerPool.query(text, values)).rows,
    };
}

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
    response.status(500).type('text').send(error.message);
};

/** Serves each command as `POST /NAME`. The client is test/support/TestServer.ts in the app. */
export function createControlApp(dependencies: TestDependencies): Express {
    const app = express().use(express.json({ limit: '5mb' }));
    for (const [name, runCommand] of Object.entries(createCommands(dependencies))) {
        app.post(`/${name}`, async (request, response) => {
            response.json(await runCommand(request.body));
        });
    }
    return app.use(sendError);
}
