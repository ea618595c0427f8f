import type { Schemas } from '@/api/types';
import { ROLE_LABELS } from '../roles';
import { formatCount } from '../text';

type Person = Schemas['Person'];
type Role = Schemas['Role'];

interface AssignmentOption<Value = string | null> {
    value: Value;
    label: string;
    description?: string;
}

export const STAFF_ROLES: Role[] = ['coach', 'house_manager', 'admin'];

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
    member: 'Checks in and messages the care team',
    coach: 'Sees the members assigned to them',
    house_manager: 'Sees the members in their house',
    admin: 'Sees every member and runs the program',
};

export function isHouseRole(role: Role): boolean {
    return role === 'member' || role === 'house_manager';
}

/** Names the assignment that `person` needs and lacks. */
export function getMissingAssignment({
    role,
    status,
    coachId,
    houseId,
}: Person): string | undefined {
    if (status === 'deactivated') {
        return undefined;
    }
    if (role === 'member' && coachId === null) {
        return 'No coach';
    }
    return role === 'house_manager' && houseId === null ? 'No house' : undefined;
}

/** Undefined for an active person. */
export function getStatusLabel({ status, invite }: Person): string | undefined {
    if (status !== 'invited') {
        return status === 'deactivated' ? 'Deactivated' : undefined;
    }
    if (invite?.status === 'expired') {
        return 'Invite expired';
    }
    return invite?.status === 'revoked' ? 'Invite revoked' : 'Invited';
}

/** "Member · Oak House" or "Coach · 12 members". */
export function describePerson({ role, houseName, coachedMemberCount }: Person): string {
    const caseload = coachedMemberCount > 0 && formatCount(coachedMemberCount, 'member');
    return [ROLE_LABELS[role], houseName, caseload].filter(Boolean).join(' · ');
}

/** Whether `changes` leave members of `person` in need of another coach. */
export function isHandoverRequired(person: Person, changes: Schemas['PersonChanges']): boolean {
    const isCoachingEnded = changes.status === 'deactivated' || changes.role === 'house_manager';
    return isCoachingEnded && person.coachedMemberCount > 0;
}

export function createRoleOptions(roles: Role[]): AssignmentOption<Role>[] {
    return roles.map((role) => ({
        value: role,
        label: ROLE_LABELS[role],
        description: ROLE_DESCRIPTIONS[role],
    }));
}

export function createHouseOptions(houses: Schemas['House'][] = []): AssignmentOption[] {
    return [
        { value: null, label: 'No house' },
        ...houses.map(({ id, name }) => ({ value: id, label: name })),
    ];
}

export function createCoachOptions(coaches: Schemas['Coach'][] = []): AssignmentOption[] {
    return [
        ...coaches.map(({ id, displayName, role, status, coachedMemberCount }) => ({
            value: id,
            label: displayName,
            description: `${ROLE_LABELS[role]} · ${status === 'invited' ? 'Invited' : formatCount(coachedMemberCount, 'member')}`,
        })),
        { value: null, label: 'No coach' },
    ];
}
