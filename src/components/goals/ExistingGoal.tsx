import { useState, type ReactElement } from 'react';
import { StackFrame } from '@/components/layout/StackFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useGoals } from '@/hooks/queries/useGoals';
import { useUserSession } from '@/hooks/useUserSession';
import type { Goal } from '@/utils/goals';
import { GoalDetails } from './GoalDetails';
import { GoalForm } from './GoalForm';

interface ExistingGoalProps {
    memberId: string;
    goalId: string;
}

export function ExistingGoal({ memberId, goalId }: ExistingGoalProps): ReactElement {
    const isStaff = useUserSession().userId !== memberId;
    const { query, goals } = useGoals(memberId);
    const goal = goals.find(({ id }) => id === goalId);
    // Once the form is open, a deletion or an archival from another phone must not close it.
    const [editedGoal, setEditedGoal] = useState<Goal>();
    if (!editedGoal && goal?.isCoachSet === isStaff && goal.status !== 'archived') {
        setEditedGoal(goal);
    }

    if (editedGoal) {
        return <GoalForm memberId={memberId} goal={editedGoal} />;
    }
    if (goal) {
        return <GoalDetails goal={goal} />;
    }
    // A notification can open a goal that the cached list does not have yet.
    const settledQuery = {
        ...query,
        data: query.isFetching || query.isError ? undefined : query.data,
    };
    return (
        <StackFrame title="Goal" dismissal="close">
            <ScrollContent>
                <QueryContent
                    isFullScreen
                    query={settledQuery}
                    subject="this goal"
                    skeleton={<SkeletonCards count={1} />}
                >
                    {() => (
                        <EmptyState icon="flag-outline" title="This goal isn’t here any more." />
                    )}
                </QueryContent>
            </ScrollContent>
        </StackFrame>
    );
}
