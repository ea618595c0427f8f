import type { ComponentProps, ReactElement } from 'react';
import { OptionList, type SelectOption } from '@/components/ui/OptionList';
import { QueryContent } from '@/components/ui/QueryContent';
import type { QueryStatus } from '@/components/ui/QueryError';
import { SheetRow } from './SheetRow';

interface SelectRowProps<Value> extends Omit<ComponentProps<typeof SheetRow>, 'children'> {
    options: readonly SelectOption<Value>[];
    /** The source of `options`, when they come from the server. */
    query?: QueryStatus;
    selectedValue: Value;
    /** Not called for `selectedValue`. */
    onSelect: (value: Value) => void;
}

export function SelectRow<Value>({
    options,
    query,
    selectedValue,
    onSelect,
    ...rowProps
}: SelectRowProps<Value>): ReactElement {
    function renderOptions(closeSheet: () => void): ReactElement {
        function selectValue(value: Value): void {
            closeSheet();
            if (value !== selectedValue) {
                onSelect(value);
            }
        }
        const list = (
            <OptionList
                label={rowProps.title}
                options={options}
                value={selectedValue}
                onSelect={selectValue}
            />
        );
        return query ? (
            <QueryContent query={query} subject="the choices">
                {() => list}
            </QueryContent>
        ) : (
            list
        );
    }
    return <SheetRow {...rowProps}>{renderOptions}</SheetRow>;
}
