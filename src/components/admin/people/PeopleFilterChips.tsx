import type { ReactElement } from 'react';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { useOrganizationSummary, type PeopleFilter } from '@/hooks/queries/usePeople';

interface PeopleFilterChipsProps {
    filter: PeopleFilter;
    onChange: (filter: PeopleFilter) => void;
}

const CHIPS = [
    { label: 'Invited', field: 'status', value: 'invited' },
    { label: 'Members', field: 'role', value: 'member' },
    { label: 'Coaches', field: 'role', value: 'coach' },
    { label: 'House managers', field: 'role', value: 'house_manager' },
    { label: 'Administrators', field: 'role', value: 'admin' },
    { label: 'Active', field: 'status', value: 'active' },
    { label: 'Deactivated', field: 'status', value: 'deactivated' },
] as const;

/** One role and one status can be combined. "No coach" stands alone, so its count matches the list. */
export function PeopleFilterChips({ filter, onChange }: PeopleFilterChipsProps): ReactElement {
    const withoutCoachCount = useOrganizationSummary().data?.withoutCoachCount ?? 0;
    const { role, status, coach } = filter;
    return (
        <ChipRow>
            <FilterChip
                label="All"
                isSelected={!role && !status && !coach}
                onPress={() => onChange({})}
            />
            <FilterChip
                label={withoutCoachCount > 0 ? `No coach · ${withoutCoachCount}` : 'No coach'}
                isSelected={coach === 'none'}
                onPress={() => onChange(coach ? {} : { coach: 'none' })}
            />
            {CHIPS.map(({ label, field, value }) => (
                <FilterChip
                    key={label}
                    label={label}
                    isSelected={filter[field] === value}
                    onPress={() =>
                        onChange({
                            role,
                            status,
                            [field]: filter[field] === value ? undefined : value,
                        })
                    }
                />
            ))}
        </ChipRow>
    );
}
