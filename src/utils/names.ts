/** Stands in for the name of a staff member whose account was erased. */
export const ERASED_STAFF_NAME = 'Former staff member';

export function getFirstName(displayName: string): string {
    return displayName.trim().split(/\s+/)[0] ?? displayName;
}
