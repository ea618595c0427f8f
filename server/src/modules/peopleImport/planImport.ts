import type { UserRole, UserStatus } from '../../db/generatedTypes.ts';
import { COACH_ROLES } from '../people/queries.ts';
import type { PeopleFile } from './parsePeopleFile.ts';
import { readImportRow, rejectRow } from './readImportRow.ts';
import type { ImportPlan, ImportRow } from './schemas.ts';

/** What the organization has before the import. */
export interface Directory {
    users: { id: string; email: string; displayName: string; role: UserRole; status: UserStatus }[];
    houses: { id: string; name: string }[];
}

type CoachCandidate = Pick<ImportRow, 'email' | 'displayName'>;

function markKnownEmails(rows: ImportRow[], { users }: Directory): ImportRow[] {
    const statusesByEmail = new Map(users.map(({ email, status }) => [email, status]));
    const rowNumbersByEmail = new Map<string, number>();
    return rows.map((row) => {
        const status = statusesByEmail.get(row.email);
        if (row.outcome !== 'invite') {
            return row;
        }
        if (status !== undefined) {
            return rejectRow(row, `already_${status}`);
        }
        if (rowNumbersByEmail.has(row.email)) {
            return rejectRow(row, 'email_repeated', String(rowNumbersByEmail.get(row.email)));
        }
        rowNumbersByEmail.set(row.email, row.rowNumber);
        return row;
    });
}

/** Indexes the organization's coaches, and those that rows invite, by email and lower-case name. */
function indexCoaches(rows: ImportRow[], { users }: Directory): Map<string, CoachCandidate[]> {
    const coaches = [
        ...users.filter(({ status }) => status !== 'deactivated'),
        ...rows.filter(({ outcome }) => outcome === 'invite'),
    ].filter(({ role }) => COACH_ROLES.includes(role));
    const coachesByKey = new Map<string, CoachCandidate[]>();
    for (const coach of coaches) {
        for (const key of new Set([coach.email, coach.displayName?.toLowerCase() ?? coach.email])) {
            coachesByKey.set(key, [...(coachesByKey.get(key) ?? []), coach]);
        }
    }
    return coachesByKey;
}

function resolveCoach(
    row: ImportRow,
    coachCell: string | undefined,
    coachesByKey: Map<string, CoachCandidate[]>,
): ImportRow {
    if (row.outcome !== 'invite' || row.role !== 'member' || coachCell === undefined) {
        return row;
    }
    const [coach, otherCoach] = coachesByKey.get(coachCell.toLowerCase()) ?? [];
    if (coach === undefined || otherCoach !== undefined) {
        return rejectRow(row, coach ? 'coach_ambiguous' : 'coach_unknown', coachCell);
    }
    return { ...row, coachEmail: coach.email, coachName: coach.displayName ?? coach.email };
}

/** Maps each lower-case house name to one spelling: the existing one, else the first in mixed case. */
function chooseHouseSpellings(rows: ImportRow[], existingNames: string[]): Map<string, string> {
    const importedNames = rows.flatMap(({ houseName }) => houseName ?? []);
    const mixedCaseNames = importedNames.filter(
        (name) => name !== name.toLowerCase() && name !== name.toUpperCase(),
    );
    const namesByPreference = [...existingNames, ...mixedCaseNames, ...importedNames];
    return new Map(namesByPreference.reverse().map((name) => [name.toLowerCase(), name]));
}

/** Decides the outcome of each row of file, and which houses the import creates. */
export function planImport(file: PeopleFile, directory: Directory): ImportPlan {
    const checkedRows = markKnownEmails(file.rows.map(readImportRow), directory);
    const coachesByKey = indexCoaches(checkedRows, directory);
    const existingHouseNames = directory.houses.map(({ name }) => name);
    const houseSpellings = chooseHouseSpellings(checkedRows, existingHouseNames);

    const rows = checkedRows.map((row, index) => {
        const { coachEmail, coach } = file.rows[index]!.cells;
        return {
            ...resolveCoach(row, coachEmail ?? coach, coachesByKey),
            houseName: row.houseName && houseSpellings.get(row.houseName.toLowerCase())!,
        };
    });
    const usedHouseNames = new Set(
        rows
            .filter(({ outcome }) => outcome === 'invite')
            .flatMap(({ houseName }) => houseName ?? []),
    );
    return {
        rows,
        newHouseNames: [...usedHouseNames].filter((name) => !existingHouseNames.includes(name)),
        ignoredColumnNames: file.ignoredColumnNames,
    };
}
