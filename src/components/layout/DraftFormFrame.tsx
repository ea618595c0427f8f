import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { DraftSubmitButton } from '@/components/ui/DraftSubmitButton';
import { LinkButton } from '@/components/ui/LinkButton';
import type { DraftForm } from '@/hooks/useDraftForm';
import { FormFrame } from './FormFrame';

interface DraftFormFrameProps<TValues extends FormikValues> {
    form: DraftForm<TValues>;
    title: string;
    submitLabel: string;
    action?: ReactNode;
    children: ReactNode;
}

/** Closing the form keeps its draft, so the frame offers a way to discard it. */
export function DraftFormFrame<TValues extends FormikValues>({
    form,
    title,
    submitLabel,
    action,
    children,
}: DraftFormFrameProps<TValues>): ReactElement {
    const footer = <DraftSubmitButton label={submitLabel} form={form} />;

    return (
        <FormikProvider value={form}>
            <FormFrame title={title} dismissal="close" action={action} footer={footer}>
                {children}
                {form.dirty && (
                    <ConfirmedAction
                        title="Discard this draft?"
                        message="What you haven’t saved yet will be lost."
                        confirmLabel="Discard"
                        onConfirm={form.discardDraft}
                    >
                        {(openDialog) => (
                            <LinkButton
                                label="Discard draft"
                                color="secondary"
                                onPress={openDialog}
                                style={styles.discard}
                            />
                        )}
                    </ConfirmedAction>
                )}
            </FormFrame>
        </FormikProvider>
    );
}

const styles = StyleSheet.create({
    discard: { alignSelf: 'flex-start' },
});
