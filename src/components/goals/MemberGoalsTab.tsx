import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryError } from '@/components/ui/QueryError';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useGoals } from '@/hooks/queries/useGoals';
import { GOAL_STATUS_LABELS, GOAL_STATUSES } from '@/utils/goals';
import { GoalRow } from './GoalRow';

interface MemberGoalsTabProps {
    memberId: string;
}

export function MemberGoalsTab({ memberId }: MemberGoalsTabProps): ReactElement {
    const navigation = useNavigation();
    const { query, goals } = useGoals(memberId);
    const addAction = {
        label: 'Add a goal',
        onPress: () => navigation.navigate('GoalForm', { memberId }),
    };
    const sections = GOAL_STATUSES.map((status) => ({
        status,
        sectionGoals: goals.filter((goal) => goal.status === status),
    })).filter(({ sectionGoals }) => sectionGoals.length > 0);

    return (
        <>
            <QueryError isFullScreen={goals.length === 0} query={query} subject="the goals" />
            {goals.length > 0 && (
                <Button {...addAction} icon="add" size="compact" variant="secondary" />
            )}
            {sections.map(({ status, sectionGoals }) => (
                <Fragment key={status}>
                    <SectionCaption title={GOAL_STATUS_LABELS[status]} />
                    <RowGroup>
                        {sectionGoals.map((goal) => (
                            <GoalRow key={goal.id} goal={goal} />
                        ))}
                    </RowGroup>
                </Fragment>
            ))}
            {query.data === undefined && (
                <QueryFallback isError={query.isError} subject="the goals" />
            )}
            {query.data !== undefined && goals.length === 0 && (
                <EmptyState
                    isCompact
                    icon="flag-outline"
                    title="No goals yet."
                    message="Agree on one small step together."
                    action={addAction}
                />
            )}
            {query.hasNextPage && (
                <Button
                    label="Show more"
                    variant="secondary"
                    isLoading={query.isFetchingNextPage}
                    onPress={() => void query.fetchNextPage()}
                />
            )}
        </>
    );
}
