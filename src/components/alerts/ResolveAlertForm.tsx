import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { useToast } from '@/components/ui/useToast';
import { getConflictingAlert, useUpdateAlert } from '@/hooks/mutations/useUpdateAlert';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useServices } from '@/services/ServicesContext';
import { getErrorMessage } from '@/utils/errorMessages';
import { TEXT_LIMITS } from '@/utils/limits';
import { createTextSchema } from '@/utils/validation';
import { AlertDetails } from './AlertDetails';
import { AlertHeader } from './AlertHeader';

interface ResolveAlertFormProps {
    /** The alert as the user saw it. A conflict replaces it with the server's current state. */
    initialAlert: Schemas['Alert'];
    onClose: () => void;
}

const VALIDATION_SCHEMA = object({ note: createTextSchema(TEXT_LIMITS.note) });
const ERROR_MESSAGES = {
    alert_resolved: 'This alert is already resolved, so nothing was saved.',
    alert_changed: 'This has happened again. Check the new details, then resolve it.',
};

export function ResolveAlertForm({ initialAlert, onClose }: ResolveAlertFormProps): ReactElement {
    const { clipboard, haptics } = useServices();
    const showToast = useToast();
    const [alert, setAlert] = useState(initialAlert);
    const { mutateAsync: updateAlert } = useUpdateAlert(alert);
    const form = useDraftForm(`alert.${alert.id}`, {
        initialValues: { note: '' },
        validationSchema: VALIDATION_SCHEMA,
        async onSubmit({ note }) {
            await updateAlert(
                { status: 'resolved', note: note.trim() },
                { onError: (error) => setAlert(getConflictingAlert(error) ?? alert) },
            );
            haptics.playSuccess();
            showToast('Alert resolved');
            onClose();
        },
    });

    async function copyNote(): Promise<void> {
        await clipboard.setText(form.values.note);
        showToast('Note copied');
    }

    return (
        <FormikProvider value={form}>
            <Card>
                <AlertHeader alert={alert} />
                <AlertDetails alert={alert} />
            </Card>
            {form.submitError !== null && (
                <InlineError message={getErrorMessage(form.submitError, ERROR_MESSAGES)} />
            )}
            <FormTextField
                name="note"
                label="Note (optional)"
                placeholder="What happened, and what comes next?"
                hint="Only staff can read this note."
                multiline
                characterLimit={TEXT_LIMITS.note}
            />
            {alert.status === 'resolved' ? (
                <Button
                    label="Copy my note"
                    icon="copy-outline"
                    variant="secondary"
                    isDisabled={form.values.note === ''}
                    onPress={() => void copyNote()}
                />
            ) : (
                <Button
                    label="Resolve alert"
                    isLoading={form.isSubmitting}
                    onPress={() => void form.submitForm()}
                />
            )}
        </FormikProvider>
    );
}
