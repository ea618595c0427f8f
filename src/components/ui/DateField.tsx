import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { formatLongDate } from '@/utils/dateFormat';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import { LinkButton } from './LinkButton';

/** Every date is `YYYY-MM-DD`. */
interface DateFieldProps {
    label: string;
    value: string | null;
    /** Selected when the picker opens while `value` is null. */
    defaultValue: string;
    onChange: (value: string) => void;
    /** Makes the date removable. */
    onClear?: () => void;
    minimumDate?: string;
    maximumDate?: string;
    placeholder?: string;
    hint?: string;
    error?: string;
}

export function DateField({
    label,
    value,
    defaultValue,
    onChange,
    onClear,
    minimumDate,
    maximumDate,
    placeholder = 'Choose a date',
    hint,
    error,
}: DateFieldProps): ReactElement {
    const { DatePicker } = useServices();
    const [isOpen, setIsOpen] = useState(false);

    function togglePicker(): void {
        // The inline picker reports no change for a tap on the date that it already highlights.
        if (!isOpen && !value) {
            onChange(defaultValue);
        }
        setIsOpen(!isOpen);
    }

    function clearDate(): void {
        setIsOpen(false);
        onClear?.();
    }

    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <FieldButton
                label={label}
                valueText={value ? formatLongDate(value) : undefined}
                placeholder={placeholder}
                icon="calendar-outline"
                isExpanded={isOpen}
                isInvalid={Boolean(error)}
                onPress={togglePicker}
            />
            {isOpen && (
                <DatePicker
                    mode="date"
                    value={value || defaultValue}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    accessibilityLabel={label}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
            {onClear && value ? (
                <LinkButton label="Remove date" onPress={clearDate} style={styles.clear} />
            ) : null}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    clear: { alignSelf: 'flex-start' },
});
