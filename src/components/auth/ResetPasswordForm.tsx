import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Schemas } from '@/api/types';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { FormFrame } from '@/components/layout/FormFrame';
import { Footnote } from '@/components/ui/Footnote';
import { useAuthActions } from '@/hooks/mutations/useAuthActions';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { newPasswordSchema } from '@/utils/accountValidation';
import { FormIntroduction } from './FormIntroduction';

interface ResetPasswordFormProps {
    token: string;
    account: Schemas['PasswordResetPreview'];
}

const validationSchema = object({ password: newPasswordSchema });

export function ResetPasswordForm({ token, account }: ResetPasswordFormProps): ReactElement {
    const { resetPassword } = useAuthActions();
    const form = usePasswordForm({
        initialValues: { password: '' },
        validationSchema,
        onSubmit: ({ password }) => resetPassword({ token, password }),
    });

    return (
        <FormikProvider value={form}>
            <FormFrame
                title="Reset password"
                footer={<SubmitButton label="Save and sign in" form={form} />}
            >
                <FormIntroduction
                    icon="key-outline"
                    title="Choose a new password"
                    message={`For ${account.email} at ${account.organizationName}.`}
                />
                <PasswordField
                    isNew
                    label="New password"
                    returnKeyType="go"
                    onSubmitEditing={form.submitForm}
                />
                <Footnote
                    icon="phone-portrait-outline"
                    text="Your other devices will be signed out."
                />
            </FormFrame>
        </FormikProvider>
    );
}
