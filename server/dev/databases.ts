import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { databaseConfigSchema, readConfig } from '../src/config.ts';
import { withClient } from '../src/db/connections.ts';
import { migrateDatabase } from '../src/db/migrations.ts';

export interface TemporaryDatabase {
    databaseUrl: string;
    drop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    const url = new URL(databaseUrl);
    url.pathname = `/${name}`;
    return url.toString();
}

function withMaintenanceClient<Result>(
    databaseUrl: string,
    callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
    return withClient(replaceDatabaseName(databaseUrl, 'postgres'), callback);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await withMaintenanceClient(databaseUrl, async (client) => {
        const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
            name,
        ]);
        if (rowCount === 0) {
            await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
        }
    });
}

/** Creates an empty database beside the one in DATABASE_URL, which itself is never touched. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
    const { DATABASE_URL } = readConfig(databaseConfigSchema);
    const name = `handrail_test_${randomBytes(6).toString('hex')}`;
    const databaseUrl = replaceDatabaseName(DATABASE_URL, name);
    await createDatabaseIfMissing(databaseUrl);
    async function drop(): Promise<void> {
        await withMaintenanceClient(DATABASE_URL, async (client) => {
            // WITH (FORCE) fails for a non-superuser while autovacuum is connected.
            await client.query(
                'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
                [name],
            );
            await client.query(`DROP DATABASE ${name}`);
        });
    }
    return { databaseUrl, drop };
}

/** Like createEmptyDatabase, with every migration applied. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
    const database = await createEmptyDatabase();
    try {
        await migrateDatabase(database.databaseUrl);
    } catch (error) {
        await database.drop();
        throw error;
    }
    return database;
}
