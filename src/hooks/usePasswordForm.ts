import { useFormik, type FormikConfig, type FormikValues } from 'formik';
import { useRef, useState } from 'react';

type PasswordFormConfig<TValues> = Pick<
    FormikConfig<TValues>,
    'initialValues' | 'validationSchema' | 'onSubmit'
>;

export type PasswordForm<TValues extends FormikValues> = ReturnType<typeof useFormik<TValues>> & {
    /** What `onSubmit` last threw, until the values change. */
    submitError: unknown;
};

/** `useFormik` for forms with credentials or link tokens, which must never be stored as drafts. */
export function usePasswordForm<TValues extends FormikValues>(
    config: PasswordFormConfig<TValues>,
): PasswordForm<TValues> {
    const [failure, setFailure] = useState<{ error: unknown; values: TValues } | null>(null);
    const isSubmittingRef = useRef(false);

    const formik = useFormik<TValues>({
        ...config,
        async onSubmit(values, helpers) {
            setFailure(null);
            try {
                await config.onSubmit(values, helpers);
            } catch (error) {
                setFailure({ error, values });
            }
        },
    });

    // The keyboard's return key stays active while the button is disabled.
    async function submitForm(): Promise<void> {
        if (isSubmittingRef.current) {
            return;
        }
        isSubmittingRef.current = true;
        await formik.submitForm();
        isSubmittingRef.current = false;
    }

    return {
        ...formik,
        submitForm,
        submitError: failure?.values === formik.values ? failure.error : null,
    };
}
