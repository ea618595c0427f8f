import { useFormik, type FormikConfig, type FormikValues } from 'formik';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useUserSession } from './useUserSession';

type DraftFormConfig<TValues> = Pick<
    FormikConfig<TValues>,
    'initialValues' | 'validationSchema' | 'validate' | 'onSubmit'
>;

export type DraftForm<TValues extends FormikValues> = ReturnType<typeof useFormik<TValues>> & {
    /** What `onSubmit` last threw, or null. The values and the draft are kept. */
    submitError: unknown;
    /** Removes the draft and returns the form to `initialValues`. */
    discardDraft: () => void;
};

/**
 * `useFormik` with a draft under `draftKey`, which is cleared once `onSubmit` resolves. `draftKey`
 * and `initialValues` are fixed at mount, so mount the form after its record has loaded.
 */
export function useDraftForm<TValues extends FormikValues>(
    draftKey: string,
    config: DraftFormConfig<TValues>,
): DraftForm<TValues> {
    const { drafts } = useUserSession();
    const [submitError, setSubmitError] = useState<unknown>(null);
    const isSubmittingRef = useRef(false);

    const formik = useFormik<TValues>({
        ...config,
        async onSubmit(values, helpers) {
            // Formik runs onSubmit once for each tap, even while an earlier run is unfinished.
            if (isSubmittingRef.current) {
                return;
            }
            isSubmittingRef.current = true;
            setSubmitError(null);
            try {
                await config.onSubmit(values, helpers);
                // Text typed during the submission is a newer draft.
                if (drafts.getDraft(draftKey) === values) {
                    drafts.clearDraft(draftKey);
                }
            } catch (error) {
                setSubmitError(error);
            } finally {
                isSubmittingRef.current = false;
            }
        },
    });
    const { values, dirty, setValues, resetForm } = formik;
    const storedValuesRef = useRef(values);

    // The draft is applied over initialValues, so that `dirty` compares with the saved record.
    useLayoutEffect(() => {
        const draft = drafts.getDraft<TValues>(draftKey);
        if (draft) {
            void setValues({ ...storedValuesRef.current, ...draft }, false);
        }
    }, [drafts, draftKey, setValues]);

    useEffect(() => {
        if (values === storedValuesRef.current) {
            return;
        }
        storedValuesRef.current = values;
        if (dirty) {
            drafts.saveDraft(draftKey, values);
        } else {
            drafts.clearDraft(draftKey);
        }
    }, [drafts, draftKey, values, dirty]);

    function discardDraft(): void {
        drafts.clearDraft(draftKey);
        resetForm();
    }

    return { ...formik, submitError, discardDraft };
}
