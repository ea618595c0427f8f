import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../types/datePicker';
import { getPickerDates, serializePickedDate } from './datePickerOptions';

/** Opens the system's dialog once on mount: opening it on each render would reset the selection. */
export function AndroidDatePicker(props: DatePickerProps): null {
    const { mode } = props;
    const getInitialDates = useEffectEvent(() => getPickerDates(props));
    const handleClose = useEffectEvent((date?: Date) => {
        if (date) {
            props.onChange(serializePickedDate(mode, date));
        }
        props.onClose();
    });

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...getInitialDates(),
            mode,
            onValueChange: (_event, date) => handleClose(date),
            onDismiss: () => handleClose(),
        });
        return () => void DateTimePickerAndroid.dismiss(mode);
    }, [mode]);

    return null;
}
