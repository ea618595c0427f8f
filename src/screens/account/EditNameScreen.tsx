import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { SubmitButton } from '@/components/account/SubmitButton';
import { FormFrame } from '@/components/layout/FormFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { useProfileActions } from '@/hooks/mutations/useProfileActions';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFinishEditing } from '@/hooks/useFinishEditing';
import { displayNameSchema } from '@/utils/accountValidation';
import { TEXT_LIMITS } from '@/utils/limits';

const validationSchema = object({ displayName: displayNameSchema });

export function EditNameScreen(): ReactElement {
    const { user } = useCurrentUser();
    const { changeName } = useProfileActions();
    const finishEditing = useFinishEditing();
    const form = useDraftForm('account.name', {
        initialValues: { displayName: user.displayName },
        validationSchema,
        async onSubmit({ displayName }) {
            await changeName(displayName);
            finishEditing('Name saved');
        },
    });

    return (
        <FormikProvider value={form}>
            <FormFrame title="Name" footer={<SubmitButton label="Save name" form={form} />}>
                <FormTextField
                    autoFocus
                    name="displayName"
                    label="Your name"
                    hint={
                        user.role === 'member'
                            ? 'Your care team sees this name.'
                            : 'Members and other staff see this name.'
                    }
                    autoComplete="name"
                    autoCapitalize="words"
                    characterLimit={TEXT_LIMITS.name}
                    returnKeyType="done"
                    onSubmitEditing={form.submitForm}
                />
            </FormFrame>
        </FormikProvider>
    );
}
