import { useMemo, useState, type ReactElement } from 'react';
import { FailedGoalCards } from '@/components/goals/FailedGoalCards';
import { TabFrame } from '@/components/layout/TabFrame';
import { RosterEmptyState } from '@/components/roster/RosterEmptyState';
import { RosterFilterBar } from '@/components/roster/RosterFilterBar';
import { RosterRow } from '@/components/roster/RosterRow';
import { RosterTotals } from '@/components/roster/RosterTotals';
import { PagedList } from '@/components/ui/PagedList';
import { useRoster, type RosterFilters } from '@/hooks/queries/useRoster';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getUniqueListItems } from '@/query/uniqueListItems';

const NO_FILTERS: RosterFilters = { search: '', houseId: null, needsSupport: false };

export function RosterScreen(): ReactElement {
    const [filters, setFilters] = useState(NO_FILTERS);
    const appliedFilters = { ...filters, search: useDebouncedValue(filters.search.trim()) };
    const query = useRoster(appliedFilters);
    const members = useMemo(() => getUniqueListItems(query.data), [query.data]);
    const totals = query.data?.pages[0]?.totals;
    const hasMembers = totals?.memberCount !== 0;

    return (
        <TabFrame title="Roster">
            <PagedList
                query={query}
                subject="the roster"
                items={members}
                getKey={({ id }) => id}
                renderItem={(member) => <RosterRow member={member} />}
                header={
                    <>
                        <FailedGoalCards />
                        {hasMembers && <RosterTotals totals={totals} />}
                        {hasMembers && <RosterFilterBar filters={filters} onChange={setFilters} />}
                    </>
                }
                empty={
                    <RosterEmptyState
                        hasMembers={hasMembers}
                        filters={appliedFilters}
                        onClearFilters={() => setFilters(NO_FILTERS)}
                    />
                }
            />
        </TabFrame>
    );
}
