import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import type { JournalKind } from '@/api/journal';
import { DraftFormFrame } from '@/components/layout/DraftFormFrame';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useJournalRecordSnapshot } from '@/hooks/queries/useJournalRecordSnapshot';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useOutbox } from '@/hooks/useOutbox';
import { useServerClock } from '@/hooks/useServerClock';
import { deleteJournalRecord, saveJournalRecord } from '@/outbox/operations/journal';
import { useServices } from '@/services/ServicesContext';
import { formatWeekdayDate } from '@/utils/dateFormat';
import { TEXT_LIMITS } from '@/utils/limits';
import { createRequiredTextSchema } from '@/utils/validation';
import { getJournalDraftKey } from './journalDrafts';
import { PrivateNotice } from './PrivateNotice';
import { useJournalDates } from './useJournalDates';

interface JournalRecordFormProps {
    kind: JournalKind;
    /** Omitted for a new record. */
    recordId?: string;
}

const FORM_VARIANTS = {
    journal: {
        title: 'Journal entry',
        noun: 'entry',
        label: 'Your entry',
        placeholder: 'What’s on your mind?',
        savedMessage: 'Saved to your journal',
        characterLimit: TEXT_LIMITS.journalEntry,
    },
    gratitude: {
        title: 'Gratitude',
        noun: 'item',
        label: 'I’m grateful for',
        placeholder: 'A person, a moment, a small thing',
        savedMessage: 'Saved to your gratitude list',
        characterLimit: TEXT_LIMITS.gratitudeItem,
    },
};

export function JournalRecordForm({ kind, recordId }: JournalRecordFormProps): ReactElement {
    const { title, noun, savedMessage, ...fieldProps } = FORM_VARIANTS[kind];
    const navigation = useNavigation();
    const outbox = useOutbox();
    const serverClock = useServerClock();
    const { cipher, haptics } = useServices();
    const showToast = useToast();
    const { today, getDate } = useJournalDates();
    const record = useJournalRecordSnapshot(kind, recordId);
    const [id] = useState(() => record?.id ?? cipher.createUuid());
    const enqueueOptions = { previousUpdatedAt: record?.updatedAt };

    const form = useDraftForm(getJournalDraftKey(kind, record?.id), {
        initialValues: { text: record?.text ?? '' },
        validationSchema: object({
            text: createRequiredTextSchema(fieldProps.characterLimit, 'Write a few words first.'),
        }),
        async onSubmit({ text }) {
            // Saving unchanged text would overwrite a newer edit from another phone.
            if (form.dirty) {
                const createdAt =
                    record?.createdAt ?? new Date(serverClock.getTime()).toISOString();
                await outbox.enqueue(
                    saveJournalRecord,
                    { kind, id, text: text.trim(), createdAt },
                    enqueueOptions,
                );
                haptics.playSuccess();
                showToast(savedMessage);
            }
            navigation.goBack();
        },
    });

    async function deleteRecord(): Promise<void> {
        await outbox.enqueue(deleteJournalRecord, { kind, id }, enqueueOptions);
        form.discardDraft();
        showToast('Deleted');
        navigation.goBack();
    }

    const deleteAction = record && (
        <ConfirmedAction
            title={`Delete this ${noun}?`}
            message="Its text is erased, and this can’t be undone."
            confirmLabel="Delete"
            onConfirm={deleteRecord}
        >
            {(openDialog) => (
                <IconButton
                    icon="trash-outline"
                    label={`Delete ${noun}`}
                    color="secondary"
                    onPress={openDialog}
                />
            )}
        </ConfirmedAction>
    );

    return (
        <DraftFormFrame form={form} title={title} submitLabel="Save" action={deleteAction}>
            <Text variant="heading" role="heading">
                {formatWeekdayDate(record ? getDate(record) : today, today)}
            </Text>
            <PrivateNotice kind={kind} />
            <FormTextField
                {...fieldProps}
                multiline
                name="text"
                autoFocus={!record}
                style={kind === 'journal' && styles.entryInput}
            />
        </DraftFormFrame>
    );
}

const styles = StyleSheet.create({
    entryInput: { minHeight: 260 },
});
