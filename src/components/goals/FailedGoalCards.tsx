import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailedWriteStatus } from '@/components/sync/FailedWriteStatus';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowText } from '@/components/ui/RowText';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { isEntryOf } from '@/outbox/defineOutboxOperation';
import { listFailedGoalEntries, saveGoal } from '@/outbox/operations/goals';
import { spacing } from '@/theme';

const ERROR_MESSAGES = { not_found: 'This member isn’t on your roster any more.' };

/** For staff. The goals of a member who was reassigned have no other screen to show a refusal. */
export function FailedGoalCards(): ReactElement[] {
    return listFailedGoalEntries(useOutboxEntries()).map((entry) => (
        <Card key={entry.id} style={styles.card}>
            <View style={styles.header}>
                <IconCircle icon="flag-outline" tone="error" />
                <RowText
                    isProminent
                    title="Goal change not sent"
                    subtitle={isEntryOf(entry, saveGoal) ? entry.payload.title : undefined}
                />
            </View>
            <FailedWriteStatus entry={entry} errorMessages={ERROR_MESSAGES} />
        </Card>
    ));
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
