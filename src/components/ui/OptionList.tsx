import { useState, type ReactElement } from 'react';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Text } from './Text';

export interface SelectOption<Value> {
    value: Value;
    label: string;
    description?: string;
}

interface OptionListProps<Value> {
    label: string;
    options: readonly SelectOption<Value>[];
    value: Value | undefined;
    onSelect: (value: Value) => void;
}

const MIN_SEARCHABLE_COUNT = 12;
/** The list is not virtualized, so a longer one is narrowed by search. */
const MAX_RENDERED_COUNT = 60;

export function OptionList<Value>({
    label,
    options,
    value,
    onSelect,
}: OptionListProps<Value>): ReactElement {
    const [searchText, setSearchText] = useState('');
    const searchTerm = searchText.trim().toLowerCase();
    const matches = options.filter((option) =>
        `${option.label} ${option.description ?? ''}`.toLowerCase().includes(searchTerm),
    );

    return (
        <>
            {options.length >= MIN_SEARCHABLE_COUNT && (
                <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
            )}
            {matches.length === 0 ? (
                <Text color="secondary" align="center">
                    {searchTerm ? 'Nothing matches your search.' : 'Nothing to choose from yet.'}
                </Text>
            ) : (
                <RowGroup radioGroupLabel={label}>
                    {matches.slice(0, MAX_RENDERED_COUNT).map((option) => (
                        <RadioRow
                            key={String(option.value)}
                            title={option.label}
                            subtitle={option.description}
                            isSelected={option.value === value}
                            onSelect={() => onSelect(option.value)}
                        />
                    ))}
                </RowGroup>
            )}
            {matches.length > MAX_RENDERED_COUNT && (
                <Text variant="caption" align="center">
                    Search to see more.
                </Text>
            )}
        </>
    );
}
