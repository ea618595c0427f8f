import { databaseConfigSchema, readConfig } from '../config.ts';
import { migrateDatabase } from '../db/migrations.ts';
import { runEntryPoint } from '../startup.ts';

await runEntryPoint(async () => {
    const appliedNames = await migrateDatabase(readConfig(databaseConfigSchema).DATABASE_URL);
    console.log(
        appliedNames.length > 0
            ? `Applied ${appliedNames.join(', ')}.`
            : 'The database is up to date.',
    );
});
