import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '@/components/ui/MoodFace';
import { Text } from '@/components/ui/Text';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { fontScaleLimits, getMoodLabel, spacing, useIsCompactLayout } from '@/theme';
import { listCheckInDays } from '@/utils/checkInTrend';
import { parseLocalDate } from '@/utils/localDates';

interface MoodWeekProps {
    checkIns: readonly CheckInItem[];
    today: string;
}

const DAY_COUNT = 7;

export function MoodWeek({ checkIns, today }: MoodWeekProps): ReactElement {
    const faceSize = useIsCompactLayout() ? 28 : 32;
    const days = listCheckInDays(checkIns, today, DAY_COUNT);
    const formatDay = (localDate: string, pattern: string): string =>
        localDate === today ? 'Today' : format(parseLocalDate(localDate), pattern);
    const descriptions = days.map(
        ({ localDate, checkIn }) =>
            `${formatDay(localDate, 'EEEE')}: ${checkIn ? getMoodLabel(checkIn.mood) : 'no check-in'}`,
    );

    return (
        <View
            accessible
            role="img"
            aria-label={`Your mood over the last ${DAY_COUNT} days. ${descriptions.join('. ')}.`}
            style={styles.week}
        >
            {days.map(({ localDate, checkIn }) => (
                <View key={localDate} style={styles.day}>
                    <MoodFace
                        mood={checkIn?.mood ?? null}
                        size={faceSize}
                        isHighlighted={localDate === today}
                    />
                    <Text variant="caption" maxFontSizeMultiplier={fontScaleLimits.bar}>
                        {formatDay(localDate, 'EEE')}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row', justifyContent: 'space-between' },
    day: { alignItems: 'center', gap: spacing.xs },
});
