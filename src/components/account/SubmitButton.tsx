import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SubmitError } from './SubmitError';

interface SubmitButtonProps {
    label: string;
    form: { isSubmitting: boolean; submitError: unknown; submitForm: () => Promise<unknown> };
}

/** The button of an account form, below the error of its last submission. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactElement {
    const submitForm = (): void => void form.submitForm();
    return (
        <>
            <SubmitError error={form.submitError} onRetry={submitForm} />
            <Button label={label} isLoading={form.isSubmitting} onPress={submitForm} />
        </>
    );
}
