import { memo, type ReactElement } from 'react';
import { G } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
import { useTheme } from '@/theme';
import { CHART_HEIGHT, PLOT_PADDING, type ChartSeries } from './chartGeometry';

interface ChartLineProps {
    series: ChartSeries;
    width: number;
}

/** Above this many points, only those without a neighbour get a dot, since they have no line. */
const MAXIMUM_DOTTED_POINT_COUNT = 31;
const MAXIMUM_SPARSE_POINT_COUNT = 14;

/** Memoized, because a drag across the chart re-renders its parent for every point. */
export const ChartLine = memo(function ChartLine({ series, width }: ChartLineProps): ReactElement {
    const color = useTheme().foregrounds[series.color];
    const { values } = series;
    const isSparse = values.length <= MAXIMUM_SPARSE_POINT_COUNT;
    const points = values.map((y, x) => ({ x, y }));
    const hasValue = (index: number): boolean => typeof values[index] === 'number';
    const dots = points.filter(
        ({ x }) =>
            hasValue(x) &&
            (values.length <= MAXIMUM_DOTTED_POINT_COUNT || !(hasValue(x - 1) || hasValue(x + 1))),
    );
    const plotProps = {
        standalone: false,
        width,
        height: CHART_HEIGHT,
        padding: PLOT_PADDING,
        domain: { x: [0, Math.max(values.length - 1, 1)] as [number, number], y: series.domain },
        // The default group clips to the plot, which would cut a point at either end of the scale.
        groupComponent: <G />,
    };

    return (
        <>
            <VictoryLine
                {...plotProps}
                data={points}
                style={{
                    data: {
                        stroke: color,
                        strokeWidth: isSparse ? 2.2 : 1.6,
                        strokeLinecap: 'round',
                        strokeLinejoin: 'round',
                        strokeDasharray: series.isDashed ? (isSparse ? '3 5' : '2 3.5') : undefined,
                    },
                }}
            />
            {dots.length > 0 && (
                <VictoryScatter
                    {...plotProps}
                    data={dots}
                    size={isSparse ? 3.5 : 2}
                    style={{ data: { fill: color } }}
                />
            )}
        </>
    );
});
