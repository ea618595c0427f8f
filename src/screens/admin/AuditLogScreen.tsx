import { useState, type ReactElement } from 'react';
import { AuditEntryRow } from '@/components/admin/AuditEntryRow';
import { StackFrame } from '@/components/layout/StackFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import { useAuditLog, type AuditLogKind } from '@/hooks/queries/useAuditLog';
import { useNow } from '@/hooks/useNow';
import { formatRelativeDay } from '@/utils/dateFormat';
import { serializeLocalDate } from '@/utils/localDates';

const KIND_OPTIONS: { value: AuditLogKind; label: string }[] = [
    { value: 'all', label: 'All' },
    { value: 'change', label: 'Changes' },
    { value: 'access', label: 'Staff access' },
];

const EMPTY_MESSAGES: Record<AuditLogKind, string> = {
    all: 'Administrators’ changes, and staff views of member data, will show here.',
    change: 'Invites, assignments and changes to settings will show here.',
    access: 'When staff open a member’s check-ins, goals, plan, place or messages, it shows here.',
};

export function AuditLogScreen(): ReactElement {
    const [kind, setKind] = useState<AuditLogKind>('all');
    const entries = useAuditLog(kind);
    // Each row shows its time in the phone's zone, so the sections use the phone's days.
    const phoneToday = serializeLocalDate(new Date(useNow()));
    return (
        <StackFrame title="Activity log">
            <PagedList
                query={entries}
                subject="the log"
                items={entries.data ?? []}
                getKey={({ id }) => id}
                getSectionTitle={({ createdAt }) =>
                    formatRelativeDay(serializeLocalDate(new Date(createdAt)), phoneToday)
                }
                renderItem={(entry) => <AuditEntryRow entry={entry} />}
                header={
                    <SegmentedPills
                        label="Kind of activity"
                        options={KIND_OPTIONS}
                        value={kind}
                        onChange={setKind}
                    />
                }
                empty={
                    <EmptyState
                        icon="shield-checkmark"
                        title="Nothing logged yet."
                        message={EMPTY_MESSAGES[kind]}
                    />
                }
            />
        </StackFrame>
    );
}
