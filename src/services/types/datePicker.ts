/**
 * Mount the picker to show it. It is inline on iOS and a dialog on Android. `value`,
 * `minimumDate` and `maximumDate` are `YYYY-MM-DD`; in `time` mode `value` is `HH:mm`.
 */
export interface DatePickerProps {
    mode: 'date' | 'time';
    value: string;
    minimumDate?: string;
    maximumDate?: string;
    accessibilityLabel: string;
    onChange: (value: string) => void;
    /** Called when a dialog closes, after any `onChange`. An inline picker never calls it. */
    onClose: () => void;
}
