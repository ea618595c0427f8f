import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { getFieldErrorMessage } from '@/components/account/accountErrors';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { FormFrame } from '@/components/layout/FormFrame';
import { Footnote } from '@/components/ui/Footnote';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useProfileActions } from '@/hooks/mutations/useProfileActions';
import { useFinishEditing } from '@/hooks/useFinishEditing';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { newPasswordSchema, passwordSchema } from '@/utils/accountValidation';

const validationSchema = object({
    currentPassword: passwordSchema,
    newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactElement {
    const { changePassword } = useProfileActions();
    const finishEditing = useFinishEditing();
    const form = usePasswordForm({
        initialValues: { currentPassword: '', newPassword: '' },
        validationSchema,
        async onSubmit(values) {
            await changePassword(values);
            finishEditing('Password changed');
        },
    });

    return (
        <FormikProvider value={form}>
            <FormFrame
                title="Change password"
                footer={<SubmitButton label="Save password" form={form} />}
            >
                <PasswordField
                    autoFocus
                    name="currentPassword"
                    label="Current password"
                    error={getFieldErrorMessage(form.submitError, 'password')}
                />
                <PasswordField
                    isNew
                    name="newPassword"
                    label="New password"
                    returnKeyType="go"
                    onSubmitEditing={form.submitForm}
                />
                <Footnote
                    icon="phone-portrait-outline"
                    text="Your other devices will be signed out."
                />
            </FormFrame>
            <UnsavedChangesGuard hasUnsavedChanges={form.dirty && !form.isSubmitting} />
        </FormikProvider>
    );
}
