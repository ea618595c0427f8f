import { format } from 'date-fns/format';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartSeries, ChartTick } from '@/components/charts/chartGeometry';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FilterChip } from '@/components/ui/FilterChip';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import { StatRow } from '@/components/ui/StatRow';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import { MAXIMUM_CRAVING } from '@/utils/checkIns';
import {
    describeTrend,
    listCheckInDays,
    summarizeTrend,
    type CheckInDay,
} from '@/utils/checkInTrend';
import { parseLocalDate } from '@/utils/localDates';
import { MISSING_VALUE } from '@/utils/text';
import { TrendTooltip } from './TrendTooltip';

interface TrendChartProps {
    checkIns: readonly CheckInItem[];
    /** A control beside the legend. */
    action?: ReactNode;
    /** Draws the range as chips inside the card, for a screen that has its own segments above. */
    isRangeInCard?: boolean;
}

const WEEK_DAY_COUNT = 7;
const RANGE_OPTIONS = [WEEK_DAY_COUNT, 30, 90].map((value) => ({ value, label: `${value} days` }));
const DATE_TICK_COUNT = 4;

function createSeries(days: CheckInDay[]): ChartSeries[] {
    return [
        {
            label: 'Mood 1–5',
            color: 'accent',
            domain: [1, 5],
            values: days.map(({ checkIn }) => checkIn?.mood ?? null),
        },
        {
            label: 'Cravings 0–10',
            color: 'warning',
            domain: [0, MAXIMUM_CRAVING],
            values: days.map(({ checkIn }) => checkIn?.craving ?? null),
            isDashed: true,
        },
    ];
}

function createTicks(days: CheckInDay[]): ChartTick[] {
    const isWeek = days.length === WEEK_DAY_COUNT;
    const tickCount = isWeek ? WEEK_DAY_COUNT : DATE_TICK_COUNT;
    const tickIndexes = Array.from({ length: tickCount }, (_, tickIndex) =>
        Math.round((tickIndex * (days.length - 1)) / (tickCount - 1)),
    );
    return days.flatMap(({ localDate }, index) =>
        tickIndexes.includes(index)
            ? { index, label: format(parseLocalDate(localDate), isWeek ? 'EEE' : 'MMM d') }
            : [],
    );
}

/** The range segments, the mood and cravings chart, and the averages of the daily `checkIns`. */
export function TrendChart({
    checkIns,
    action,
    isRangeInCard = false,
}: TrendChartProps): ReactElement {
    const today = useToday();
    const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
    const days = useMemo(
        () => listCheckInDays(checkIns, today, dayCount),
        [checkIns, today, dayCount],
    );
    const series = useMemo(() => createSeries(days), [days]);
    const { checkInCount, averages } = summarizeTrend(days);

    return (
        <View style={styles.trend}>
            {!isRangeInCard && (
                <SegmentedPills
                    label="Chart range"
                    options={RANGE_OPTIONS}
                    value={dayCount}
                    onChange={setDayCount}
                />
            )}
            <Card>
                <View style={styles.header}>
                    <ChartLegend series={series} />
                    {action}
                </View>
                <LineChart
                    key={dayCount}
                    series={series}
                    ticks={createTicks(days)}
                    summary={describeTrend(days)}
                    renderTooltip={(index) =>
                        days[index] && <TrendTooltip day={days[index]} today={today} />
                    }
                />
                <Divider />
                <StatRow
                    stats={[
                        { label: 'Mood', value: averages?.mood.toFixed(1) ?? MISSING_VALUE },
                        { label: 'Cravings', value: averages?.craving.toFixed(1) ?? MISSING_VALUE },
                        {
                            label: 'Sleep',
                            value: averages ? `${averages.sleepHours.toFixed(1)} h` : MISSING_VALUE,
                        },
                        { label: 'Check-ins', value: `${checkInCount} of ${dayCount}` },
                    ]}
                />
                {isRangeInCard && (
                    <View role="group" aria-label="Chart range" style={styles.rangeChips}>
                        {RANGE_OPTIONS.map(({ value, label }) => (
                            <FilterChip
                                key={value}
                                label={label}
                                isSelected={value === dayCount}
                                onPress={() => setDayCount(value)}
                            />
                        ))}
                    </View>
                )}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    trend: { gap: spacing.md },
    rangeChips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
        marginBottom: -spacing.xs,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
});
