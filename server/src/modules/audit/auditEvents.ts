import type { SessionContext } from '../../db/sessionTransaction.ts';

export const AUDIT_ACTIONS = [
    'invite_created',
    'invite_resent',
    'invite_revoked',
    'people_imported',
    'role_changed',
    'coach_changed',
    'members_handed_over',
    'house_changed',
    'user_deactivated',
    'user_reactivated',
    'user_signed_out',
    'house_created',
    'house_renamed',
    'house_deleted',
    'organization_updated',
    'deletion_opened',
    'deletion_cancelled',
    'deletion_completed',
] as const;

interface AuditEvent {
    action: (typeof AUDIT_ACTIONS)[number];
    targetUserId?: string;
    /** The new coach of coach_changed and members_handed_over. */
    relatedUserId?: string | null;
    /** Must hold no user's id, name or email: erasure does not search it. */
    details?: Record<string, string | number | boolean | string[] | null>;
}

/** A text column stores a lone surrogate as U+FFFD, but jsonb refuses its JSON escape. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
    return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\ufffd') : value;
}

/** Records an administrator's change in the transaction that makes it. */
export async function recordAuditEvent(
    { db, caller, now }: SessionContext,
    { action, targetUserId, relatedUserId, details = {} }: AuditEvent,
): Promise<void> {
    await db
        .insertInto('auditEvents')
        .values({
            orgId: caller.orgId,
            actorId: caller.userId,
            action,
            targetUserId,
            relatedUserId,
            details: JSON.stringify(details, replaceLoneSurrogates),
            createdAt: now,
        })
        .execute();
}
