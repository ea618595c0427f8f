import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { Pill } from '@/components/ui/Pill';
import { RowText } from '@/components/ui/RowText';
import { Text } from '@/components/ui/Text';
import { useDeletionSchedule } from '@/hooks/useDeletionSchedule';
import { spacing } from '@/theme';
import { ROLE_LABELS } from '@/utils/roles';

interface DeletionRequestCardProps {
    request: Schemas['DeletionRequest'];
    onActionPress: () => void;
}

export function DeletionRequestCard({
    request,
    onActionPress,
}: DeletionRequestCardProps): ReactElement {
    const { displayName, role, isOpenedByAdmin } = request;
    const { requestDate, dueDate, isDue } = useDeletionSchedule(request);
    const actionLabel = isOpenedByAdmin ? 'Cancel deletion' : 'Delete now';
    return (
        <Card>
            <View style={styles.person}>
                <Decoration>
                    <Avatar name={displayName} />
                </Decoration>
                <RowText title={displayName} subtitle={ROLE_LABELS[role]} isProminent />
            </View>
            <Pill
                icon="time-outline"
                tone="warning"
                label={isDue ? 'Due now' : `Due on ${dueDate}`}
            />
            <Text color="secondary">
                {isOpenedByAdmin
                    ? `Scheduled by an administrator on ${requestDate}. It waits the full 30 days, so that they can cancel from their email.`
                    : `They asked on ${requestDate}, and can cancel until it’s done.`}
            </Text>
            {!isDue && (
                <Button
                    label={actionLabel}
                    accessibilityLabel={`${actionLabel}, ${displayName}`}
                    variant={isOpenedByAdmin ? 'secondary' : 'destructive'}
                    size="compact"
                    onPress={onActionPress}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
