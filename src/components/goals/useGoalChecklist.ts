import { useEffect, useMemo, useState } from 'react';
import { useToggleGoalCompletion } from '@/hooks/mutations/useToggleGoalCompletion';
import { useGoals, type GoalList } from '@/hooks/queries/useGoals';
import { useUserSession } from '@/hooks/useUserSession';
import { useServices } from '@/services/ServicesContext';
import { getErrorMessage } from '@/utils/errorMessages';
import { compareGoals, type Goal } from '@/utils/goals';

interface GoalChecklist extends GoalList {
    toggleCompletion: (goal: Goal) => void;
    errorMessage: string | undefined;
}

const UNDO_DURATION_MS = 5_000;

/**
 * The signed-in member's goals, without archived ones. For `UNDO_DURATION_MS` after the last
 * completion, a completed goal keeps the status `active`, so that its row stays in position.
 */
export function useGoalChecklist(): GoalChecklist {
    const { clock } = useServices();
    const { query, goals: allGoals } = useGoals(useUserSession().userId);
    const { mutate, error } = useToggleGoalCompletion();
    const [undoableIds, setUndoableIds] = useState<readonly string[]>([]);

    useEffect(
        () =>
            undoableIds.length > 0
                ? clock.schedule(() => setUndoableIds([]), UNDO_DURATION_MS)
                : undefined,
        [clock, undoableIds],
    );

    const goals = useMemo(
        () =>
            allGoals
                .filter(({ status }) => status !== 'archived')
                .map((goal) =>
                    undoableIds.includes(goal.id) ? { ...goal, status: 'active' as const } : goal,
                )
                .sort(compareGoals),
        [allGoals, undoableIds],
    );

    function toggleCompletion(goal: Goal): void {
        if (goal.completedAt === null) {
            setUndoableIds([...undoableIds, goal.id]);
        }
        mutate(goal);
    }

    return {
        query,
        goals,
        toggleCompletion,
        errorMessage: error ? getErrorMessage(error) : undefined,
    };
}
