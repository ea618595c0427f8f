import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { formatAverage, formatMinutes, formatRate } from '@/utils/admin/reportText';
import { MISSING_VALUE } from '@/utils/text';
import { WeeklyChartCard } from './WeeklyChartCard';
import {
    CHECK_IN_RATE_METRIC,
    CRAVING_METRIC,
    createSleepMetric,
    MOOD_METRIC,
} from './weeklyMetrics';

interface ReportSectionViewProps {
    section: Schemas['ReportSection'];
}

const ALERT_ROWS = [
    { type: 'highCraving', title: 'High craving', icon: 'flame', tone: 'error' },
    { type: 'lowMoodStreak', title: 'Low mood', icon: 'trending-down', tone: 'warning' },
    { type: 'missedCheckin', title: 'Missed check-in', icon: 'time-outline', tone: 'warning' },
] as const;

export function ReportSectionView({ section }: ReportSectionViewProps): ReactElement {
    const { weeks } = section;
    if (section.activeMemberCount === 0) {
        return (
            <EmptyState
                isCompact
                icon="bar-chart"
                title="No active members in these dates."
                message="Figures show here once members join and check in."
            />
        );
    }
    return (
        <>
            <Card>
                <StatRow
                    stats={[
                        {
                            label: 'Active members',
                            value: section.activeMemberCount.toLocaleString('en-US'),
                        },
                        {
                            label: 'Check-in rate',
                            value: formatRate(section.checkInRate),
                        },
                    ]}
                />
                <Divider />
                <StatRow
                    stats={[
                        { label: 'Avg mood', value: formatAverage(section.averageMood) },
                        { label: 'Avg cravings', value: formatAverage(section.averageCraving) },
                        {
                            label: 'Avg sleep',
                            value:
                                section.averageSleepHours === null
                                    ? MISSING_VALUE
                                    : `${formatAverage(section.averageSleepHours)} h`,
                        },
                    ]}
                />
            </Card>
            <SectionCaption title="By week" />
            <WeeklyChartCard weeks={weeks} metrics={[CHECK_IN_RATE_METRIC]} />
            <WeeklyChartCard weeks={weeks} metrics={[MOOD_METRIC, CRAVING_METRIC]} />
            <WeeklyChartCard weeks={weeks} metrics={[createSleepMetric(weeks)]} />
            <SectionCaption title="Alerts" />
            <RowGroup>
                {ALERT_ROWS.map(({ type, title, icon, tone }) => (
                    <Row
                        key={type}
                        leading={<IconCircle icon={icon} tone={tone} />}
                        title={title}
                        trailing={
                            <Text variant="cardTitle">
                                {section.alertCounts[type].toLocaleString('en-US')}
                            </Text>
                        }
                    />
                ))}
                <Row
                    leading={<IconCircle icon="checkmark-done" />}
                    title="Response time"
                    subtitle="Median time to acknowledge"
                    trailing={
                        <Text variant="cardTitle">
                            {formatMinutes(section.medianAcknowledgeMinutes)}
                        </Text>
                    }
                />
            </RowGroup>
        </>
    );
}
