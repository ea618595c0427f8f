import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { DB } from './generatedTypes.ts';

export type Database = Kysely<DB>;

const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

export function createDatabase(pool: PostgresPool): Database {
    return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [camelCasePlugin] });
}
