import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { QueryError } from '@/components/ui/QueryError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { useDeletionRequestCount } from '@/hooks/queries/useDeletionRequestCount';
import { useOrganizationSummary } from '@/hooks/queries/usePeople';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { MISSING_VALUE } from '@/utils/text';

export function ProgramMenu(): ReactElement {
    const navigation = useNavigation();
    const { organization } = useCurrentUser();
    const summary = useOrganizationSummary();
    const deletionRequestCount = useDeletionRequestCount();
    const formatStat = (count?: number): string => count?.toLocaleString('en-US') ?? MISSING_VALUE;

    return (
        <ScrollContent onRefresh={summary.refetch}>
            <QueryError query={summary} subject="your program" />
            <Card>
                <Text variant="cardTitle" align="center">
                    {organization.name}
                </Text>
                <StatRow
                    stats={[
                        { label: 'Members', value: formatStat(summary.data?.memberCount) },
                        { label: 'Staff', value: formatStat(summary.data?.staffCount) },
                        { label: 'Yet to join', value: formatStat(summary.data?.invitedCount) },
                    ]}
                />
            </Card>
            <SectionCaption title="Manage" />
            <RowGroup>
                <Row
                    leading={<IconCircle icon="bar-chart-outline" />}
                    title="Report"
                    subtitle="Check-ins, mood and alerts by house"
                    onPress={() => navigation.navigate('Report')}
                />
                <Row
                    leading={<IconCircle icon="home-outline" />}
                    title="Houses"
                    subtitle="Add, rename and remove"
                    onPress={() => navigation.navigate('Houses')}
                />
                <Row
                    leading={<IconCircle icon="options-outline" />}
                    title="Program settings"
                    subtitle="Time zone, check-ins and help numbers"
                    onPress={() => navigation.navigate('ProgramSettings')}
                />
            </RowGroup>
            <SectionCaption title="Privacy" />
            <RowGroup>
                <Row
                    leading={<IconCircle icon="shield-checkmark-outline" tone="success" />}
                    title="Activity log"
                    subtitle="Who changed or viewed what"
                    onPress={() => navigation.navigate('AuditLog')}
                />
                <Row
                    leading={<IconCircle icon="trash-outline" tone="neutral" />}
                    title="Deletion requests"
                    subtitle="Review and complete"
                    value={deletionRequestCount > 0 ? `${deletionRequestCount} open` : undefined}
                    onPress={() => navigation.navigate('DeletionRequests')}
                />
            </RowGroup>
        </ScrollContent>
    );
}
