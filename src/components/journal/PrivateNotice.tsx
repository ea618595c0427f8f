import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JournalKind } from '@/api/journal';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface PrivateNoticeProps {
    kind: JournalKind;
}

export function PrivateNotice({ kind }: PrivateNoticeProps): ReactElement {
    return (
        <View style={styles.notice}>
            <Pill label="Private" tone="success" icon="lock-closed" />
            <Text variant="secondary" style={styles.text}>
                {kind === 'journal'
                    ? 'Staff never see your journal.'
                    : 'Staff never see this list.'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        flexShrink: 1,
        columnGap: spacing.sm,
        rowGap: spacing.xs,
    },
    text: { flexShrink: 1 },
});
