import { Logger as WorkerLogger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import pg from 'pg';
import { StartupError } from '../startup.ts';
import { withClient } from './connections.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
    const migrations: Record<string, Migration> = {};
    const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql'));
    for (const fileName of fileNames) {
        const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
        migrations[basename(fileName, '.sql')] = {
            up: async (db) => void (await sql.raw(statements).execute(db)),
        };
    }
    return migrations;
}

async function getPendingMigrationNames(databaseUrl: string): Promise<string[]> {
    const appliedNames = await withClient(databaseUrl, async (client) => {
        const table = await client.query(
            "SELECT to_regclass('migrations.kysely_migration') AS name",
        );
        if (table.rows[0].name === null) {
            return [];
        }
        const { rows } = await client.query<{ name: string }>(
            'SELECT name FROM migrations.kysely_migration',
        );
        return rows.map((row) => row.name);
    });
    return Object.keys(await getMigrations()).filter((name) => !appliedNames.includes(name));
}

/** Throws a StartupError unless the database answers and has every migration. */
export async function assertMigrated(databaseUrl: string): Promise<void> {
    const pendingNames = await getPendingMigrationNames(databaseUrl);
    if (pendingNames.length > 0) {
        throw new StartupError(
            `The database lacks ${pendingNames.length} migrations. Run "npm run migrate" in server/.`,
        );
    }
}

/** Throws a StartupError when the owner cannot switch to the restricted role, as after a restore. */
export async function assertRestrictedRoleGranted(databaseUrl: string): Promise<void> {
    await withClient(databaseUrl, (client) =>
        client.query('SET ROLE handrail_app').catch(() => {
            throw new StartupError(
                'The role in DATABASE_URL cannot use handrail_app. As a superuser, run "GRANT handrail_app TO OWNER" with its name as OWNER.',
            );
        }),
    );
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
    const pendingNames = await getPendingMigrationNames(databaseUrl);
    await migrateJobQueue({
        connectionString: databaseUrl,
        logger: new WorkerLogger(() => () => undefined),
    });
    const pool = new pg.Pool({ connectionString: databaseUrl });
    const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({
        db,
        provider: { getMigrations },
        migrationTableSchema: 'migrations',
    });
    const { error } = await migrator.migrateToLatest();
    await db.destroy();
    if (error) {
        throw error;
    }
    return pendingNames;
}
