import { tzName, tzOffset } from '@date-fns/tz';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { createValidationError } from '../../http/problem.ts';
import { isTimezoneName } from '../../utils/timezones.ts';
import type { TimezoneOption } from './schemas.ts';

const REGION_PATTERN =
    '^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)';

type NamedTimezone = Omit<TimezoneOption, 'offsetMinutes'>;

// pg_timezone_names reads every zone file, and each name costs two Intl formatters.
let cachedTimezones: NamedTimezone[] | undefined;

/** Lists the regional zones that both PostgreSQL and Node know, with their offsets at now. */
export async function listTimezoneOptions(db: Database, now: Date): Promise<TimezoneOption[]> {
    if (cachedTimezones === undefined) {
        const { rows } = await sql<{ name: string }>`
            SELECT name FROM pg_timezone_names WHERE name ~ ${REGION_PATTERN} ORDER BY name
        `.execute(db);
        cachedTimezones = rows
            .filter(({ name }) => isTimezoneName(name))
            .map(({ name }) => ({ name, genericName: tzName(name, now, 'longGeneric') }));
    }
    return cachedTimezones.map((zone) => ({ ...zone, offsetMinutes: tzOffset(zone.name, now) }));
}

/** Jobs compute local dates in SQL, where a zone that only Node knows would fail the statement. */
export async function requireDatabaseTimezone(db: Database, name: string): Promise<void> {
    const { rows } = await sql`SELECT 1 FROM pg_timezone_names WHERE name = ${name}`.execute(db);
    if (rows.length === 0) {
        throw createValidationError([
            {
                field: 'timezone',
                message: 'Expected a time zone that PostgreSQL lists in pg_timezone_names',
            },
        ]);
    }
}
