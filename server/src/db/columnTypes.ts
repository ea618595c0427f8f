import type { ColumnType } from 'kysely';
import pg from 'pg';

/** A timestamptz column: read as an ISO 8601 string in UTC, written as that or a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>;

const { builtins, getTypeParser } = pg.types;
const DATE_ARRAY_OID = 1182;
const TEXT_ARRAY_OID: number = 1009;

/**
 * Rewrites "2027-01-11 15:00:00.5+00", the form in a UTC session, as "2027-01-11T15:00:00.500Z".
 * Going through a Date would take a fifth of the time of a history request.
 */
function formatInstant(text: string): string {
    if (!text.endsWith('+00')) {
        return new Date(text).toISOString();
    }
    const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows arrive in the API's own representation, so handlers return them unconverted. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text: string) => text);
typeParsers.setTypeParser(DATE_ARRAY_OID, getTypeParser(TEXT_ARRAY_OID));
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, formatInstant);
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);
