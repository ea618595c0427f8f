import { parseArgs } from 'node:util';
import { z } from 'zod';
import { systemClock } from '../adapters/clock.ts';
import { cliConfigSchema, readConfig } from '../config.ts';
import { closeConnections, openConnections } from '../db/connections.ts';
import { migrateDatabase } from '../db/migrations.ts';
import { emailSchema, nameSchema, timezoneSchema } from '../http/fields.ts';
import { ProblemError } from '../http/problem.ts';
import { createLogger } from '../logger.ts';
import { createOrganization } from '../modules/invites/createOrganization.ts';
import { runEntryPoint, StartupError } from '../startup.ts';

const USAGE = 'Usage: organization:create --name NAME --timezone ZONE --admin-email EMAIL';
const INVALID_CATALOG_NAME_SQLSTATE = '3D000';

const optionsSchema = z.object({
    name: nameSchema,
    timezone: timezoneSchema,
    'admin-email': emailSchema,
});

function readOptions(): z.infer<typeof optionsSchema> {
    const { values } = parseArgs({
        options: {
            name: { type: 'string' },
            timezone: { type: 'string' },
            'admin-email': { type: 'string' },
        },
        strict: false,
    });
    const result = optionsSchema.safeParse(values);
    if (!result.success) {
        const problems = result.error.issues.map(
            ({ path, message }) => `--${path.join('.')}: ${message}`,
        );
        throw new StartupError(`${problems.join('; ')}. ${USAGE}`);
    }
    return result.data;
}

function rethrowMissingDatabase(error: Error): never {
    if ((error.cause as { code?: string } | undefined)?.code === INVALID_CATALOG_NAME_SQLSTATE) {
        throw new StartupError(
            'The database in DATABASE_URL does not exist. Create it with createdb or, in development, run "npm run dev" once.',
        );
    }
    throw error;
}

function rethrowRefusal(error: unknown): never {
    throw error instanceof ProblemError ? new StartupError(error.message) : error;
}

await runEntryPoint(async () => {
    const { name, timezone, 'admin-email': adminEmail } = readOptions();
    const config = readConfig(cliConfigSchema);
    await migrateDatabase(config.DATABASE_URL).catch(rethrowMissingDatabase);

    const connections = openConnections(config.DATABASE_URL, createLogger('error'));
    const link = await createOrganization(
        { ownerDb: connections.ownerDb, now: systemClock.now(), publicUrl: config.PUBLIC_URL },
        { name, timezone, adminEmail },
    ).catch(rethrowRefusal);
    await closeConnections(connections);
    console.log(`Invite link for the first administrator of ${name}:\n${link}`);
});
