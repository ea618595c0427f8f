import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { DatePickerProps } from '@/services/types/datePicker';

const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^([01]\d|2[0-3]):[0-5]\d$/ };

/** A text field that reports each complete value. It ignores the bounds, so forms must check them. */
export function FakeDatePicker({
    mode,
    value,
    accessibilityLabel,
    onChange,
}: DatePickerProps): ReactElement {
    function handleChangeText(text: string): void {
        const isValidDate = mode === 'time' || !Number.isNaN(Date.parse(text));
        if (VALUE_PATTERNS[mode].test(text) && isValidDate) {
            onChange(text);
        }
    }

    return (
        <TextInput
            testID="date-picker"
            accessibilityLabel={accessibilityLabel}
            defaultValue={value}
            onChangeText={handleChangeText}
            style={styles.input}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: 44,
        borderRadius: 10,
        backgroundColor: '#e8ecf2',
        color: '#10151c',
        fontSize: 17,
        textAlign: 'center',
    },
});
