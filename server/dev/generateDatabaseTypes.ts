import { generate, PostgresDialect } from 'kysely-codegen';
import { fileURLToPath } from 'node:url';
import { runEntryPoint } from '../src/startup.ts';
import { createTemporaryDatabase } from './databases.ts';

await runEntryPoint(async () => {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    const dialect = new PostgresDialect({ dateParser: 'string', numericParser: 'number' });
    const db = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
    try {
        await generate({
            db,
            dialect,
            camelCase: true,
            includePattern: 'public.*',
            customImports: { Instant: './columnTypes.ts' },
            typeMapping: { timestamptz: 'Instant', int8: 'number' },
            outFile: fileURLToPath(new URL('../src/db/generatedTypes.ts', import.meta.url)),
        });
    } finally {
        await db.destroy();
        await drop();
    }
});
