import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { DraftFormFrame } from '@/components/layout/DraftFormFrame';
import { DateField } from '@/components/ui/DateField';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/components/ui/useToast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { useUserSession } from '@/hooks/useUserSession';
import { saveGoal } from '@/outbox/operations/goals';
import { useServices } from '@/services/ServicesContext';
import type { Goal } from '@/utils/goals';
import { TEXT_LIMITS } from '@/utils/limits';
import { addLocalDays } from '@/utils/localDates';
import { createRequiredTextSchema, createTextSchema } from '@/utils/validation';
import { GoalRemovalButton } from './GoalRemovalButton';

interface GoalFormProps {
    memberId: string;
    /** Omitted for a new goal. */
    goal?: Goal;
}

const DEFAULT_DUE_DAY_COUNT = 7;

const validationSchema = object({
    title: createRequiredTextSchema(TEXT_LIMITS.goalTitle, 'Give the goal a name.'),
    detail: createTextSchema(TEXT_LIMITS.goalDetail),
});

export function GoalForm({ memberId, goal }: GoalFormProps): ReactElement {
    const navigation = useNavigation();
    const { outbox, userId } = useUserSession();
    const { cipher, haptics } = useServices();
    const showToast = useToast();
    const today = useToday();
    const [goalId] = useState(() => goal?.id ?? cipher.createUuid());
    const isCoachSet = memberId !== userId;

    const form = useDraftForm(`goal.${memberId}.${goal?.id ?? 'new'}`, {
        initialValues: {
            title: goal?.title ?? '',
            detail: goal?.detail ?? '',
            dueDate: goal?.dueDate ?? null,
        },
        validationSchema,
        async onSubmit({ title, detail, dueDate }) {
            if (form.dirty) {
                await outbox.enqueue(
                    saveGoal,
                    {
                        memberId,
                        goalId,
                        isCoachSet,
                        title: title.trim(),
                        detail: detail.trim() || null,
                        dueDate,
                    },
                    { previousUpdatedAt: goal?.updatedAt },
                );
                haptics.playSuccess();
                showToast('Goal saved');
            }
            navigation.goBack();
        },
    });

    function closeRemovedGoal(): void {
        form.discardDraft();
        navigation.goBack();
    }

    return (
        <DraftFormFrame
            form={form}
            title={goal ? 'Edit goal' : 'New goal'}
            submitLabel="Save goal"
            action={goal && <GoalRemovalButton goal={goal} onRemoved={closeRemovedGoal} />}
        >
            <FormTextField
                name="title"
                label="Goal"
                placeholder={
                    isCoachSet ? 'What did you agree on?' : 'What’s one step you want to take?'
                }
                characterLimit={TEXT_LIMITS.goalTitle}
                autoFocus={!goal}
                returnKeyType="done"
            />
            <FormTextField
                multiline
                name="detail"
                label="Details (optional)"
                placeholder="Why it matters, or how to start"
                characterLimit={TEXT_LIMITS.goalDetail}
            />
            <DateField
                label="Due date (optional)"
                value={form.values.dueDate}
                defaultValue={addLocalDays(today, DEFAULT_DUE_DAY_COUNT)}
                minimumDate={goal?.dueDate && goal.dueDate < today ? goal.dueDate : today}
                onChange={(dueDate) => void form.setFieldValue('dueDate', dueDate)}
                onClear={() => void form.setFieldValue('dueDate', null)}
            />
            <Footnote
                icon="eye-outline"
                text={
                    isCoachSet
                        ? 'The member sees this as “Set with coach”, and can mark it complete.'
                        : 'Your care team can see your goals.'
                }
            />
        </DraftFormFrame>
    );
}
