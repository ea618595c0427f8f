import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormFrame } from '@/components/layout/FormFrame';
import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { DraftSubmitButton } from '@/components/ui/DraftSubmitButton';
import { Text } from '@/components/ui/Text';
import { useSobriety } from '@/hooks/queries/useSobriety';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useOutbox } from '@/hooks/useOutbox';
import { useToday } from '@/hooks/useToday';
import { saveSobrietyPeriod } from '@/outbox/operations/sobriety';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';
import { countDaysBetween } from '@/utils/localDates';
import { getStartDateError, getTargetIndex, type SobrietyFormMode } from '@/utils/sobriety';
import { SoberDayCard } from './SoberDayCard';

interface SobrietyFormProps {
    mode: SobrietyFormMode;
    /** `previousDayCount` is the length of the period that ends on the saved date, or 0. */
    onSaved: (previousDayCount: number) => void;
}

/** The earliest date that the server accepts. */
const EARLIEST_DATE = '1900-01-01';

const WORDING = {
    set: {
        title: 'Set start date',
        heading: 'When did you start?',
        explanation: 'Today or any day before it. You can correct it later.',
        submitLabel: 'Save date',
    },
    correct: {
        title: 'Correct my date',
        heading: 'What’s the right date?',
        explanation: 'This changes the date you’re counting from. It adds nothing to your history.',
        submitLabel: 'Save date',
    },
    restart: {
        title: 'Start again',
        heading: 'When is your new start?',
        explanation: 'The days you have so far stay in your history. They also stay in your total.',
        submitLabel: 'Save new date',
    },
};

export function SobrietyForm({ mode, onSaved }: SobrietyFormProps): ReactElement {
    const { cipher } = useServices();
    const outbox = useOutbox();
    const today = useToday();
    const { periods } = useSobriety();
    // Fixed at mount: the saved period joins `periods`, and must not become the next one's previous.
    const [{ periodIndex, newId }] = useState(() => ({
        periodIndex: getTargetIndex(periods, mode),
        newId: cipher.createUuid(),
    }));
    const period = periods[periodIndex];
    const previousPeriod = periods[periodIndex - 1];
    const minimumDate = previousPeriod?.startDate ?? EARLIEST_DATE;
    const form = useDraftForm(`sobriety.${mode}`, {
        initialValues: { startDate: period?.startDate ?? today },
        validate({ startDate }) {
            const error = getStartDateError(startDate, minimumDate, today);
            return error ? { startDate: error } : {};
        },
        async onSubmit({ startDate }) {
            await outbox.enqueue(
                saveSobrietyPeriod,
                { id: period?.id ?? newId, periodIndex, startDate },
                { previousUpdatedAt: period?.updatedAt },
            );
            onSaved(previousPeriod ? countDaysBetween(previousPeriod.startDate, startDate) : 0);
        },
    });
    const { startDate } = form.values;
    const wording = WORDING[mode];

    return (
        <FormFrame
            title={wording.title}
            dismissal="close"
            footer={<DraftSubmitButton label={wording.submitLabel} form={form} />}
        >
            <View style={styles.introduction}>
                <Text variant="title" role="heading">
                    {wording.heading}
                </Text>
                <Text color="secondary">{wording.explanation}</Text>
            </View>
            <Banner tone="accent" icon="eye-outline" title="Your care team sees this date." />
            <DateField
                label={mode === 'restart' ? 'New start date' : 'Start date'}
                value={startDate}
                defaultValue={today}
                minimumDate={minimumDate}
                maximumDate={today}
                error={form.errors.startDate}
                onChange={(date) => void form.setFieldValue('startDate', date)}
            />
            {mode !== 'restart' && form.isValid && (
                <SoberDayCard startDate={startDate} title="Your count" />
            )}
        </FormFrame>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: spacing.xs, paddingVertical: spacing.xs },
});
