import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordSyncStatus } from '@/components/sync/RecordSyncStatus';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import type { PlanSection } from '@/outbox/operations/plan';
import type { WithSyncState } from '@/outbox/overlay';
import { spacing } from '@/theme';
import { PLAN_SECTIONS } from './planSections';

interface PlanSectionCardProps {
    section: WithSyncState<PlanSection>;
    /** Omitted where the plan is read-only. */
    onEdit?: () => void;
}

export function PlanSectionCard({ section, onEdit }: PlanSectionCardProps): ReactElement {
    const { title, icon, tone, prompt } = PLAN_SECTIONS[section.name];
    const actionLabel = section.text ? 'Edit' : 'Add';
    const emptyText = onEdit ? prompt : 'Nothing written yet.';
    return (
        <Card>
            <View style={styles.header}>
                <Decoration>
                    <IconCircle icon={icon} tone={tone} size={32} />
                </Decoration>
                <Text variant="cardTitle" role="heading" style={styles.title}>
                    {title}
                </Text>
                {onEdit && (
                    <LinkButton
                        label={actionLabel}
                        accessibilityLabel={`${actionLabel} ${title.toLowerCase()}`}
                        onPress={onEdit}
                        style={styles.action}
                    />
                )}
            </View>
            <Text color={section.text ? 'primary' : 'secondary'}>{section.text || emptyText}</Text>
            <RecordSyncStatus record={section} />
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
    action: { justifyContent: 'flex-end', marginVertical: -spacing.sm },
});
