import type { ColumnType } from 'kysely';
import pg from 'pg';

/** A timestamptz column: read as an ISO 8601 string in UTC, written as that or a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>;

const { builtins, getTypeParser } = pg.types;
const DATE_ARRAY_OID = 1182;
const TEXT_ARRAY_OID: number = 1009;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

/** Rows arrive in the API's own representation, so handlers return them unconverted. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text: string) => text);
typeParsers.setTypeParser(DATE_ARRAY_OID, getTypeParser(TEXT_ARRAY_OID));
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text: string) =>
    parseTimestamp(text).toISOString(),
);
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);
