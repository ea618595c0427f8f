import type { ReactElement } from 'react';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';

type EmailFieldProps = Partial<Omit<TextFieldProps, 'value'>>;

export const RESET_EMAIL_HINT = 'Password resets go here. Use one only you can open.';

/** The field `email` of the enclosing Formik form. */
export function EmailField(props: EmailFieldProps): ReactElement {
    return (
        <FormTextField
            name="email"
            label="Email"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
}
