import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsCompactLayout, type ForegroundColor } from '@/theme';
import { Text } from './Text';

interface StatRowProps {
    stats: { label: string; value: string; color?: ForegroundColor }[];
}

/** More figures than this run together on a narrow phone. */
const MAX_FULL_SIZE_COUNT = 3;

export function StatRow({ stats }: StatRowProps): ReactElement {
    const isCrowded = useIsCompactLayout() && stats.length > MAX_FULL_SIZE_COUNT;
    return (
        <View style={styles.row}>
            {stats.map(({ label, value, color }) => (
                <View key={label} accessible style={styles.stat}>
                    <Text variant={isCrowded ? 'header' : 'stat'} color={color} align="center">
                        {value}
                    </Text>
                    <Text variant="caption" align="center">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    stat: { flexGrow: 1, maxWidth: '100%' },
});
