import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ProblemError } from '../../http/problem.ts';
import { findColumn, type Column } from './columns.ts';

export const MAX_FILE_BYTES = 1024 * 1024;
const MAX_ROW_COUNT = 2_000;
// Includes empty rows. Parsing blocks the event loop, and 1 MiB can hold a million of them.
const MAX_RECORD_COUNT = 10_000;
// Likewise, one row can hold a million cells. Those past this count are not read.
const MAX_COLUMN_COUNT = 200;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS: Options = {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
};

export interface FileRow {
    rowNumber: number;
    cells: Partial<Record<Column, string>>;
    /** True when a cell lies beyond the header, as after an unquoted delimiter in a name. */
    hasExtraCells: boolean;
}

export interface PeopleFile {
    rows: FileRow[];
    ignoredColumnNames: string[];
}

interface Header {
    delimiter: string;
    rowIndex: number;
    cells: string[];
    knownColumnCount: number;
}

function decodeText(bytes: Buffer): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new ProblemError(
            422,
            'file_not_utf8',
            'content is not UTF-8. Save the file as "CSV UTF-8".',
        );
    }
}

function normalizeCell(cell: string): string {
    // U+200B, U+200E and the like come along invisibly when an address is pasted. A control
    // character becomes U+FFFD, for which the row is reported as garbled.
    return cell
        .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .replace(/\p{Cc}/gu, '\ufffd')
        .trim()
        .normalize('NFC');
}

function parseRecords(text: string, options: Options): string[][] {
    try {
        const records = parse(text, { ...CSV_OPTIONS, ...options });
        return records.map((cells) => cells.slice(0, MAX_COLUMN_COUNT));
    } catch (error) {
        if (!(error instanceof CsvError)) {
            throw error;
        }
        const rowNumber = Number(error.records) + 1;
        throw new ProblemError(
            422,
            'file_malformed',
            `Row ${rowNumber} has an unclosed quotation mark.`,
            { rowNumber },
        );
    }
}

/** A spreadsheet saves every formatted row, so thousands of empty ones can follow the last person. */
function trimTrailingEmptyRows(text: string): string {
    return /^.*[^\s,;|]/s.exec(text)?.[0] ?? '';
}

/** The header is the row, under any delimiter, that names an email column and the most others. */
function findHeader(text: string): Header {
    const candidates = DELIMITERS.flatMap((delimiter) =>
        parseRecords(text, {
            delimiter,
            to: HEADER_SEARCH_ROW_COUNT,
            skip_records_with_error: true,
        })
            .map((cells, rowIndex) => ({
                delimiter,
                rowIndex,
                cells: cells.map(normalizeCell),
                knownColumnCount: cells.filter(findColumn).length,
            }))
            .filter(({ cells }) => cells.map(findColumn).includes('email')),
    );
    const [header] = candidates.sort(
        (first, second) => second.knownColumnCount - first.knownColumnCount,
    );
    if (header === undefined) {
        throw new ProblemError(422, 'email_column_missing', 'No row names an "Email" column.');
    }
    return header;
}

function listColumns({ cells }: Header): (Column | undefined)[] {
    const columns = cells.map(findColumn);
    const columnName = cells.find(
        (_, index) => columns[index] && columns.indexOf(columns[index]) < index,
    );
    if (columnName !== undefined) {
        throw new ProblemError(
            422,
            'column_repeated',
            `The column "${columnName}" repeats an earlier one.`,
            { columnName },
        );
    }
    return columns;
}

/** Reads the rows below the header. Throws a 4xx problem when the file as a whole is unusable. */
export function parsePeopleFile(bytes: Buffer): PeopleFile {
    if (bytes.length > MAX_FILE_BYTES) {
        throw new ProblemError(413, 'body_too_large', `content exceeds ${MAX_FILE_BYTES} bytes.`);
    }
    const text = trimTrailingEmptyRows(decodeText(bytes));
    const header = findHeader(text);
    const columns = listColumns(header);
    const emailIndex = columns.indexOf('email');
    const records = parseRecords(text, { delimiter: header.delimiter, to: MAX_RECORD_COUNT + 1 });

    const rows: FileRow[] = [];
    for (const [rowIndex, record] of records.entries()) {
        const values = record.map(normalizeCell);
        const isHeaderRepeated = values[emailIndex] === header.cells[emailIndex];
        // A row of only ignored cells, such as a prefilled row number, names no person.
        const isBlank = !values.some((value, index) =>
            columns[index] ? value : value.includes('@'),
        );
        if (rowIndex <= header.rowIndex || isHeaderRepeated || isBlank) {
            continue;
        }
        rows.push({
            rowNumber: rowIndex + 1,
            cells: Object.fromEntries(
                values.flatMap((value, index) =>
                    columns[index] && value ? [[columns[index], value]] : [],
                ),
            ),
            hasExtraCells: values.slice(columns.length).some(Boolean),
        });
    }
    if (rows.length > MAX_ROW_COUNT || records.length > MAX_RECORD_COUNT) {
        throw new ProblemError(
            422,
            'too_many_rows',
            `The file has more than ${MAX_ROW_COUNT} rows with a person, or ${MAX_RECORD_COUNT} in all.`,
        );
    }
    if (rows.length === 0) {
        throw new ProblemError(422, 'file_empty', 'The file has no row below its header.');
    }
    return { rows, ignoredColumnNames: header.cells.filter((cell) => cell && !findColumn(cell)) };
}
