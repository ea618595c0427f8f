import type { FormikValues } from 'formik';
import type { ReactElement } from 'react';
import type { DraftForm } from '@/hooks/useDraftForm';
import { getErrorMessage } from '@/utils/errorMessages';
import { Button } from './Button';
import { InlineError } from './InlineError';

interface DraftSubmitButtonProps<TValues extends FormikValues> {
    label: string;
    form: DraftForm<TValues>;
}

/** The button of a `useDraftForm` form, below the error of its last submission. */
export function DraftSubmitButton<TValues extends FormikValues>({
    label,
    form,
}: DraftSubmitButtonProps<TValues>): ReactElement {
    const submitForm = (): void => void form.submitForm();
    return (
        <>
            {form.submitError !== null && (
                <InlineError message={getErrorMessage(form.submitError)} onRetry={submitForm} />
            )}
            <Button label={label} isLoading={form.isSubmitting} onPress={submitForm} />
        </>
    );
}
