import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '../types/datePicker';
import { getPickerDates, serializePickedDate } from './datePickerOptions';

export function IosDatePicker(props: DatePickerProps): ReactElement {
    const { mode, accessibilityLabel, onChange } = props;
    return (
        <DateTimePicker
            {...getPickerDates(props)}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accessibilityLabel={accessibilityLabel}
            onValueChange={(_event, date) => onChange(serializePickedDate(mode, date))}
        />
    );
}
