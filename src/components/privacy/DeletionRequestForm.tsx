import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { hasErrorCode } from '@/api/errors';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useOwnDeletionActions } from '@/hooks/mutations/useOwnDeletionActions';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { useToday } from '@/hooks/useToday';
import { formatLongDate } from '@/utils/dateFormat';
import { getErrorMessage } from '@/utils/errorMessages';
import { addLocalDays } from '@/utils/localDates';
import { DeletionSummary } from './DeletionSummary';

const WAITING_DAY_COUNT = 30;
const VALIDATION_SCHEMA = object({ password: string().required('Enter your password.') });
const ERROR_MESSAGES = {
    last_admin: 'Your program needs an administrator. Make someone else one first.',
};

interface DeletionRequestFormProps {
    title: string;
}

export function DeletionRequestForm({ title }: DeletionRequestFormProps): ReactElement {
    const { requestDeletion } = useOwnDeletionActions();
    const dueDate = formatLongDate(addLocalDays(useToday(), WAITING_DAY_COUNT));
    const form = usePasswordForm({
        initialValues: { password: '' },
        validationSchema: VALIDATION_SCHEMA,
        onSubmit: ({ password }) => requestDeletion(password),
    });
    const isPasswordWrong = hasErrorCode(form.submitError, 'wrong_password');

    const footer = (
        <>
            {form.submitError !== null && !isPasswordWrong && (
                <InlineError message={getErrorMessage(form.submitError, ERROR_MESSAGES)} />
            )}
            <Button
                label="Request deletion"
                variant="destructive"
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </>
    );
    return (
        <FormikProvider value={form}>
            <FormFrame title={title} footer={footer}>
                <Text variant="heading" role="heading">
                    Delete your account and data
                </Text>
                <Text color="secondary">
                    We’ll delete it on <Text variant="bodyStrong">{dueDate}</Text>, or sooner if an
                    administrator completes your request. Until then you can use Handrail and change
                    your mind. After that, it can’t be undone.
                </Text>
                <DeletionSummary />
                <FormTextField
                    name="password"
                    label="Your password"
                    isPassword
                    autoComplete="current-password"
                    returnKeyType="done"
                    error={isPasswordWrong ? 'That password isn’t right.' : undefined}
                    onSubmitEditing={form.submit}
                />
            </FormFrame>
        </FormikProvider>
    );
}
