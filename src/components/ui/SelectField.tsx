import { useState, type ReactElement } from 'react';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import { OptionList, type SelectOption } from './OptionList';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> {
    label: string;
    options: readonly SelectOption<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    placeholder?: string;
    hint?: string;
    error?: string;
    isDisabled?: boolean;
}

export function SelectField<Value extends string | number | null>({
    label,
    options,
    value,
    onChange,
    placeholder = 'Choose',
    hint,
    error,
    isDisabled,
}: SelectFieldProps<Value>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);

    function selectOption(selectedValue: Value): void {
        setIsOpen(false);
        onChange(selectedValue);
    }

    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <FieldButton
                label={label}
                valueText={options.find((option) => option.value === value)?.label}
                placeholder={placeholder}
                icon="chevron-down"
                isExpanded={isOpen}
                isInvalid={Boolean(error)}
                isDisabled={isDisabled}
                onPress={() => setIsOpen(true)}
            />
            <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
                <OptionList label={label} options={options} value={value} onSelect={selectOption} />
            </Sheet>
        </FieldFrame>
    );
}
