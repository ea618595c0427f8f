import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { getErrorMessage } from '../errorMessages';
import { TEXT_LIMITS } from '../limits';
import { ROLE_LABELS } from '../roles';

type ImportRow = Schemas['ImportRow'];

export type ImportGroup = 'invalid' | 'invite' | 'existing';

const SAVE_INSTRUCTIONS =
    'In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets or Numbers, download or export as CSV.';

export function getImportGroup({ outcome }: ImportRow): ImportGroup {
    if (outcome === 'invite') {
        return 'invite';
    }
    return outcome.startsWith('already_') ? 'existing' : 'invalid';
}

export function groupImportRows(rows: ImportRow[]): Record<ImportGroup, ImportRow[]> {
    const filterRows = (group: ImportGroup): ImportRow[] =>
        rows.filter((row) => getImportGroup(row) === group);
    return {
        invalid: filterRows('invalid'),
        invite: filterRows('invite'),
        existing: filterRows('existing'),
    };
}

/** What the import does with the row, or why it skips it. */
export function describeImportRow({
    outcome,
    invalidValue,
    role,
    houseName,
    coachName,
}: ImportRow): string {
    const placement = [ROLE_LABELS[role], houseName].filter(Boolean).join(' · ');
    const descriptions: Record<ImportRow['outcome'], string> = {
        invite: coachName ? `${placement}\nCoach: ${coachName}` : placement,
        already_invited: 'Already invited. You can resend from People.',
        already_active: 'Already has an account.',
        already_deactivated: 'Deactivated. You can reactivate them from People.',
        email_missing: 'The email is missing.',
        email_invalid: `“${invalidValue}” isn’t an email address.`,
        email_repeated: `Row ${invalidValue} has the same email.`,
        name_too_long: `The name is over ${TEXT_LIMITS.name} characters.`,
        house_too_long: `The house name is over ${TEXT_LIMITS.name} characters.`,
        text_garbled: `“${invalidValue}” has damaged characters. Type it again.`,
        role_unknown: `“${invalidValue}” isn’t a role. Use member, coach, house manager or administrator.`,
        coach_unknown: `“${invalidValue}” isn’t a coach in your program or in this file.`,
        coach_ambiguous: `More than one coach is called “${invalidValue}”. Use their email.`,
        too_many_cells:
            'It has more cells than there are headings. Put quotation marks around a name with a comma.',
    };
    return descriptions[outcome];
}

export function getImportErrorMessage(error: unknown): string {
    const { rowNumber, columnName } = ((error instanceof ApiError && error.problem) || {}) as {
        rowNumber?: number;
        columnName?: string;
    };
    return getErrorMessage(error, {
        body_too_large: `This file is over 1 MB. Save only the sheet of people. ${SAVE_INSTRUCTIONS}`,
        file_not_utf8: `This file isn’t UTF-8 text, so names could be misread. ${SAVE_INSTRUCTIONS}`,
        email_column_missing: `We couldn’t find a column headed “Email”. Add that heading and save again. ${SAVE_INSTRUCTIONS}`,
        file_empty: 'This file has headings, but no people under them.',
        too_many_rows:
            'This file has too many rows. Remove the empty ones, or split it into files of up to 2,000 people.',
        column_repeated: `The column “${columnName}” repeats an earlier one. Remove one of them and save again.`,
        file_malformed: `Row ${rowNumber} has a quotation mark that is never closed. Remove it and save again.`,
    });
}
