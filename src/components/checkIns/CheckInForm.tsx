import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { FormFrame } from '@/components/layout/FormFrame';
import { Banner } from '@/components/ui/Banner';
import { DraftSubmitButton } from '@/components/ui/DraftSubmitButton';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useSaveCheckIn } from '@/hooks/mutations/useSaveCheckIn';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToday } from '@/hooks/useToday';
import {
    checkInFormSchema,
    createCheckInAnswers,
    createCheckInFormValues,
} from '@/utils/checkInForm';
import { CHECK_IN_TITLES, findCheckIn, getPeriodKey, type CheckInKind } from '@/utils/checkIns';
import { formatWeekdayDate } from '@/utils/dateFormat';
import { TEXT_LIMITS } from '@/utils/limits';
import { CravingField } from './CravingField';
import { MoodField } from './MoodField';
import { SleepField } from './SleepField';

interface CheckInFormProps {
    kind: CheckInKind;
    checkIns: readonly CheckInItem[];
    onSaved: () => void;
}

const WORDING = {
    daily: { moodLabel: 'How is your mood?', sleepHint: 'Last night', period: 'today' },
    weekly: { moodLabel: 'How was your week?', sleepHint: 'Most nights', period: 'this week' },
};

export function CheckInForm({ kind, checkIns, onSaved }: CheckInFormProps): ReactElement {
    const today = useToday();
    const saveCheckIn = useSaveCheckIn(kind);
    const savedCheckIn = findCheckIn(checkIns, { kind, localDate: today });
    // The draft key has no date, so answers started before midnight are still there after it.
    const form = useDraftForm(`checkIn.${kind}`, {
        initialValues: createCheckInFormValues(savedCheckIn, checkIns[0], today),
        validationSchema: checkInFormSchema,
        async onSubmit(values) {
            await saveCheckIn(createCheckInAnswers(values));
            onSaved();
        },
    });
    const { values, setFieldValue } = form;
    const wording = WORDING[kind];
    const isFromEarlierPeriod =
        getPeriodKey({ kind, localDate: values.startedDate }) !==
        getPeriodKey({ kind, localDate: today });
    const isEarlierDraft = values.startedDate !== form.initialValues.startedDate;
    const hasSubmitted = form.submitCount > 0;

    return (
        <FormikProvider value={form}>
            <FormFrame
                title={CHECK_IN_TITLES[kind]}
                dismissal="close"
                footer={
                    <>
                        {/* The field with the error can be scrolled out of view. */}
                        {hasSubmitted && !form.isValid && (
                            <Text variant="secondary" align="center">
                                Not saved yet. Check your answers above.
                            </Text>
                        )}
                        <DraftSubmitButton label="Save check-in" form={form} />
                    </>
                }
            >
                {isFromEarlierPeriod && (
                    <Banner
                        tone="accent"
                        icon="time-outline"
                        title={`Started ${formatWeekdayDate(values.startedDate, today)}`}
                        message={`We kept your answers. They’ll be saved for ${wording.period}.`}
                        action={
                            isEarlierDraft
                                ? { label: 'Clear', onPress: form.discardDraft }
                                : undefined
                        }
                    />
                )}
                <MoodField
                    label={wording.moodLabel}
                    value={values.mood}
                    error={hasSubmitted ? form.errors.mood : undefined}
                    onChange={(mood) => void setFieldValue('mood', mood)}
                />
                <CravingField
                    value={values.craving}
                    onChange={(craving) => void setFieldValue('craving', craving)}
                />
                <SleepField
                    hint={wording.sleepHint}
                    value={values.sleepHours}
                    onChange={(sleepHours) => void setFieldValue('sleepHours', sleepHours)}
                />
                {kind === 'weekly' && (
                    <>
                        <FormTextField
                            multiline
                            name="wins"
                            label="Wins (optional)"
                            placeholder="What went well, however small?"
                            characterLimit={TEXT_LIMITS.weeklyAnswer}
                        />
                        <FormTextField
                            multiline
                            name="challenges"
                            label="Challenges (optional)"
                            placeholder="What was hard?"
                            characterLimit={TEXT_LIMITS.weeklyAnswer}
                        />
                    </>
                )}
                <FormTextField
                    multiline
                    name="note"
                    label="Note for your coach (optional)"
                    placeholder="Anything you’d like them to know"
                    characterLimit={TEXT_LIMITS.note}
                />
                <Footnote icon="eye-outline" text="Your care team can read this check-in." />
            </FormFrame>
        </FormikProvider>
    );
}
