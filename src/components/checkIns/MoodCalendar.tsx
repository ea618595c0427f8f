import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { QueryError } from '@/components/ui/QueryError';
import { Text } from '@/components/ui/Text';
import type { CheckInItem, CheckInList } from '@/hooks/queries/useCheckIns';
import { useToday } from '@/hooks/useToday';
import { fontScaleLimits, spacing } from '@/theme';
import { listCheckInDays, summarizeTrend } from '@/utils/checkInTrend';
import {
    addLocalDays,
    getIsoWeekday,
    parseLocalDate,
    serializeLocalDate,
} from '@/utils/localDates';
import { formatCount } from '@/utils/text';
import { CALENDAR_CELL_WIDTH, MoodCalendarDay } from './MoodCalendarDay';

interface MoodCalendarProps extends CheckInList {
    onSelect: (checkIn: CheckInItem) => void;
}

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Every month gets six rows, so that the month buttons do not move inside a bottom sheet. */
const CELL_COUNT = 42;

export function MoodCalendar({ query, checkIns, onSelect }: MoodCalendarProps): ReactElement {
    const today = useToday();
    const [monthOffset, setMonthOffset] = useState(0);
    const month = addMonths(parseLocalDate(`${today.slice(0, 7)}-01`), monthOffset);
    const startDate = serializeLocalDate(month);
    const dayCount = getDaysInMonth(month);
    const days = listCheckInDays(checkIns, addLocalDays(startDate, dayCount - 1), dayCount);
    const firstCellIndex = getIsoWeekday(startDate) - 1;
    const hasEarlierCheckIn = checkIns.some(({ localDate }) => localDate < startDate);
    const isIncomplete = query.hasNextPage && !hasEarlierCheckIn;
    const { isFetching, isError, fetchNextPage } = query;

    useEffect(() => {
        if (isIncomplete && !isFetching && !isError) {
            void fetchNextPage();
        }
    }, [isIncomplete, isFetching, isError, fetchNextPage]);

    function getSummary(): string {
        if (isIncomplete) {
            return isError ? 'Not fully loaded' : 'Loading…';
        }
        return formatCount(summarizeTrend(days).checkInCount, 'check-in');
    }

    return (
        <>
            <View style={styles.header}>
                <IconButton
                    icon="chevron-back"
                    label="Previous month"
                    isDisabled={!hasEarlierCheckIn}
                    onPress={() => setMonthOffset(monthOffset - 1)}
                />
                <View accessible aria-live="polite" style={styles.title}>
                    <Text variant="cardTitle" align="center">
                        {format(month, 'MMMM yyyy')}
                    </Text>
                    <Text variant="secondary" align="center">
                        {getSummary()}
                    </Text>
                </View>
                <IconButton
                    icon="chevron-forward"
                    label="Next month"
                    isDisabled={monthOffset === 0}
                    onPress={() => setMonthOffset(monthOffset + 1)}
                />
            </View>
            {isIncomplete && <QueryError query={query} subject="this month" />}
            <View style={styles.grid}>
                {WEEKDAY_LABELS.map((label) => (
                    <Text
                        key={label}
                        aria-hidden
                        variant="caption"
                        align="center"
                        maxFontSizeMultiplier={fontScaleLimits.bar}
                        style={styles.weekday}
                    >
                        {label}
                    </Text>
                ))}
                {Array.from({ length: CELL_COUNT }, (_, cellIndex) => (
                    <MoodCalendarDay
                        key={cellIndex}
                        day={days[cellIndex - firstCellIndex]}
                        today={today}
                        onSelect={onSelect}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    // Into the gutters, so that seven 44-point targets fit a screen 320 points wide.
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
    weekday: { width: CALENDAR_CELL_WIDTH, marginBottom: spacing.sm },
});
