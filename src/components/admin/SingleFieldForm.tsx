import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object, type StringSchema } from 'yup';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useDraftForm } from '@/hooks/useDraftForm';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';

interface SingleFieldFormProps extends Pick<
    TextFieldProps,
    'label' | 'hint' | 'keyboardType' | 'autoFocus'
> {
    draftKey: string;
    initialText: string;
    schema: StringSchema<string | undefined>;
    submitLabel?: string;
    /** Receives the trimmed text. What it throws is shown, and the text is kept. */
    onSubmit: (text: string) => Promise<void>;
}

export function SingleFieldForm({
    draftKey,
    initialText,
    schema,
    submitLabel = 'Save',
    onSubmit,
    ...fieldProps
}: SingleFieldFormProps): ReactElement {
    const form = useDraftForm(draftKey, {
        initialValues: { text: initialText },
        validationSchema: object({ text: schema }),
        onSubmit: ({ text }) => onSubmit(text.trim()),
    });
    const errorMessage = getAdminErrorMessage(form.submitError);
    const submitForm = (): void => void form.submitForm();
    return (
        <FormikProvider value={form}>
            <FormTextField
                name="text"
                autoCapitalize="words"
                returnKeyType="done"
                onSubmitEditing={submitForm}
                {...fieldProps}
            />
            {errorMessage && <InlineError message={errorMessage} />}
            <Button label={submitLabel} isLoading={form.isSubmitting} onPress={submitForm} />
        </FormikProvider>
    );
}
