import { useField } from 'formik';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
    /** The field's key in the values of the enclosing Formik form. */
    name: string;
}

export function FormTextField({ name, error, ...fieldProps }: FormTextFieldProps): ReactElement {
    const [field, meta, helpers] = useField<string | undefined>(name);
    return (
        <TextField
            {...fieldProps}
            value={field.value ?? ''}
            error={error ?? (meta.touched ? meta.error : undefined)}
            onChangeText={(text) => void helpers.setValue(text)}
            onBlur={() => {
                // An empty field stays untouched: an error that appears on blur would move the
                // link or button that the user is pressing.
                if (field.value) {
                    void helpers.setTouched(true);
                }
            }}
        />
    );
}
