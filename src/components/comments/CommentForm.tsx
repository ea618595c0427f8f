import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { DraftSubmitButton } from '@/components/ui/DraftSubmitButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCreateComment } from '@/hooks/mutations/useCreateComment';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useServices } from '@/services/ServicesContext';
import { TEXT_LIMITS } from '@/utils/limits';
import { createRequiredTextSchema } from '@/utils/validation';

interface CommentFormProps {
    memberId: string;
    checkInId: string;
    onSent: () => void;
}

const VALIDATION_SCHEMA = object({
    text: createRequiredTextSchema(TEXT_LIMITS.comment, 'Write a comment first.'),
});

export function CommentForm({ memberId, checkInId, onSent }: CommentFormProps): ReactElement {
    const { cipher, haptics } = useServices();
    const { mutateAsync: createComment } = useCreateComment(memberId, checkInId);
    const [initialId] = useState(() => cipher.createUuid());
    const form = useDraftForm(`comment.${checkInId}`, {
        // The id is part of the draft, so that a retry after a restart is not a second comment.
        initialValues: { id: initialId, text: '' },
        validationSchema: VALIDATION_SCHEMA,
        async onSubmit({ id, text }) {
            await createComment({ id, text: text.trim() });
            haptics.playSuccess();
            onSent();
        },
    });

    return (
        <FormikProvider value={form}>
            <FormTextField
                name="text"
                label="Comment"
                hint="The member and their care team can read this."
                autoFocus
                multiline
                characterLimit={TEXT_LIMITS.comment}
            />
            <DraftSubmitButton label="Send comment" form={form} />
        </FormikProvider>
    );
}
