import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordSyncStatus } from '@/components/sync/RecordSyncStatus';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { RowFrame } from '@/components/ui/RowFrame';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import { useOutbox } from '@/hooks/useOutbox';
import { saveGoal } from '@/outbox/operations/goals';
import type { WithSyncState } from '@/outbox/overlay';
import { useServices } from '@/services/ServicesContext';
import { iconSizes, spacing, useIsCompactLayout, type ForegroundColor } from '@/theme';
import type { Goal } from '@/utils/goals';
import { GoalCheckbox } from './GoalCheckbox';
import { useGoalDescription } from './useGoalDescription';

interface GoalRowProps {
    goal: WithSyncState<Goal>;
    /** Omitted for staff, who see the status as an icon. */
    onToggle?: (goal: Goal) => void;
}

const STATUS_ICONS: Record<Goal['status'], { name: IconName; color: ForegroundColor }> = {
    active: { name: 'flag-outline', color: 'accent' },
    completed: { name: 'checkmark-circle', color: 'success' },
    archived: { name: 'archive-outline', color: 'tertiary' },
};

export function GoalRow({ goal, onToggle }: GoalRowProps): ReactElement {
    const navigation = useNavigation();
    const outbox = useOutbox();
    const { cipher } = useServices();
    const isStacked = useIsCompactLayout();
    const description = useGoalDescription(goal);
    const { id, memberId, title, detail, dueDate, isCoachSet, status } = goal;
    const isCompleted = goal.completedAt !== null;
    const isUndoable = isCompleted && status === 'active';

    function saveCopy(): Promise<void> {
        return outbox.enqueue(saveGoal, {
            memberId,
            goalId: cipher.createUuid(),
            title,
            detail,
            dueDate,
            isCoachSet,
        });
    }

    const undoButton = onToggle && isUndoable && (
        <LinkButton
            label="Undo"
            accessibilityLabel={`Undo completing ${title}`}
            onPress={() => onToggle(goal)}
            style={isStacked && styles.stackedUndo}
        />
    );

    return (
        <RowFrame>
            <View style={styles.content}>
                <View style={styles.line}>
                    {onToggle ? (
                        <GoalCheckbox
                            label={title}
                            isChecked={isCompleted}
                            isAnimated={isUndoable}
                            onPress={() => onToggle(goal)}
                        />
                    ) : (
                        <Icon {...STATUS_ICONS[status]} size={iconSizes.lg} />
                    )}
                    <Touchable
                        label={[title, description].filter(Boolean).join(', ')}
                        onPress={() => navigation.navigate('GoalForm', { goalId: id, memberId })}
                        style={styles.text}
                    >
                        <RowText
                            title={title}
                            subtitle={description}
                            color={isCompleted || status === 'archived' ? 'secondary' : undefined}
                        />
                        {!onToggle && (
                            <Icon name="chevron-forward" size={iconSizes.sm} color="tertiary" />
                        )}
                    </Touchable>
                    {!isStacked && undoButton}
                </View>
                {isStacked && undoButton}
                <RecordSyncStatus record={goal} onSaveCopy={saveCopy} style={styles.status} />
            </View>
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, gap: spacing.sm },
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginVertical: -spacing.xs,
    },
    text: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.xxs,
    },
    stackedUndo: {
        alignSelf: 'flex-start',
        justifyContent: 'flex-start',
        marginLeft: iconSizes.lg + spacing.md,
        marginVertical: -spacing.sm,
    },
    status: { paddingLeft: iconSizes.lg + spacing.md },
});
