import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckInRow } from '@/components/checkIns/CheckInRow';
import { MoodCalendar } from '@/components/checkIns/MoodCalendar';
import { TrendChart } from '@/components/checkIns/TrendChart';
import { TrendSkeleton } from '@/components/checkIns/TrendSkeleton';
import { TabFrame } from '@/components/layout/TabFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useCheckIns, type CheckInItem } from '@/hooks/queries/useCheckIns';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import { spacing, useIsCompactLayout } from '@/theme';
import { getHistorySectionTitle, getPeriodKey } from '@/utils/checkIns';

export function HistoryScreen(): ReactElement {
    const navigation = useNavigation();
    const isCompact = useIsCompactLayout();
    const today = useToday();
    const { query, checkIns } = useCheckIns(useCurrentUser().user.id);
    const [isCalendarVisible, setIsCalendarVisible] = useState(false);

    function openCheckIn({ id, kind, localDate }: CheckInItem): void {
        setIsCalendarVisible(false);
        navigation.navigate('CheckInDetail', { checkInId: id, kind, localDate });
    }

    const calendarButtonProps = {
        label: 'Calendar',
        icon: 'calendar-outline',
        onPress: () => setIsCalendarVisible(true),
        style: styles.calendarButton,
    } as const;
    const calendarButton = isCompact ? (
        <IconButton {...calendarButtonProps} />
    ) : (
        <LinkButton {...calendarButtonProps} />
    );

    return (
        <TabFrame title="History">
            <PagedList
                query={query}
                subject="your history"
                items={checkIns}
                getKey={getPeriodKey}
                getSectionTitle={({ localDate }) => getHistorySectionTitle(localDate, today)}
                renderItem={(checkIn) => (
                    <CheckInRow
                        checkIn={checkIn}
                        today={today}
                        onPress={() => openCheckIn(checkIn)}
                    />
                )}
                header={
                    checkIns.length > 0 && (
                        <TrendChart checkIns={checkIns} action={calendarButton} />
                    )
                }
                skeleton={
                    <>
                        <TrendSkeleton />
                        <SkeletonRows count={3} hasAvatar />
                    </>
                }
                empty={
                    <EmptyState
                        icon="stats-chart"
                        title="No check-ins yet."
                        message="Your mood and cravings will show here, one day at a time."
                        action={{
                            label: 'Check in',
                            onPress: () => navigation.navigate('CheckInForm', { kind: 'daily' }),
                        }}
                    />
                }
            />
            <Sheet
                isVisible={isCalendarVisible}
                title="Mood calendar"
                onClose={() => setIsCalendarVisible(false)}
            >
                <MoodCalendar query={query} checkIns={checkIns} onSelect={openCheckIn} />
            </Sheet>
        </TabFrame>
    );
}

const styles = StyleSheet.create({
    // The 44-point target extends into the card's padding, and the legend's row stays one line tall.
    calendarButton: { marginVertical: -spacing.md },
});
