import { emailSchema, nameSchema } from '../../http/fields.ts';
import { findRole } from './columns.ts';
import type { FileRow } from './parsePeopleFile.ts';
import type { ImportOutcome, ImportRow } from './schemas.ts';

// U+FFFD, or a two-byte UTF-8 sequence that an earlier program read as Windows-1252 ("JosÃ©").
const GARBLED_TEXT_PATTERN = /\ufffd|[ÂÃ][\u00a1-\u00bf]|â€/;

export function rejectRow(
    row: ImportRow,
    outcome: ImportOutcome,
    invalidValue: string | null = null,
): ImportRow {
    return { ...row, outcome, invalidValue };
}

/** Converts fileRow, with the outcome that its own cells determine. The coach is resolved later. */
export function readImportRow({ rowNumber, cells, hasExtraCells }: FileRow): ImportRow {
    const displayName = cells.name ?? [cells.firstName, cells.lastName].filter(Boolean).join(' ');
    const role = findRole(cells.role ?? '');
    const row: ImportRow = {
        rowNumber,
        outcome: 'invite',
        invalidValue: null,
        email: cells.email?.toLowerCase() ?? '',
        displayName: displayName || null,
        role: role ?? 'member',
        houseName: cells.house ?? null,
        coachEmail: null,
        coachName: null,
    };
    const garbledText = [displayName, cells.house ?? ''].find((text) =>
        GARBLED_TEXT_PATTERN.test(text),
    );

    if (hasExtraCells) {
        return rejectRow(row, 'too_many_cells');
    }
    if (cells.email === undefined) {
        return rejectRow(row, 'email_missing');
    }
    // emailSchema accepts a domain without a dot, which in a spreadsheet is a typing error.
    if (!emailSchema.safeParse(cells.email).success || !/@.+\./.test(cells.email)) {
        return rejectRow(row, 'email_invalid', cells.email);
    }
    if (garbledText !== undefined) {
        return rejectRow(row, 'text_garbled', garbledText);
    }
    if (!nameSchema.nullable().safeParse(row.displayName).success) {
        return rejectRow(row, 'name_too_long');
    }
    if (!nameSchema.nullable().safeParse(row.houseName).success) {
        return rejectRow(row, 'house_too_long');
    }
    return role === undefined ? rejectRow(row, 'role_unknown', cells.role) : row;
}
