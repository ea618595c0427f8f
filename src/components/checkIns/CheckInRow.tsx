import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { MoodFace } from '@/components/ui/MoodFace';
import { Pill } from '@/components/ui/Pill';
import { RowFrame } from '@/components/ui/RowFrame';
import { Text } from '@/components/ui/Text';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { iconSizes, spacing, useHasLargeText, useIsMinimalLayout } from '@/theme';
import { CHECK_IN_TITLES, describeScores, formatScores } from '@/utils/checkIns';
import { formatShortDate, formatWeekdayDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

interface CheckInRowProps {
    checkIn: CheckInItem;
    today: string;
    onPress: () => void;
}

/** Not `SyncStatus`, which would announce a change whenever the list recycles the row. */
const SYNC_PILLS = {
    pending: { label: 'Waiting to sync', tone: 'warning', icon: 'time-outline' },
    failed: { label: 'Not synced', tone: 'error', icon: 'alert-circle' },
    synced: undefined,
} as const;

export function CheckInRow({ checkIn, today, onPress }: CheckInRowProps): ReactElement {
    const { kind, localDate, commentCount } = checkIn;
    const day = localDate === today ? 'Today' : formatWeekdayDate(localDate, today);
    const isWeekly = kind === 'weekly';
    const syncPill = SYNC_PILLS[checkIn.syncState];
    const hasLargeText = useHasLargeText();
    const isMinimal = useIsMinimalLayout();
    const commentPill = commentCount > 0 && (
        <Pill tone="accent" icon="chatbubble" label={`${commentCount}`} />
    );
    const label = [
        day,
        `${kind} check-in`,
        describeScores(checkIn),
        commentCount > 0 && formatCount(commentCount, 'comment'),
        syncPill?.label,
    ];

    return (
        <RowFrame label={label.filter(Boolean).join(', ')} onPress={onPress}>
            <MoodFace mood={checkIn.mood} size={isMinimal ? iconSizes.xl : undefined} />
            <View style={styles.text}>
                <Text variant="cardTitle">{isWeekly ? CHECK_IN_TITLES.weekly : day}</Text>
                <Text variant="secondary">
                    {isWeekly
                        ? `${formatShortDate(localDate, today)} · ${formatScores(checkIn)}`
                        : formatScores(checkIn)}
                </Text>
                {hasLargeText && commentPill}
                {syncPill && <Pill {...syncPill} style={styles.syncPill} />}
            </View>
            {!hasLargeText && commentPill}
            <Decoration>
                <Icon name="chevron-forward" size={iconSizes.sm} color="tertiary" />
            </Decoration>
        </RowFrame>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
    syncPill: { marginTop: spacing.xs },
});
