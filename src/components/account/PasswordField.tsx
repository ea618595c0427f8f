import type { ReactElement } from 'react';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { PASSWORD_LENGTH } from '@/utils/limits';

interface PasswordFieldProps extends Partial<Omit<TextFieldProps, 'value'>> {
    name?: string;
    /** Shows the length rule, and lets a password manager suggest a password. */
    isNew?: boolean;
}

const NEW_PASSWORD_PROPS = {
    autoComplete: 'new-password',
    passwordRules: `minlength: ${PASSWORD_LENGTH.minimum};`,
    hint: `At least ${PASSWORD_LENGTH.minimum} characters. A few words work well.`,
} as const;

export function PasswordField({
    name = 'password',
    isNew = false,
    ...fieldProps
}: PasswordFieldProps): ReactElement {
    return (
        <FormTextField
            isPassword
            name={name}
            label="Password"
            autoComplete="current-password"
            {...(isNew && NEW_PASSWORD_PROPS)}
            {...fieldProps}
        />
    );
}
