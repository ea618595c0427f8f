import type { ReactElement } from 'react';
import { GoalRow } from '@/components/goals/GoalRow';
import { useGoalChecklist } from '@/components/goals/useGoalChecklist';
import { StackFrame } from '@/components/layout/StackFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { PagedList } from '@/components/ui/PagedList';
import type { StackScreenProps } from '@/navigation/types';
import { GOAL_STATUS_LABELS } from '@/utils/goals';

export function GoalsScreen({ navigation }: StackScreenProps<'Goals'>): ReactElement {
    const { query, goals, toggleCompletion, errorMessage } = useGoalChecklist();
    const openNewGoal = (): void => navigation.navigate('GoalForm');

    return (
        <StackFrame
            title="Goals"
            action={<IconButton icon="add" label="New goal" onPress={openNewGoal} />}
        >
            <PagedList
                query={query}
                subject="your goals"
                items={goals}
                getKey={({ id }) => id}
                getSectionTitle={({ status }) => GOAL_STATUS_LABELS[status]}
                renderItem={(goal) => <GoalRow goal={goal} onToggle={toggleCompletion} />}
                header={errorMessage ? <InlineError message={errorMessage} /> : null}
                footer={
                    goals.length > 0 && (
                        <Footnote
                            icon="eye-outline"
                            text="Your care team can see your goals, and is told when you complete one."
                        />
                    )
                }
                empty={
                    <EmptyState
                        icon="flag-outline"
                        title="No goals yet."
                        message="Start with one small step, on your own or with your coach."
                        action={{ label: 'Add a goal', onPress: openNewGoal }}
                    />
                }
            />
        </StackFrame>
    );
}
