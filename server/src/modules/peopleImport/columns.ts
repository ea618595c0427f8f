import type { UserRole } from '../../db/generatedTypes.ts';

// Keys as normalizeLabel returns them.
const COLUMN_LABELS = {
    email: ['email', 'emailaddress', 'mail', 'residentemail', 'memberemail'],
    name: ['name', 'fullname', 'displayname', 'residentname', 'membername', 'resident'],
    firstName: ['firstname', 'givenname', 'first'],
    lastName: ['lastname', 'familyname', 'surname', 'last'],
    role: ['role'],
    house: ['house', 'housename', 'residence'],
    coachEmail: ['coachemail', 'coachsemail', 'coachemailaddress'],
    coach: ['coach', 'coachname', 'coachsname'],
};

const ROLE_LABELS: Record<UserRole, string[]> = {
    member: ['member', 'resident', 'client', 'alumni'],
    coach: ['coach'],
    house_manager: ['housemanager'],
    admin: ['admin', 'administrator'],
};

export type Column = keyof typeof COLUMN_LABELS;

function normalizeLabel(label: string): string {
    return label
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]/gu, '');
}

function findKeyByLabel<Key extends string>(
    labelsByKey: Record<Key, string[]>,
    label: string,
): Key | undefined {
    const normalizedLabel = normalizeLabel(label);
    return (Object.keys(labelsByKey) as Key[]).find((key) =>
        labelsByKey[key].includes(normalizedLabel),
    );
}

/** Returns the column that a header cell names, whatever its case, spacing and punctuation. */
export function findColumn(headerCell: string): Column | undefined {
    return findKeyByLabel(COLUMN_LABELS, headerCell);
}

/** Returns the role that a cell names. An empty cell means member. */
export function findRole(cell: string): UserRole | undefined {
    return cell === '' ? 'member' : findKeyByLabel(ROLE_LABELS, cell);
}
