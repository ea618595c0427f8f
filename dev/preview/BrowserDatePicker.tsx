import type { ChangeEvent, CSSProperties, ReactElement } from 'react';
import type { DatePickerProps } from '@/services/types/datePicker';

export function BrowserDatePicker({
    mode,
    value,
    minimumDate,
    maximumDate,
    accessibilityLabel,
    onChange,
}: DatePickerProps): ReactElement {
    // A native picker cannot produce an empty value or one outside its bounds.
    function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
        if (target.checkValidity()) {
            onChange(target.value);
        }
    }

    return (
        <input
            required
            data-testid="date-picker"
            type={mode}
            defaultValue={value}
            min={minimumDate}
            max={maximumDate}
            aria-label={accessibilityLabel}
            onChange={handleChange}
            style={inputStyle}
        />
    );
}

const inputStyle: CSSProperties = {
    minHeight: 48,
    padding: '0 16px',
    border: 'none',
    borderRadius: 10,
    background: 'light-dark(#e8ecf2, #212934)',
    font: '17px -apple-system, sans-serif',
};
