import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { DraftFormFrame } from '@/components/layout/DraftFormFrame';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useOutbox } from '@/hooks/useOutbox';
import { savePlanSection, type PlanSection } from '@/outbox/operations/plan';
import { useServices } from '@/services/ServicesContext';
import { TEXT_LIMITS } from '@/utils/limits';
import { createTextSchema } from '@/utils/validation';
import { PLAN_SECTIONS } from './planSections';

interface PlanSectionFormProps {
    section: PlanSection;
    previousUpdatedAt: string | undefined;
}

const validationSchema = object({ text: createTextSchema(TEXT_LIMITS.planSection) });

export function PlanSectionForm({
    section,
    previousUpdatedAt,
}: PlanSectionFormProps): ReactElement {
    const { name } = section;
    const { title, prompt, example } = PLAN_SECTIONS[name];
    const navigation = useNavigation();
    const outbox = useOutbox();
    const { haptics } = useServices();
    const showToast = useToast();

    const form = useDraftForm(`plan.${name}`, {
        initialValues: { text: section.text },
        validationSchema,
        async onSubmit({ text }) {
            // Saving unchanged text would overwrite a newer edit from another phone.
            if (form.dirty) {
                await outbox.enqueue(
                    savePlanSection,
                    { name, text: text.trim() },
                    { previousUpdatedAt },
                );
                haptics.playSuccess();
                showToast('Plan saved');
            }
            navigation.goBack();
        },
    });

    return (
        <DraftFormFrame form={form} title="Recovery plan" submitLabel="Save">
            <Text variant="heading" role="heading">
                {prompt}
            </Text>
            <FormTextField
                multiline
                autoFocus
                name="text"
                label={title}
                placeholder={example}
                characterLimit={TEXT_LIMITS.planSection}
                style={styles.input}
            />
            <Footnote icon="eye-outline" text="Your care team can read your plan." />
        </DraftFormFrame>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 200 },
});
