import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useSelectionHandler } from '@/components/ui/useSelectionHandler';
import { createThemedStyles, durations, radii, sizes, spacing } from '@/theme';
import { ChartAxes } from './ChartAxes';
import {
    CHART_HEIGHT,
    getNearestIndex,
    getPointX,
    PLOT_PADDING,
    type ChartSeries,
    type ChartTick,
} from './chartGeometry';
import { ChartLine } from './ChartLine';

interface LineChartProps {
    /** One or two series of equal length, each on its own scale. */
    series: ChartSeries[];
    ticks: ChartTick[];
    /** Read by screen readers in place of the drawing. */
    summary: string;
    /** The values of the point at `index`, shown while it is selected by touch. */
    renderTooltip: (index: number) => ReactNode;
}

/** The page's gutters and a card's padding. It sizes the first frame, before `onLayout`. */
const ESTIMATED_INSET = 2 * (spacing.gutter + spacing.lg + sizes.border);

export function LineChart({ series, ticks, summary, renderTooltip }: LineChartProps): ReactElement {
    const styles = useStyles();
    const [width, setWidth] = useState(useWindowDimensions().width - ESTIMATED_INSET);
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const selectIndex = useSelectionHandler(setSelectedIndex);
    const pointCount = series[0]?.values.length ?? 0;
    const cursorX = getPointX(selectedIndex ?? 0, pointCount, width);

    function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
        return getNearestIndex(nativeEvent.locationX, pointCount, width);
    }

    function toggleSelection(event: GestureResponderEvent): void {
        const index = getTouchedIndex(event);
        selectIndex(index === selectedIndex ? null : index);
    }

    function moveSelection(event: GestureResponderEvent): void {
        const index = getTouchedIndex(event);
        if (selectedIndex !== null && index !== selectedIndex) {
            selectIndex(index);
        }
    }

    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            style={styles.chart}
            onLayout={({ nativeEvent }) =>
                nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
            }
            onStartShouldSetResponder={() => true}
            onResponderGrant={toggleSelection}
            onResponderMove={moveSelection}
            onResponderTerminate={() => setSelectedIndex(null)}
        >
            {/* `locationX` is relative to the touched view, so no child may receive a touch. */}
            <View style={styles.layers}>
                <ChartAxes series={series} ticks={ticks} pointCount={pointCount} width={width} />
                {selectedIndex !== null && <View style={[styles.cursor, { left: cursorX }]} />}
                <Animated.View
                    entering={FadeIn.duration(durations.medium)}
                    style={StyleSheet.absoluteFill}
                >
                    <Svg width={width} height={CHART_HEIGHT}>
                        {series.map((line) => (
                            <ChartLine key={line.label} series={line} width={width} />
                        ))}
                    </Svg>
                </Animated.View>
                {selectedIndex !== null && (
                    <View
                        style={[
                            styles.tooltip,
                            cursorX > width / 2
                                ? { right: width - cursorX + spacing.sm }
                                : { left: cursorX + spacing.sm },
                        ]}
                    >
                        {renderTooltip(selectedIndex)}
                    </View>
                )}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    chart: { height: CHART_HEIGHT },
    layers: { flex: 1, pointerEvents: 'none' },
    cursor: {
        position: 'absolute',
        top: 0,
        bottom: PLOT_PADDING.bottom,
        width: sizes.border,
        backgroundColor: colors.tertiaryText,
    },
    tooltip: {
        position: 'absolute',
        top: 0,
        maxWidth: '50%',
        gap: spacing.xxs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
        borderWidth: sizes.border,
        borderColor: colors.borderColor,
        backgroundColor: colors.elevatedBackground,
    },
}));
