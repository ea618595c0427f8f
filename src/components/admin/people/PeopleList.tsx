import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useOrganizationSummary, usePeople, type PeopleFilter } from '@/hooks/queries/usePeople';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/theme';
import { AddPeopleButton } from './AddPeopleButton';
import { PeopleFilterChips } from './PeopleFilterChips';
import { PersonRow } from './PersonRow';

export function PeopleList(): ReactElement {
    const [searchText, setSearchText] = useState('');
    const [filter, setFilter] = useState<PeopleFilter>({});
    const search = useDebouncedValue(searchText.trim()) || undefined;
    const people = usePeople({ ...filter, search });
    const summary = useOrganizationSummary();
    const isEveryoneCoached = filter.coach === 'none' && !search;
    const emptyTitle = isEveryoneCoached ? 'Every member has a coach.' : 'No one matches.';
    useAnnouncement(people.data?.length === 0 ? emptyTitle : null);

    function clearFilters(): void {
        setSearchText('');
        setFilter({});
    }

    return (
        <PagedList
            query={people}
            subject="your people"
            items={people.data ?? []}
            getKey={({ id }) => id}
            renderItem={(person) => <PersonRow person={person} />}
            onRefresh={() => Promise.all([people.refetch(), summary.refetch()])}
            skeleton={<SkeletonRows count={6} hasAvatar />}
            header={
                <>
                    <View style={styles.toolbar}>
                        <View style={styles.search}>
                            <SearchField
                                label="Search people"
                                value={searchText}
                                onChangeText={setSearchText}
                            />
                        </View>
                        <AddPeopleButton />
                    </View>
                    <PeopleFilterChips filter={filter} onChange={setFilter} />
                </>
            }
            empty={
                <EmptyState
                    isCompact
                    icon={isEveryoneCoached ? 'checkmark' : 'search'}
                    tone={isEveryoneCoached ? 'success' : 'accent'}
                    title={emptyTitle}
                    message={isEveryoneCoached ? undefined : 'Try another name, email or filter.'}
                    action={{ label: 'Show everyone', onPress: clearFilters }}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    search: { flex: 1 },
});
