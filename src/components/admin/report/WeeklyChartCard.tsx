import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import type { ChartSeries } from '@/components/charts/chartGeometry';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { formatShortDate } from '@/utils/dateFormat';

export interface WeeklyMetric extends Omit<ChartSeries, 'values'> {
    name: string;
    getValue: (week: Schemas['ReportPeriod']) => number | null;
    formatValue: (week: Schemas['ReportPeriod']) => string;
}

interface WeeklyChartCardProps {
    weeks: Schemas['ReportPeriod'][];
    metrics: WeeklyMetric[];
}

const MAXIMUM_TICK_COUNT = 4;

export function WeeklyChartCard({ weeks, metrics }: WeeklyChartCardProps): ReactElement {
    const today = useToday();
    const series = metrics.map((metric) => ({ ...metric, values: weeks.map(metric.getValue) }));
    const tickInterval = Math.ceil(weeks.length / MAXIMUM_TICK_COUNT);
    const ticks = weeks
        // With `from` as the reference day the label has no year, for which a tick has no room.
        .map(({ from }, index) => ({ index, label: formatShortDate(from, from) }))
        .filter(({ index }) => (weeks.length - 1 - index) % tickInterval === 0);
    const getWeekLabel = ({ from }: Schemas['ReportPeriod']): string =>
        `Week of ${formatShortDate(from, today)}`;
    const summary = metrics.map(({ name, getValue, formatValue }) => {
        const values = weeks
            .filter((week) => getValue(week) !== null)
            .map((week) => `${getWeekLabel(week)}: ${formatValue(week)}`);
        return `${name} by week. ${values.join('. ') || 'No values'}.`;
    });

    function renderTooltip(index: number): ReactElement | undefined {
        const week = weeks[index];
        return (
            week && (
                <>
                    <Text variant="captionStrong">{getWeekLabel(week)}</Text>
                    {metrics.map(({ name, color, formatValue }) => (
                        <Text key={name} variant="captionStrong" color={color}>
                            {name} {formatValue(week)}
                        </Text>
                    ))}
                </>
            )
        );
    }

    return (
        <Card>
            <ChartLegend series={series} />
            <LineChart
                key={weeks.length}
                series={series}
                ticks={ticks}
                summary={summary.join(' ')}
                renderTooltip={renderTooltip}
            />
        </Card>
    );
}
