import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generatedTypes.ts';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { ProblemError } from '../../http/problem.ts';
import { assertNotDeletedBefore } from '../../http/tombstones.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { getGoal } from './queries.ts';
import type { ArchivalInput, CompletionInput, Goal, GoalInput, GoalKey } from './schemas.ts';

const EARLIEST_TIME = sql<string>`'-infinity'`;

function updateGoal(
    db: Database,
    { memberId, goalId }: GoalKey,
): UpdateQueryBuilder<DB, 'goals', 'goals', UpdateResult> {
    return db
        .updateTable('goals')
        .where('memberId', '=', memberId)
        .where('id', '=', goalId)
        .where('deletedAt', 'is', null);
}

/** A member edits only their own goals, and staff only coach-set ones. */
async function getEditableGoal({ db, caller }: SessionContext, key: GoalKey): Promise<Goal> {
    const goal = await getGoal(db, key);
    if (goal.isCoachSet !== (caller.role !== 'member')) {
        throw new ProblemError(
            403,
            'goal_not_editable',
            `The role ${caller.role} cannot change a goal whose isCoachSet is ${goal.isCoachSet}.`,
        );
    }
    return goal;
}

export async function saveGoal(
    context: SessionContext,
    key: GoalKey,
    { title, detail, dueDate, updatedAt }: GoalInput,
): Promise<Goal> {
    const { db, caller } = context;
    const { memberId, goalId } = key;
    const isCoachSet = caller.role !== 'member';
    const values = { title, detail: detail || null, dueDate: dueDate ?? null, updatedAt };
    const insertedRow = await db
        .insertInto('goals')
        .values({
            ...values,
            id: goalId,
            orgId: caller.orgId,
            memberId,
            createdById: caller.userId,
            isCoachSet,
            createdAt: updatedAt,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();

    if (insertedRow === undefined) {
        await updateGoal(db, key)
            .set(values)
            .where('isCoachSet', '=', isCoachSet)
            .where('updatedAt', '<', updatedAt)
            .execute();
    } else if (isCoachSet) {
        const subject = { kind: 'goal_assigned', memberId, subjectId: goalId } as const;
        await createNotifications(context, [memberId], subject);
    }

    const goal = await getEditableGoal(context, key);
    assertNotDeletedBefore(goal, updatedAt);
    return goal;
}

/** Leaves a tombstone, also when the goal's creation has not arrived yet. */
export async function deleteGoal(
    context: SessionContext,
    key: GoalKey,
    updatedAt: string,
): Promise<Goal> {
    const { db, caller } = context;
    const values = { title: '', detail: null, dueDate: null, updatedAt, deletedAt: updatedAt };
    await db
        .insertInto('goals')
        .values({
            ...values,
            id: key.goalId,
            orgId: caller.orgId,
            memberId: key.memberId,
            isCoachSet: false,
            createdAt: updatedAt,
        })
        .onConflict((conflict) =>
            conflict
                .columns(['memberId', 'id'])
                .doUpdateSet(values)
                .where('goals.isCoachSet', '=', false)
                .where('goals.updatedAt', '<=', updatedAt),
        )
        .execute();
    return getEditableGoal(context, key);
}

async function notifyFirstCompletion(context: SessionContext, key: GoalKey): Promise<void> {
    const { numUpdatedRows } = await updateGoal(context.db, key)
        .set({ isCompletionNotified: true })
        .where('completedAt', 'is not', null)
        .where('isCompletionNotified', '=', false)
        .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
        await createNotifications(context, 'responsible_staff', {
            kind: 'goal_completed',
            memberId: key.memberId,
            subjectId: key.goalId,
        });
    }
}

export async function setGoalCompletion(
    context: SessionContext,
    key: GoalKey,
    { isCompleted, updatedAt }: CompletionInput,
): Promise<Goal> {
    await updateGoal(context.db, key)
        .set({ completedAt: isCompleted ? updatedAt : null, completionUpdatedAt: updatedAt })
        .where((eb) => eb.fn.coalesce('completionUpdatedAt', EARLIEST_TIME), '<', updatedAt)
        .execute();
    await notifyFirstCompletion(context, key);
    return getGoal(context.db, key);
}

export async function setGoalArchival(
    context: SessionContext,
    key: GoalKey,
    { isArchived, updatedAt }: ArchivalInput,
): Promise<Goal> {
    await updateGoal(context.db, key)
        .set({ archivedAt: isArchived ? updatedAt : null, archivalUpdatedAt: updatedAt })
        .where((eb) => eb.fn.coalesce('archivalUpdatedAt', EARLIEST_TIME), '<', updatedAt)
        .execute();
    return getEditableGoal(context, key);
}
