import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { getFieldErrorMessage } from '@/components/account/accountErrors';
import { EmailField } from '@/components/account/EmailField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { useAuthActions } from '@/hooks/mutations/useAuthActions';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import type { StackScreenProps } from '@/navigation/types';
import { emailSchema } from '@/utils/accountValidation';

const TITLE = 'Forgot password';
const validationSchema = object({ email: emailSchema });

export function ForgotPasswordScreen({
    navigation,
    route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
    const { requestPasswordReset } = useAuthActions();
    const [isSent, setIsSent] = useState(false);
    const form = usePasswordForm({
        initialValues: { email: route.params?.email ?? '' },
        validationSchema,
        async onSubmit({ email }) {
            await requestPasswordReset(email);
            setIsSent(true);
        },
    });

    if (isSent) {
        return (
            <FormFrame
                title={TITLE}
                footer={
                    <>
                        <Button label="Back to sign in" onPress={navigation.popToTop} />
                        <Button
                            variant="secondary"
                            label="I didn’t get it"
                            onPress={() => setIsSent(false)}
                        />
                    </>
                }
            >
                <EmptyState
                    icon="mail-unread-outline"
                    title="Check your email"
                    message={`If ${form.values.email.trim()} has an account, a link is on its way. Open it on this phone within an hour.`}
                />
            </FormFrame>
        );
    }

    return (
        <FormikProvider value={form}>
            <FormFrame title={TITLE} footer={<SubmitButton label="Send link" form={form} />}>
                <FormIntroduction
                    icon="key-outline"
                    title="Let’s get you back in"
                    message="We’ll email you a link to choose a new password."
                />
                <EmailField
                    error={getFieldErrorMessage(form.submitError, 'email')}
                    returnKeyType="send"
                    onSubmitEditing={form.submitForm}
                />
                <Footnote
                    icon="lock-closed-outline"
                    text="Only you get this link. Staff can’t see or set your password."
                />
            </FormFrame>
        </FormikProvider>
    );
}
