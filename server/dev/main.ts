import { networkInterfaces } from 'node:os';
import { pino } from 'pino';
import { systemClock } from '../src/adapters/clock.ts';
import { cliConfigSchema, configSchema, readConfig } from '../src/config.ts';
import { openConnections } from '../src/db/connections.ts';
import type { Database } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { startWorker } from '../src/jobs/worker.ts';
import { startServer } from '../src/server.ts';
import { runEntryPoint } from '../src/startup.ts';
import { isTimezoneName } from '../src/utils/timezones.ts';
import { createDevApp } from './createDevApp.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { DEMO_INVITE_TOKEN, FEATURED_LOGINS, getDemoEmail } from './demo/demoPeople.ts';
import { seedDemoData } from './demo/seedDemoData.ts';
import { TEST_PASSWORD } from './factories.ts';
import { FakeMailer } from './FakeMailer.ts';
import { FakePushGateway } from './FakePushGateway.ts';

const devConfigSchema = cliConfigSchema
    .partial({ PUBLIC_URL: true })
    .extend({ PORT: configSchema.shape.PORT });

function getLanAddress(): string {
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === 'IPv4' && !entry.internal);
    return lanInterface?.address ?? 'localhost';
}

/** The demo program uses this machine's zone, so that its "today" is the developer's. */
async function seedIfEmpty(ownerDb: Database): Promise<void> {
    if (await ownerDb.selectFrom('organizations').select('id').limit(1).executeTakeFirst()) {
        return;
    }
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await seedDemoData(ownerDb, systemClock.now(), isTimezoneName(timeZone) ? timeZone : 'UTC');
}

/** The port of `npm run dev:phone`. Without a terminal of its own, Expo prints no LAN address. */
const METRO_PORT = 8081;

async function printSummary({ ownerDb, publicUrl }: Dependencies, port: number): Promise<void> {
    console.log(`Server: http://localhost:${port}, and ${publicUrl} from a phone`);
    console.log(`Development build: open http://${getLanAddress()}:${METRO_PORT}`);
    if (
        !(await ownerDb
            .selectFrom('users')
            .select('id')
            .where('email', '=', getDemoEmail('renee'))
            .executeTakeFirst())
    ) {
        console.log(
            'No test logins: the database already had an organization, so it was not seeded.',
        );
        return;
    }
    console.log(`Test logins, all with the password "${TEST_PASSWORD}":`);
    for (const [login, description] of Object.entries(FEATURED_LOGINS)) {
        console.log(`  ${getDemoEmail(login).padEnd(20)} ${description}`);
    }
    console.log(`Seeded invite: ${publicUrl}/invite#${DEMO_INVITE_TOKEN}`);
}

await runEntryPoint(async () => {
    const config = readConfig(devConfigSchema);
    await createDatabaseIfMissing(config.DATABASE_URL);
    await migrateDatabase(config.DATABASE_URL);

    // Unlike the production logger, this one keeps error messages.
    const logger = pino({ level: 'warn' });
    const dependencies: Dependencies = {
        ...openConnections(config.DATABASE_URL, logger),
        logger,
        clock: systemClock,
        mailer: new FakeMailer((mail) =>
            console.log(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}`),
        ),
        pushGateway: new FakePushGateway((push) =>
            console.log(`Push to ${push.userId}: ${push.kind}`),
        ),
        publicUrl: config.PUBLIC_URL ?? `http://${getLanAddress()}:${config.PORT}`,
    };
    await seedIfEmpty(dependencies.ownerDb);
    const server = await startServer(dependencies, {
        port: config.PORT,
        requestListener: createDevApp(dependencies),
    });
    await startWorker(dependencies);
    await printSummary(dependencies, server.port);
});
