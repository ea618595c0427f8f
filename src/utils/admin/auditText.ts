import type { Schemas } from '@/api/types';
import { ERASED_STAFF_NAME } from '../names';
import { ROLE_LABELS } from '../roles';
import { formatCount } from '../text';
import { getTimezoneCity, WEEKDAY_NAMES } from './settings';

type AuditEntry = Schemas['AuditEntry'];
type Details = AuditEntry['details'];

const RESOURCE_NAMES: Record<NonNullable<Details['resource']>, string> = {
    check_ins: 'check-ins',
    goals: 'goals',
    plan: 'recovery plan',
    place: 'place check-in',
    messages: 'messages',
};

function describeSetting({ setting, value }: Details): string {
    switch (setting) {
        case 'name':
            return `Renamed the program to ${value}`;
        case 'timezone':
            return `Changed the time zone to ${getTimezoneCity(String(value))}`;
        case 'placeCheckinEnabled':
            return `Turned place check-in ${value ? 'on' : 'off'}`;
        case 'weeklyCheckinEnabled':
            return `Turned the weekly check-in ${value ? 'on' : 'off'}`;
        case 'weeklyDueWeekday':
            return `Made the weekly check-in due on ${WEEKDAY_NAMES[Number(value) - 1]}`;
        case 'crisisPhone':
            return `Changed the crisis line to ${value}`;
        case 'emergencyPhone':
            return `Changed the emergency number to ${value}`;
        case 'programPhone':
            return value ? `Changed the program phone to ${value}` : 'Removed the program phone';
        default:
            return 'Changed the program settings';
    }
}

export function getAuditActorName({ actorName }: AuditEntry): string {
    return actorName ?? ERASED_STAFF_NAME;
}

/** What the actor did, as a sentence without its subject. */
export function describeAuditEntry({
    action,
    targetName,
    relatedName,
    details,
}: AuditEntry): string {
    const target = targetName ?? 'a deleted account';
    const coach = relatedName ?? 'a former staff member';
    const members = formatCount(details.memberCount ?? 0, 'member');
    const role = details.role ? ROLE_LABELS[details.role].toLowerCase() : 'another role';
    const descriptions: Record<AuditEntry['action'], string> = {
        member_data_read: `Viewed ${target}’s ${RESOURCE_NAMES[details.resource ?? 'check_ins']}`,
        invite_created: details.role
            ? `Invited ${target} as ${details.role === 'admin' ? 'an' : 'a'} ${role}`
            : `Invited ${target}`,
        invite_resent: `Sent ${target} a new invite`,
        invite_revoked: `Revoked ${target}’s invite`,
        people_imported: `Imported ${formatCount(details.inviteCount ?? 0, 'person', 'people')} from a file`,
        role_changed: `Changed ${target}’s role to ${role}`,
        coach_changed: details.isCoachRemoved
            ? `Removed ${target}’s coach`
            : `Made ${coach} the coach of ${target}`,
        members_handed_over: details.isCoachRemoved
            ? `Left ${target}’s ${members} without a coach`
            : `Moved ${members} from ${target} to ${coach}`,
        house_changed: details.houseName
            ? `Moved ${target} to ${details.houseName}`
            : `Took ${target} out of their house`,
        user_deactivated: `Deactivated ${target}`,
        user_reactivated: `Reactivated ${target}`,
        user_signed_out: `Signed ${target} out everywhere`,
        house_created: `Added the house ${details.houseName}`,
        house_renamed: `Renamed ${details.previousHouseName} to ${details.houseName}`,
        house_deleted: `Removed the house ${details.houseName}`,
        organization_updated: describeSetting(details),
        deletion_opened: `Requested deletion of ${target}’s data`,
        deletion_cancelled: `Cancelled deletion of ${target}’s data`,
        deletion_completed: `Deleted ${targetName ?? 'an account'} for good`,
    };
    // A newer server can send an action that this version of the app does not know.
    return descriptions[action] ?? 'Made a change';
}
