import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';
import { FormFrame } from '@/components/layout/FormFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { useStartPlaceSession } from '@/hooks/mutations/useStartPlaceSession';
import { useOwnPlace } from '@/hooks/queries/useOwnPlace';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PositionError } from '@/services/readPosition';
import { useServices } from '@/services/ServicesContext';
import { formatTime } from '@/utils/dateFormat';
import { getErrorMessage } from '@/utils/errorMessages';
import { TEXT_LIMITS } from '@/utils/limits';
import { createRequiredTextSchema, createTextSchema } from '@/utils/validation';
import { PendingCheckOutBanner } from './PendingCheckOutBanner';
import { PlaceSharingFacts } from './PlaceSharingFacts';
import { PositionFailureNotice } from './PositionFailureNotice';

interface PlaceFormProps {
    title: string;
}

const SUGGESTED_LABELS = ['Meeting', 'Work', 'Appointment', 'Home'];

const REFUSAL_MESSAGES = {
    place_checkin_disabled: 'Your program has turned place check-in off.',
    place_session_open: 'You’re already sharing a place. Check out of it first.',
};

const validationSchema = object({
    label: createRequiredTextSchema(TEXT_LIMITS.placeLabel, 'Say where you are.'),
    note: createTextSchema(TEXT_LIMITS.note),
});

export function PlaceForm({ title }: PlaceFormProps): ReactElement {
    const navigation = useNavigation();
    const { haptics } = useServices();
    const isOnline = useIsOnline();
    const { query, isCheckOutPending } = useOwnPlace();
    const startSession = useStartPlaceSession();
    const labelRef = useRef<TextInput>(null);
    const endedSession = query.data?.endedSession;

    const form = useDraftForm('place', {
        initialValues: { label: '', note: '' },
        validationSchema,
        async onSubmit(values) {
            await startSession(values);
            if (navigation.isFocused()) {
                haptics.playSuccess();
                navigation.goBack();
            }
        },
    });

    function submitForm(): void {
        // On a small phone the field and its error are below the explanation, out of view.
        if (form.values.label.trim() === '') {
            labelRef.current?.focus();
        }
        form.handleSubmit();
    }

    if (form.submitError instanceof PositionError) {
        const retryButton = (
            <Button
                label="Try again"
                variant="secondary"
                isDisabled={!isOnline}
                onPress={submitForm}
            />
        );
        return (
            <FormFrame title={title} footer={retryButton}>
                <PositionFailureNotice reason={form.submitError.reason} />
            </FormFrame>
        );
    }
    return (
        <FormFrame
            title={title}
            footer={
                <>
                    {!isOnline && (
                        <Footnote
                            icon="cloud-offline-outline"
                            text="Sharing a place needs a connection."
                        />
                    )}
                    {isOnline && form.submitError !== null && (
                        <InlineError
                            message={getErrorMessage(form.submitError, REFUSAL_MESSAGES)}
                        />
                    )}
                    <Button
                        label={form.isSubmitting ? 'Finding your location…' : 'Check in here'}
                        icon="location"
                        isLoading={form.isSubmitting}
                        isDisabled={!isOnline || isCheckOutPending}
                        onPress={submitForm}
                    />
                </>
            }
        >
            {isCheckOutPending && <PendingCheckOutBanner />}
            {endedSession?.endReason === 'stale' && (
                <Banner
                    icon="time-outline"
                    title={`Sharing stopped at ${formatTime(endedSession.endedAt)}`}
                    message="There was no update for 30 minutes. You can check in again."
                />
            )}
            <PlaceSharingFacts />
            <FormikProvider value={form}>
                <FormTextField
                    ref={labelRef}
                    name="label"
                    label="Where are you?"
                    placeholder="Monday meeting"
                    characterLimit={TEXT_LIMITS.placeLabel}
                />
                <ChipRow>
                    {SUGGESTED_LABELS.map((label) => (
                        <FilterChip
                            key={label}
                            label={label}
                            isSelected={form.values.label === label}
                            onPress={() => void form.setFieldValue('label', label)}
                        />
                    ))}
                </ChipRow>
                <FormTextField
                    name="note"
                    label="Note (optional)"
                    multiline
                    characterLimit={TEXT_LIMITS.note}
                />
            </FormikProvider>
        </FormFrame>
    );
}
