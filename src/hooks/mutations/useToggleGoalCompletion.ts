import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { setGoalCompletion } from '@/outbox/operations/goals';
import { useServices } from '@/services/ServicesContext';
import type { Goal } from '@/utils/goals';
import { useOutbox } from '../useOutbox';

/** Completes a goal, or makes a completed one active again. */
export function useToggleGoalCompletion(): UseMutationResult<void, Error, Goal> {
    const outbox = useOutbox();
    const { haptics } = useServices();
    return useMutation({
        mutationFn: ({ id, memberId, completedAt, completionUpdatedAt }) =>
            outbox.enqueue(
                setGoalCompletion,
                { memberId, goalId: id, isCompleted: completedAt === null },
                { previousUpdatedAt: completionUpdatedAt ?? undefined },
            ),
        onSuccess: (_result, { completedAt }) =>
            completedAt === null ? haptics.playSuccess() : haptics.playSelection(),
    });
}
