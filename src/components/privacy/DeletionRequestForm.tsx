import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { hasErrorCode } from '@/api/errors';
import { getFieldErrorMessage } from '@/components/account/accountErrors';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitError } from '@/components/account/SubmitError';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useOwnDeletionActions } from '@/hooks/mutations/useOwnDeletionActions';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { useToday } from '@/hooks/useToday';
import { passwordSchema } from '@/utils/accountValidation';
import { formatLongDate } from '@/utils/dateFormat';
import { addLocalDays } from '@/utils/localDates';
import { DELETION_ERROR_MESSAGES } from './deletionErrors';
import { DeletionSummary } from './DeletionSummary';

const WAITING_DAY_COUNT = 30;
const VALIDATION_SCHEMA = object({ password: passwordSchema });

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
    const submitForm = (): void => void form.submitForm();

    const footer = (
        <>
            {hasErrorCode(form.submitError, 'last_admin') ? (
                <InlineError message={DELETION_ERROR_MESSAGES.last_admin} />
            ) : (
                <SubmitError error={form.submitError} onRetry={submitForm} />
            )}
            <Button
                label="Request deletion"
                variant="destructive"
                isLoading={form.isSubmitting}
                onPress={submitForm}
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
                <PasswordField
                    label="Your password"
                    returnKeyType="done"
                    error={getFieldErrorMessage(form.submitError, 'password')}
                    onSubmitEditing={submitForm}
                />
            </FormFrame>
        </FormikProvider>
    );
}
