import type { ReactElement } from 'react';
import { SetupGuide } from '@/components/admin/SetupGuide';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { RosterFilters } from '@/hooks/queries/useRoster';
import { useCurrentUser } from '@/hooks/useCurrentUser';

interface RosterEmptyStateProps {
    /** Whether the caller has members, which `filters` then hide. */
    hasMembers: boolean;
    filters: RosterFilters;
    onClearFilters: () => void;
}

export function RosterEmptyState({
    hasMembers,
    filters,
    onClearFilters,
}: RosterEmptyStateProps): ReactElement {
    const { user } = useCurrentUser();
    const hasNoOpenAlerts = filters.needsSupport && filters.search === '';
    const filteredTitle = hasNoOpenAlerts ? 'No one here has an open alert.' : 'No members match.';
    useAnnouncement(hasMembers ? filteredTitle : null);

    if (!hasMembers) {
        return user.role === 'admin' ? (
            <SetupGuide />
        ) : (
            <EmptyState
                icon="people"
                title="No members yet — invite someone."
                message={`Ask your program’s administrator to invite members and assign them to ${user.role === 'house_manager' ? 'your house' : 'you'}.`}
            />
        );
    }
    return (
        <EmptyState
            isCompact
            icon={hasNoOpenAlerts ? 'checkmark-done' : 'search'}
            tone={hasNoOpenAlerts ? 'success' : 'accent'}
            title={filteredTitle}
            message={hasNoOpenAlerts ? undefined : 'Try another name or filter.'}
            action={{ label: 'Show all members', onPress: onClearFilters }}
        />
    );
}
