import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconCircle } from '@/components/ui/IconCircle';
import { InlineError } from '@/components/ui/InlineError';
import { QueryError } from '@/components/ui/QueryError';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { GoalRow } from './GoalRow';
import { useGoalChecklist } from './useGoalChecklist';

const MAXIMUM_GOAL_COUNT = 3;

export function ActiveGoalsCard(): ReactElement {
    const navigation = useNavigation();
    const { query, goals, toggleCompletion, errorMessage } = useGoalChecklist();
    const activeGoals = goals
        .filter(({ status }) => status === 'active')
        .slice(0, MAXIMUM_GOAL_COUNT);
    const isLoaded = query.data !== undefined;

    return (
        <>
            <SectionCaption
                title="Goals"
                action={{
                    label: 'See all',
                    accessibilityLabel: 'See all goals',
                    onPress: () => navigation.navigate('Goals'),
                }}
            />
            {!isLoaded && <QueryError query={query} subject="your goals" />}
            {errorMessage ? <InlineError message={errorMessage} /> : null}
            {isLoaded || activeGoals.length > 0 ? (
                <RowGroup>
                    {activeGoals.map((goal) => (
                        <GoalRow key={goal.id} goal={goal} onToggle={toggleCompletion} />
                    ))}
                    {activeGoals.length === 0 && (
                        <Row
                            leading={<IconCircle icon="flag-outline" />}
                            title="Add a goal"
                            subtitle="One small step is enough."
                            onPress={() => navigation.navigate('GoalForm')}
                        />
                    )}
                </RowGroup>
            ) : (
                <QueryFallback
                    isError={query.isError}
                    subject="your goals"
                    skeleton={<SkeletonRows count={2} />}
                />
            )}
        </>
    );
}
