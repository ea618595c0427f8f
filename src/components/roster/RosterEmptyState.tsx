import type { ReactElement } from 'react';
import { SetupGuide } from '@/components/admin/SetupGuide';
import { EmptyState } from '@/components/ui/EmptyState';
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
    const action = { label: 'Show all members', onPress: onClearFilters };
    if (!hasMembers) {
        return user.role === 'admin' ? (
            <SetupGuide />
        ) : (
            <EmptyState
                icon="people"
                title="No members yet — invite someone."
                message="Ask your program's administrator to invite members and assign them to you."
            />
        );
    }
    if (filters.needsSupport && filters.search === '') {
        return (
            <EmptyState
                icon="checkmark-done"
                tone="success"
                title="No one here has an open alert."
                action={action}
            />
        );
    }
    return (
        <EmptyState
            icon="search"
            title="No members match."
            message="Try another name or filter."
            action={action}
        />
    );
}
