import type { ReactElement } from 'react';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/useToast';
import { useOutbox } from '@/hooks/useOutbox';
import { deleteGoal, setGoalArchival } from '@/outbox/operations/goals';
import type { Goal } from '@/utils/goals';

interface GoalRemovalButtonProps {
    goal: Goal;
    onRemoved: () => void;
}

const DELETION = {
    icon: 'trash-outline',
    verb: 'Delete',
    message: 'This can’t be undone.',
    toast: 'Goal deleted',
} as const;

const ARCHIVAL = {
    icon: 'archive-outline',
    verb: 'Archive',
    message: 'It leaves the member’s list. You can restore it later.',
    toast: 'Goal archived',
} as const;

/** A member deletes their own goal, and staff archive a coach-set one. */
export function GoalRemovalButton({ goal, onRemoved }: GoalRemovalButtonProps): ReactElement {
    const outbox = useOutbox();
    const showToast = useToast();
    const { icon, verb, message, toast } = goal.isCoachSet ? ARCHIVAL : DELETION;

    async function removeGoal(): Promise<void> {
        const key = { memberId: goal.memberId, goalId: goal.id };
        if (goal.isCoachSet) {
            const previousUpdatedAt = goal.archivalUpdatedAt ?? undefined;
            await outbox.enqueue(
                setGoalArchival,
                { ...key, isArchived: true },
                { previousUpdatedAt },
            );
        } else {
            await outbox.enqueue(deleteGoal, key, { previousUpdatedAt: goal.updatedAt });
        }
        showToast(toast);
        onRemoved();
    }

    return (
        <ConfirmedAction
            title={`${verb} this goal?`}
            message={message}
            confirmLabel={verb}
            onConfirm={removeGoal}
        >
            {(openDialog) => (
                <IconButton
                    icon={icon}
                    label={`${verb} goal`}
                    color="secondary"
                    onPress={openDialog}
                />
            )}
        </ConfirmedAction>
    );
}
