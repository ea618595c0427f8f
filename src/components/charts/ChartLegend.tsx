import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { spacing, useTheme } from '@/theme';
import type { ChartSeries } from './chartGeometry';

interface ChartLegendProps {
    series: ChartSeries[];
}

export function ChartLegend({ series }: ChartLegendProps): ReactElement {
    const { foregrounds } = useTheme();
    return (
        <View aria-hidden style={styles.legend}>
            {series.map(({ label, color, isDashed }) => (
                <View key={label} style={styles.entry}>
                    <Svg width={12} height={4}>
                        <Line
                            x1={1}
                            x2={11}
                            y1={2}
                            y2={2}
                            stroke={foregrounds[color]}
                            strokeWidth={2}
                            strokeLinecap="round"
                            strokeDasharray={isDashed ? '3 4' : undefined}
                        />
                    </Svg>
                    <Text variant="captionStrong" color={color}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.md },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
