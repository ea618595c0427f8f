import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useOrganizationSummary, usePeople, type PeopleFilter } from '@/hooks/queries/usePeople';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { ButtonPair } from '../ButtonPair';
import { PeopleFilterChips } from './PeopleFilterChips';
import { PersonRow } from './PersonRow';

export function PeopleList(): ReactElement {
    const navigation = useNavigation();
    const [searchText, setSearchText] = useState('');
    const [filter, setFilter] = useState<PeopleFilter>({});
    const search = useDebouncedValue(searchText.trim()) || undefined;
    const people = usePeople({ ...filter, search });
    const summary = useOrganizationSummary();
    const isEveryoneCoached = filter.coach === 'none' && !search;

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
                    <ButtonPair
                        primary={{
                            label: 'Invite',
                            variant: 'secondary',
                            icon: 'person-add-outline',
                            onPress: () => navigation.navigate('InvitePerson'),
                        }}
                        secondary={{
                            label: 'Import',
                            icon: 'document-text-outline',
                            onPress: () => navigation.navigate('ImportPeople'),
                        }}
                    />
                    <SearchField
                        label="Search by name or email"
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                    <PeopleFilterChips filter={filter} onChange={setFilter} />
                </>
            }
            empty={
                <EmptyState
                    isCompact
                    icon={isEveryoneCoached ? 'checkmark' : 'search'}
                    tone={isEveryoneCoached ? 'success' : 'accent'}
                    title={isEveryoneCoached ? 'Every member has a coach.' : 'No one matches.'}
                    message={isEveryoneCoached ? undefined : 'Try another name, or fewer filters.'}
                    action={{ label: 'Show everyone', onPress: clearFilters }}
                />
            }
        />
    );
}
