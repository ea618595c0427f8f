import { unwrapResponse } from '@/api/client';
import { applyStoredRecord } from '@/query/applyStoredRecord';
import { getGoalListKey } from '@/query/goalQueries';
import type { PagedList } from '@/query/pagedList';
import { getGoalStatus, type Goal } from '@/utils/goals';
import { defineOutboxOperation } from '../defineOutboxOperation';
import {
    defineOverlayRule,
    overlayEntries,
    type OverlayRule,
    type WithSyncState,
} from '../overlay';
import type { OutboxEntry, OutboxOperation } from '../types';

interface GoalKey {
    memberId: string;
    goalId: string;
}

type SavePayload = GoalKey & Pick<Goal, 'title' | 'detail' | 'dueDate' | 'isCoachSet'>;

const getGoalId = ({ goalId }: GoalKey): string => goalId;

const sharedDefinition: Pick<
    OutboxOperation<GoalKey, Goal>,
    'getRecordKey' | 'getQueryKeys' | 'updateCache'
> = {
    getRecordKey: ({ memberId, goalId }) => `goal:${memberId}:${goalId}`,
    getQueryKeys: ({ memberId }) => [getGoalListKey(memberId)],
    updateCache: (goal, { memberId }, { queryClient }) =>
        queryClient.setQueryData<PagedList<Goal>>(getGoalListKey(memberId), (list) =>
            applyStoredRecord(list, goal),
        ),
};

export const saveGoal = defineOutboxOperation<SavePayload, Goal>({
    ...sharedDefinition,
    type: 'goal.save',
    send: ({ memberId, goalId, title, detail, dueDate }, { api, updatedAt }) =>
        unwrapResponse(
            api.PUT('/members/{memberId}/goals/{goalId}', {
                params: { path: { memberId, goalId } },
                body: { title, detail, dueDate, updatedAt },
            }),
        ),
});

export const deleteGoal = defineOutboxOperation<GoalKey, Goal>({
    ...sharedDefinition,
    type: 'goal.delete',
    supersedes: 'allTypes',
    send: (path, { api, updatedAt }) =>
        unwrapResponse(
            api.DELETE('/members/{memberId}/goals/{goalId}', {
                params: { path, query: { updatedAt } },
            }),
        ),
});

export const setGoalCompletion = defineOutboxOperation<GoalKey & { isCompleted: boolean }, Goal>({
    ...sharedDefinition,
    type: 'goal.setCompletion',
    send: ({ isCompleted, ...path }, { api, updatedAt }) =>
        unwrapResponse(
            api.PUT('/members/{memberId}/goals/{goalId}/completion', {
                params: { path },
                body: { isCompleted, updatedAt },
            }),
        ),
});

export const setGoalArchival = defineOutboxOperation<GoalKey & { isArchived: boolean }, Goal>({
    ...sharedDefinition,
    type: 'goal.setArchival',
    send: ({ isArchived, ...path }, { api, updatedAt }) =>
        unwrapResponse(
            api.PUT('/members/{memberId}/goals/{goalId}/archival', {
                params: { path },
                body: { isArchived, updatedAt },
            }),
        ),
});

export const goalOperations: OutboxOperation[] = [
    saveGoal,
    deleteGoal,
    setGoalCompletion,
    setGoalArchival,
];

/** The first refused write of each goal. */
export function listFailedGoalEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const failedEntries = entries.filter(
        ({ recordKey, syncState }) => recordKey.startsWith('goal:') && syncState === 'failed',
    );
    return failedEntries.filter(
        (entry) => entry === failedEntries.find(({ recordKey }) => recordKey === entry.recordKey),
    );
}

function applySave(
    current: Goal | undefined,
    { payload, updatedAt }: OutboxEntry<SavePayload>,
): Goal {
    const { goalId, ...fields } = payload;
    return {
        id: goalId,
        createdById: null,
        status: 'active',
        completedAt: null,
        completionUpdatedAt: null,
        archivedAt: null,
        archivalUpdatedAt: null,
        createdAt: updatedAt,
        deletedAt: null,
        ...current,
        ...fields,
        updatedAt,
    };
}

function applyStatusChange(current: Goal | undefined, changes: Partial<Goal>): Goal | undefined {
    const goal = current && { ...current, ...changes };
    return goal && { ...goal, status: getGoalStatus(goal) };
}

const OVERLAY_RULES: OverlayRule<Goal>[] = [
    defineOverlayRule<Goal, SavePayload>(saveGoal, getGoalId, applySave),
    defineOverlayRule<Goal, GoalKey>(deleteGoal, getGoalId, () => undefined),
    defineOverlayRule(setGoalCompletion, getGoalId, (current, { payload, updatedAt }) =>
        applyStatusChange(current, {
            completedAt: payload.isCompleted ? updatedAt : null,
            completionUpdatedAt: updatedAt,
        }),
    ),
    defineOverlayRule(setGoalArchival, getGoalId, (current, { payload, updatedAt }) =>
        applyStatusChange(current, {
            archivedAt: payload.isArchived ? updatedAt : null,
            archivalUpdatedAt: updatedAt,
        }),
    ),
];

/** The `goals` of `memberId` with the unsent writes applied, unsorted. */
export function overlayGoals(
    memberId: string,
    goals: readonly Goal[],
    entries: readonly OutboxEntry[],
): WithSyncState<Goal>[] {
    return overlayEntries(goals, entries, ({ id }) => id, OVERLAY_RULES).filter(
        (goal) => goal.memberId === memberId,
    );
}
