import type { ReactElement } from 'react';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { SearchField } from '@/components/ui/SearchField';
import { useHouses } from '@/hooks/queries/useHouses';
import type { RosterFilters } from '@/hooks/queries/useRoster';
import { useCurrentUser } from '@/hooks/useCurrentUser';

interface RosterFilterBarProps {
    filters: RosterFilters;
    onChange: (filters: RosterFilters) => void;
}

export function RosterFilterBar({ filters, onChange }: RosterFilterBarProps): ReactElement {
    const { user } = useCurrentUser();
    const { data: allHouses = [] } = useHouses();
    // A house manager's roster is one house already.
    const houses = user.role === 'house_manager' ? [] : allHouses;
    const { search, houseId, needsSupport } = filters;
    return (
        <>
            <SearchField
                label="Search members"
                value={search}
                onChangeText={(text) => onChange({ ...filters, search: text })}
            />
            <ChipRow>
                <FilterChip
                    label="All"
                    isSelected={!needsSupport && houseId === null}
                    onPress={() => onChange({ search, houseId: null, needsSupport: false })}
                />
                <FilterChip
                    label="Needs support"
                    isSelected={needsSupport}
                    onPress={() => onChange({ ...filters, needsSupport: !needsSupport })}
                />
                {houses.map(({ id, name }) => (
                    <FilterChip
                        key={id}
                        label={name}
                        isSelected={id === houseId}
                        onPress={() =>
                            onChange({ ...filters, houseId: id === houseId ? null : id })
                        }
                    />
                ))}
            </ChipRow>
        </>
    );
}
