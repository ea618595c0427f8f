import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, fontScaleLimits, sizes, spacing } from '@/theme';
import { getPointX, PLOT_PADDING, type ChartSeries, type ChartTick } from './chartGeometry';

interface ChartAxesProps {
    /** The first series has the left scale, and the second the right one. */
    series: ChartSeries[];
    ticks: ChartTick[];
    pointCount: number;
    width: number;
}

/** From the top of the plot to its bottom, as fractions of a series' domain. */
const GRID_FRACTIONS = [1, 0.5, 0];
const LABEL_HEIGHT = 20;
const TICK_WIDTH = 64;

export function ChartAxes({ series, ticks, pointCount, width }: ChartAxesProps): ReactElement {
    const styles = useStyles();
    const labelProps = { variant: 'caption', maxFontSizeMultiplier: fontScaleLimits.bar } as const;

    function getScaleValue(seriesIndex: number, fraction: number): number | undefined {
        const domain = series[seriesIndex]?.domain;
        return domain && domain[0] + (domain[1] - domain[0]) * fraction;
    }

    return (
        <View style={StyleSheet.absoluteFill}>
            <View style={styles.grid}>
                {GRID_FRACTIONS.map((fraction) => (
                    <View key={fraction} style={styles.gridRow}>
                        <Text {...labelProps} style={styles.leftLabel}>
                            {getScaleValue(0, fraction)}
                        </Text>
                        <View style={styles.gridLine} />
                        <Text {...labelProps} align="right" style={styles.rightLabel}>
                            {getScaleValue(1, fraction)}
                        </Text>
                    </View>
                ))}
            </View>
            {ticks.map(({ index, label }) => (
                <Text
                    key={index}
                    {...labelProps}
                    align="center"
                    style={[
                        styles.tick,
                        { left: getPointX(index, pointCount, width) - TICK_WIDTH / 2 },
                    ]}
                >
                    {label}
                </Text>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    grid: {
        flex: 1,
        justifyContent: 'space-between',
        marginTop: PLOT_PADDING.top - LABEL_HEIGHT / 2,
        marginBottom: PLOT_PADDING.bottom - LABEL_HEIGHT / 2,
    },
    gridRow: { flexDirection: 'row', alignItems: 'center', height: LABEL_HEIGHT },
    gridLine: { flex: 1, height: sizes.border, backgroundColor: colors.borderColor },
    leftLabel: { minWidth: PLOT_PADDING.left - spacing.xs },
    rightLabel: { minWidth: PLOT_PADDING.right - spacing.xs },
    tick: { position: 'absolute', bottom: 0, width: TICK_WIDTH },
}));
