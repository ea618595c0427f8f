import type { ReactElement } from 'react';
import { ExistingGoal } from '@/components/goals/ExistingGoal';
import { GoalForm } from '@/components/goals/GoalForm';
import { useUserSession } from '@/hooks/useUserSession';
import type { StackScreenProps } from '@/navigation/types';

export function GoalFormScreen({ route }: StackScreenProps<'GoalForm'>): ReactElement {
    const { userId } = useUserSession();
    const { goalId, memberId = userId } = route.params ?? {};
    return goalId ? (
        <ExistingGoal key={goalId} memberId={memberId} goalId={goalId} />
    ) : (
        <GoalForm key={memberId} memberId={memberId} />
    );
}
