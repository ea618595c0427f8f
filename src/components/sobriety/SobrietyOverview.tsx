import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { StatRow } from '@/components/ui/StatRow';
import type { Sobriety } from '@/hooks/queries/useSobriety';
import { useToday } from '@/hooks/useToday';
import { formatLongDate, formatShortDate } from '@/utils/dateFormat';
import { countPeriodDays, summarizePeriods } from '@/utils/sobriety';
import { formatCount } from '@/utils/text';
import { MilestoneGrid } from './MilestoneGrid';
import { SoberDayCard } from './SoberDayCard';
import { SobrietySyncStatus } from './SobrietySyncStatus';

interface SobrietyOverviewProps {
    sobriety: Sobriety;
}

export function SobrietyOverview({ sobriety }: SobrietyOverviewProps): ReactElement {
    const navigation = useNavigation();
    const today = useToday();
    const { periods } = sobriety;
    const currentPeriod = periods.at(-1);

    if (!currentPeriod) {
        return (
            <EmptyState
                icon="ribbon"
                title="No start date yet."
                message="Choose the day you started, and we’ll count each one with you."
                action={{
                    label: 'Set start date',
                    onPress: () => navigation.navigate('SobrietyForm', { mode: 'set' }),
                }}
            />
        );
    }
    const { totalDayCount, longestDayCount } = summarizePeriods(periods, today);
    // Correcting a date back to the previous start undoes "Start again", and leaves a 0-day period.
    const earlierPeriods = periods
        .filter((period) => period !== currentPeriod && countPeriodDays(period, today) > 0)
        .reverse();

    return (
        <>
            <SoberDayCard startDate={currentPeriod.startDate} title="One day at a time" />
            <SobrietySyncStatus sobriety={sobriety} />
            <Card>
                <StatRow
                    stats={[
                        { label: 'In total', value: formatCount(totalDayCount, 'day') },
                        { label: 'Longest period', value: formatCount(longestDayCount, 'day') },
                    ]}
                />
            </Card>
            <RowGroup>
                <Row
                    icon="create-outline"
                    title="Correct my date"
                    subtitle={formatLongDate(currentPeriod.startDate)}
                    onPress={() => navigation.navigate('SobrietyForm', { mode: 'correct' })}
                />
                <Row
                    icon="leaf-outline"
                    title="Start again"
                    subtitle="Your days so far stay in your history"
                    onPress={() => navigation.navigate('SobrietyForm', { mode: 'restart' })}
                />
            </RowGroup>
            <SectionCaption title="Milestones" />
            <MilestoneGrid startDate={currentPeriod.startDate} today={today} />
            {earlierPeriods.length > 0 && (
                <>
                    <SectionCaption title="Earlier periods" />
                    <RowGroup>
                        {earlierPeriods.map((period) => (
                            <Row
                                key={period.id}
                                isProminent
                                title={formatCount(countPeriodDays(period, today), 'day')}
                                subtitle={`${formatShortDate(period.startDate, today)} to ${formatShortDate(period.endedAt ?? today, today)}`}
                            />
                        ))}
                    </RowGroup>
                </>
            )}
            <Footnote icon="eye-outline" text="Your care team can see these dates." />
        </>
    );
}
