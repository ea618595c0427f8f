import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { spacing } from '@/theme';
import { getMissingAssignment, getStatusLabel } from '@/utils/admin/people';

interface PersonPillsProps {
    person: Schemas['Person'];
}

export function PersonPills({ person }: PersonPillsProps): ReactElement | null {
    const statusLabel = getStatusLabel(person);
    const missingAssignment = getMissingAssignment(person);
    if (!statusLabel && !missingAssignment) {
        return null;
    }
    const isInvitePending = person.invite?.status === 'pending';
    return (
        <View style={styles.pills}>
            {statusLabel && (
                <Pill
                    label={statusLabel}
                    tone={isInvitePending ? 'accent' : 'neutral'}
                    icon={person.status === 'invited' ? 'mail-outline' : 'pause-circle-outline'}
                />
            )}
            {missingAssignment && (
                <Pill label={missingAssignment} tone="warning" icon="alert-circle" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
