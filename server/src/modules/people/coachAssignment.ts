import type { Database } from '../../db/database.ts';
import type { UserRole } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { createValidationError, ProblemError } from '../../http/problem.ts';
import { recordAuditEvent } from '../audit/auditEvents.ts';
import { selectCoaches } from './queries.ts';

/** Throws a 400 that names field unless coachId can be assigned as a coach. */
async function requireCoach(db: Database, coachId: string, field: string): Promise<void> {
    await selectCoaches(db)
        .where('id', '=', coachId)
        .executeTakeFirstOrThrow(() =>
            createValidationError([
                { field, message: 'Expected a coach or admin who is not deactivated' },
            ]),
        );
}

/** Throws a 400 unless a person in role can have coachId as their coach. */
export async function validateCoachAssignment(
    db: Database,
    role: UserRole,
    coachId: string,
): Promise<void> {
    if (role !== 'member') {
        throw createValidationError([
            { field: 'coachId', message: 'Expected only for the role member' },
        ]);
    }
    await requireCoach(db, coachId, 'coachId');
}

/**
 * Moves the members of formerCoachId to successorCoachId. Throws handover_required when there are
 * invited or active ones and successorCoachId is undefined.
 */
export async function handOverMembers(
    context: SessionContext,
    formerCoachId: string,
    successorCoachId: string | null | undefined,
): Promise<void> {
    const { db } = context;
    if (successorCoachId) {
        await requireCoach(db, successorCoachId, 'successorCoachId');
    }
    const members = await db
        .updateTable('users')
        .set({ coachId: successorCoachId ?? null })
        .where('coachId', '=', formerCoachId)
        .returning('status')
        .execute();
    const memberCount = members.filter(({ status }) => status !== 'deactivated').length;
    if (memberCount === 0) {
        return;
    }
    if (successorCoachId === undefined) {
        throw new ProblemError(
            409,
            'handover_required',
            `successorCoachId is required, because the user coaches ${memberCount} members.`,
        );
    }
    await recordAuditEvent(context, {
        action: 'members_handed_over',
        targetUserId: formerCoachId,
        relatedUserId: successorCoachId,
        details: { memberCount, isCoachRemoved: successorCoachId === null },
    });
}
