import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { getFieldErrorMessage } from '@/components/account/accountErrors';
import { EmailField, RESET_EMAIL_HINT } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { FormFrame } from '@/components/layout/FormFrame';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useProfileActions } from '@/hooks/mutations/useProfileActions';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFinishEditing } from '@/hooks/useFinishEditing';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { emailSchema, passwordSchema } from '@/utils/accountValidation';

const validationSchema = object({ email: emailSchema, password: passwordSchema });

export function ChangeEmailScreen(): ReactElement {
    const { user } = useCurrentUser();
    const { changeEmail } = useProfileActions();
    const finishEditing = useFinishEditing();
    const form = usePasswordForm({
        initialValues: { email: '', password: '' },
        validationSchema,
        async onSubmit(values) {
            await changeEmail(values);
            finishEditing('Email changed');
        },
    });

    return (
        <FormikProvider value={form}>
            <FormFrame
                title="Change email"
                footer={<SubmitButton label="Save email" form={form} />}
            >
                <Text color="secondary">
                    You sign in with <Text variant="bodyStrong">{user.email}</Text>.
                </Text>
                <EmailField
                    autoFocus
                    label="New email"
                    hint={RESET_EMAIL_HINT}
                    error={getFieldErrorMessage(form.submitError, 'email')}
                />
                <PasswordField
                    error={getFieldErrorMessage(form.submitError, 'password')}
                    returnKeyType="go"
                    onSubmitEditing={form.submitForm}
                />
            </FormFrame>
            <UnsavedChangesGuard hasUnsavedChanges={form.dirty && !form.isSubmitting} />
        </FormikProvider>
    );
}
