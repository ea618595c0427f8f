import type { Selectable, Updateable } from 'kysely';
import { isConstraintViolation } from '../../db/errors.ts';
import type { UserRole, Users } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createNotFoundError, ProblemError } from '../../http/problem.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import { requireHouse } from '../houses/queries.ts';
import { handOverMembers, validateCoachAssignment } from './coachAssignment.ts';
import { COACH_ROLES, lockAdministration } from './queries.ts';
import type { PersonChanges } from './schemas.ts';

type UserRow = Selectable<Users>;

async function updateUserRow(
    { db }: SessionContext,
    userId: string,
    values: Updateable<Users>,
): Promise<void> {
    try {
        await db.updateTable('users').set(values).where('id', '=', userId).execute();
    } catch (error) {
        if (isConstraintViolation(error, 'users_last_admin')) {
            throw new ProblemError(409, 'last_admin', 'The user is the last active administrator.');
        }
        throw error;
    }
}

async function changeRole(context: SessionContext, user: UserRow, role: UserRole): Promise<void> {
    // A member's records would otherwise belong to an account that other members can see.
    if ((role === 'member') !== (user.role === 'member')) {
        throw new ProblemError(
            409,
            'role_change_refused',
            `role cannot change from ${user.role} to ${role}.`,
        );
    }
    await updateUserRow(context, user.id, { role });
    await recordAuditEvent(context, {
        action: 'role_changed',
        targetUserId: user.id,
        details: { role },
    });
}

async function changeHouse(
    context: SessionContext,
    user: UserRow,
    houseId: string | null,
): Promise<void> {
    const house = houseId === null ? null : await requireHouse(context.db, houseId);
    await updateUserRow(context, user.id, { houseId });
    await recordAuditEvent(context, {
        action: 'house_changed',
        targetUserId: user.id,
        details: { houseName: house?.name ?? null },
    });
}

async function changeCoach(
    context: SessionContext,
    user: UserRow,
    coachId: string | null,
): Promise<void> {
    if (coachId !== null) {
        await validateCoachAssignment(context.db, user.role, coachId);
    }
    await updateUserRow(context, user.id, { coachId });
    await recordAuditEvent(context, {
        action: 'coach_changed',
        targetUserId: user.id,
        relatedUserId: coachId,
        details: { isCoachRemoved: coachId === null },
    });
}

async function deactivateUser(context: SessionContext, user: UserRow): Promise<void> {
    await updateUserRow(context, user.id, { status: 'deactivated' });
    if (user.activatedAt !== null) {
        await context.db
            .insertInto('pastActivePeriods')
            .values({
                orgId: user.orgId,
                userId: user.id,
                startedAt: user.activatedAt,
                endedAt: context.now,
            })
            .execute();
    }
    await recordAuditEvent(context, { action: 'user_deactivated', targetUserId: user.id });
}

async function reactivateUser(context: SessionContext, user: UserRow): Promise<void> {
    if (user.status === 'invited') {
        throw new ProblemError(
            409,
            'invite_not_accepted',
            'An invited user becomes active only by accepting the invite.',
        );
    }
    const hasAcceptedInvite = user.activatedAt !== null;
    await updateUserRow(
        context,
        user.id,
        hasAcceptedInvite ? { status: 'active', activatedAt: context.now } : { status: 'invited' },
    );
    await recordAuditEvent(context, { action: 'user_reactivated', targetUserId: user.id });
}

/** Applies, and logs, each of changes that differs from the current values of userId. */
export async function updatePerson(
    context: SessionContext,
    userId: string,
    changes: PersonChanges,
): Promise<void> {
    await lockAdministration(context);
    const user = await context.db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(createNotFoundError);
    const { role = user.role, status = user.status, coachId = user.coachId } = changes;
    const isManagerRoleRemoved = user.role === 'house_manager' && role !== 'house_manager';
    const { houseId = isManagerRoleRemoved ? null : user.houseId } = changes;

    if (role !== user.role) {
        await changeRole(context, user, role);
    }
    if (houseId !== user.houseId) {
        await changeHouse(context, user, houseId);
    }
    if (coachId !== user.coachId) {
        await changeCoach(context, user, coachId);
    }
    if (status !== user.status) {
        await (status === 'deactivated' ? deactivateUser : reactivateUser)(context, user);
    }
    // Last, so that the user no longer qualifies as their own successor.
    if (
        COACH_ROLES.includes(user.role) &&
        (!COACH_ROLES.includes(role) || status === 'deactivated')
    ) {
        await handOverMembers(context, user.id, changes.successorCoachId);
    }
}
