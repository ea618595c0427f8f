import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '@/components/ui/MoodFace';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { fontScaleLimits, spacing } from '@/theme';
import { describeScores } from '@/utils/checkIns';
import type { CheckInDay } from '@/utils/checkInTrend';
import { formatRelativeDay } from '@/utils/dateFormat';
import { parseLocalDate } from '@/utils/localDates';

interface MoodCalendarDayProps {
    /** Undefined for a cell outside the month. */
    day: CheckInDay<CheckInItem> | undefined;
    today: string;
    onSelect: (checkIn: CheckInItem) => void;
}

/** A seventh, rounded down so that the seventh cell never wraps. */
export const CALENDAR_CELL_WIDTH = '14.28%';
const FACE_SIZE = 32;

export function MoodCalendarDay({ day, today, onSelect }: MoodCalendarDayProps): ReactElement {
    if (!day) {
        return <View style={styles.cell} />;
    }
    const { localDate, checkIn } = day;
    const isToday = localDate === today;
    const content = (
        <>
            <View style={localDate > today && styles.future}>
                <MoodFace mood={checkIn?.mood ?? null} size={FACE_SIZE} isHighlighted={isToday} />
            </View>
            <Text
                variant={isToday ? 'captionStrong' : 'caption'}
                color={isToday ? 'accent' : 'tertiary'}
                maxFontSizeMultiplier={fontScaleLimits.bar}
            >
                {parseLocalDate(localDate).getDate()}
            </Text>
        </>
    );

    if (!checkIn) {
        return (
            <View aria-hidden style={styles.cell}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            label={`${formatRelativeDay(localDate, today)}, ${describeScores(checkIn)}`}
            onPress={() => onSelect(checkIn)}
            style={styles.cell}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: { width: CALENDAR_CELL_WIDTH, height: 62, alignItems: 'center', gap: spacing.xxs },
    future: { opacity: 0.3 },
});
