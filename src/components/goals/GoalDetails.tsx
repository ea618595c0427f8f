import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Footnote } from '@/components/ui/Footnote';
import { InlineError } from '@/components/ui/InlineError';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useToggleGoalCompletion } from '@/hooks/mutations/useToggleGoalCompletion';
import { useUserSession } from '@/hooks/useUserSession';
import { setGoalArchival } from '@/outbox/operations/goals';
import { getErrorMessage } from '@/utils/errorMessages';
import { GOAL_STATUS_LABELS, type Goal } from '@/utils/goals';
import { useGoalDescription } from './useGoalDescription';

interface GoalDetailsProps {
    goal: Goal;
}

const STATUS_PILLS = {
    active: { tone: 'accent', icon: 'flag' },
    completed: { tone: 'success', icon: 'checkmark-circle' },
    archived: { tone: 'neutral', icon: 'archive' },
} as const;

function getFootnote({ status }: Goal, isOwnGoal: boolean): string {
    if (status === 'archived') {
        return isOwnGoal
            ? 'Your care team archived this goal.'
            : 'An archived goal isn’t on the member’s list.';
    }
    return isOwnGoal
        ? 'To change this goal, talk with your care team.'
        : 'The member set this goal, so only they can change it.';
}

/** A goal that the signed-in user cannot edit, with the one action that they have on it. */
export function GoalDetails({ goal }: GoalDetailsProps): ReactElement {
    const navigation = useNavigation();
    const { outbox, userId } = useUserSession();
    const showToast = useToast();
    const description = useGoalDescription(goal);
    const completion = useToggleGoalCompletion();
    const restoration = useMutation({
        mutationFn: () =>
            outbox.enqueue(
                setGoalArchival,
                { memberId: goal.memberId, goalId: goal.id, isArchived: false },
                { previousUpdatedAt: goal.archivalUpdatedAt ?? undefined },
            ),
        onSuccess() {
            showToast('Goal restored');
            navigation.goBack();
        },
    });
    const error = completion.error ?? restoration.error;
    const isOwnGoal = goal.memberId === userId;

    function renderAction(): ReactElement {
        if (isOwnGoal && goal.status === 'active') {
            return (
                <Button
                    label="Mark complete"
                    icon="checkmark"
                    onPress={() => completion.mutate(goal)}
                />
            );
        }
        if (isOwnGoal && goal.status === 'completed') {
            return (
                <Button
                    label="Mark as not complete"
                    variant="secondary"
                    onPress={() => completion.mutate(goal)}
                />
            );
        }
        if (!isOwnGoal && goal.status === 'archived') {
            return (
                <Button
                    label="Restore goal"
                    isLoading={restoration.isPending}
                    onPress={() => restoration.mutate()}
                />
            );
        }
        return <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />;
    }

    return (
        <FormFrame
            title="Goal"
            dismissal="close"
            footer={
                <>
                    {error && <InlineError message={getErrorMessage(error)} />}
                    {renderAction()}
                </>
            }
        >
            <Card>
                <Pill label={GOAL_STATUS_LABELS[goal.status]} {...STATUS_PILLS[goal.status]} />
                <Text variant="heading" role="heading">
                    {goal.title}
                </Text>
                {description ? <Text variant="secondary">{description}</Text> : null}
                {goal.detail ? (
                    <>
                        <Divider />
                        <Text>{goal.detail}</Text>
                    </>
                ) : null}
            </Card>
            <Footnote icon="information-circle-outline" text={getFootnote(goal, isOwnGoal)} />
        </FormFrame>
    );
}
