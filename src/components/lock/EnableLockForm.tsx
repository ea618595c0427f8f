import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { getFieldErrorMessage } from '@/components/account/accountErrors';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { useLockController } from '@/session/lock/LockContext';
import { passwordSchema } from '@/utils/accountValidation';

interface EnableLockFormProps {
    onEnabled: () => void;
}

const validationSchema = object({ password: passwordSchema });

export function EnableLockForm({ onEnabled }: EnableLockFormProps): ReactElement {
    const controller = useLockController();
    const form = usePasswordForm({
        initialValues: { password: '' },
        validationSchema,
        async onSubmit({ password }) {
            await controller.enable(password);
            onEnabled();
        },
    });

    return (
        <FormikProvider value={form}>
            <Text color="secondary">
                Enter your password once, so that it can always unlock Handrail, even offline.
            </Text>
            <PasswordField
                autoFocus
                error={getFieldErrorMessage(form.submitError, 'password')}
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <Footnote
                icon="information-circle-outline"
                text="Any face or fingerprint saved on this phone can unlock it."
            />
            <SubmitButton label="Turn on" form={form} />
        </FormikProvider>
    );
}
