import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { parseLocalDate, serializeLocalDate } from '@/utils/localDates';
import type { DatePickerProps } from '../types/datePicker';

interface PickerDates {
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
}

/** The bounds cover their whole days, because the native pickers compare instants. */
export function getPickerDates({
    mode,
    value,
    minimumDate,
    maximumDate,
}: DatePickerProps): PickerDates {
    if (mode === 'time') {
        const [hours = 0, minutes = 0] = value.split(':').map(Number);
        // A fixed day without an offset change, so that every time of day exists.
        return { value: new Date(2000, 0, 1, hours, minutes) };
    }
    return {
        value: parseLocalDate(value),
        minimumDate: minimumDate ? startOfDay(parseLocalDate(minimumDate)) : undefined,
        maximumDate: maximumDate ? endOfDay(parseLocalDate(maximumDate)) : undefined,
    };
}

export function serializePickedDate(mode: DatePickerProps['mode'], date: Date): string {
    return mode === 'time' ? lightFormat(date, 'HH:mm') : serializeLocalDate(date);
}
