import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { AlertCard } from '@/components/alerts/AlertCard';
import { ResolveAlertForm } from '@/components/alerts/ResolveAlertForm';
import { TabFrame } from '@/components/layout/TabFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useAlerts } from '@/hooks/queries/useAlerts';
import { useOpenAlertCount } from '@/hooks/queries/useOpenAlertCount';
import type { AlertListStatus } from '@/query/alertQueries';
import { getListItems } from '@/query/pagedList';

const EMPTY_STATES: Record<AlertListStatus, ComponentProps<typeof EmptyState>> = {
    unresolved: {
        icon: 'checkmark-done',
        tone: 'success',
        title: 'No open alerts.',
        message: 'High cravings, three days of low mood and missed check-ins will show here.',
    },
    resolved: {
        icon: 'file-tray-outline',
        title: 'No resolved alerts yet.',
        message: 'Alerts that your team resolves stay here, with their notes.',
    },
};

export function AlertsScreen(): ReactElement {
    const [status, setStatus] = useState<AlertListStatus>('unresolved');
    // Held here, not in its card, so that the form stays open when the alert leaves the list.
    const [alertToResolve, setAlertToResolve] = useState<Schemas['Alert'] | null>(null);
    const query = useAlerts(status);
    const openCount = useOpenAlertCount();
    const alerts = useMemo(() => getListItems(query.data), [query.data]);
    const closeSheet = (): void => setAlertToResolve(null);

    return (
        <TabFrame title="Alerts">
            <PagedList
                query={query}
                subject="the alerts"
                layout="cards"
                items={alerts}
                getKey={({ id }) => id}
                renderItem={(alert) => <AlertCard alert={alert} onResolve={setAlertToResolve} />}
                header={
                    <SegmentedPills
                        label="Alert status"
                        options={[
                            {
                                value: 'unresolved',
                                label: openCount > 0 ? `Open · ${openCount}` : 'Open',
                            },
                            { value: 'resolved', label: 'Resolved' },
                        ]}
                        value={status}
                        onChange={setStatus}
                    />
                }
                skeleton={<SkeletonCards />}
                empty={<EmptyState {...EMPTY_STATES[status]} />}
            />
            {alertToResolve && (
                <Sheet isVisible title="Resolve alert" onClose={closeSheet}>
                    <ResolveAlertForm initialAlert={alertToResolve} onClose={closeSheet} />
                </Sheet>
            )}
        </TabFrame>
    );
}
