import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { boolean, object } from 'yup';
import type { Schemas } from '@/api/types';
import { getFieldErrorMessage } from '@/components/account/accountErrors';
import { EmailField, RESET_EMAIL_HINT } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { FormFrame } from '@/components/layout/FormFrame';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useAuthActions } from '@/hooks/mutations/useAuthActions';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { displayNameSchema, emailSchema, newPasswordSchema } from '@/utils/accountValidation';
import { TEXT_LIMITS } from '@/utils/limits';
import { ROLE_LABELS } from '@/utils/roles';
import { FormIntroduction } from './FormIntroduction';
import { VisibilitySummary } from './VisibilitySummary';

interface AcceptInviteFormProps {
    token: string;
    invite: Schemas['InvitePreview'];
}

const validationSchema = object({
    displayName: displayNameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    hasAgreed: boolean().isTrue('Tick the box to join.'),
});

const DETAILS_SUMMARY = 'Check your name, email and password.';

/** The form is longer than a small screen, so a field's own error can be out of view. */
function getErrorSummary({
    hasAgreed,
    ...detailErrors
}: {
    hasAgreed?: string;
}): string | undefined {
    if (Object.keys(detailErrors).length > 0) {
        return DETAILS_SUMMARY;
    }
    return hasAgreed && 'Read to the end, and tick the box.';
}

export function AcceptInviteForm({ token, invite }: AcceptInviteFormProps): ReactElement {
    const { acceptInvite } = useAuthActions();
    const form = usePasswordForm({
        initialValues: {
            displayName: invite.displayName ?? '',
            email: invite.email,
            password: '',
            hasAgreed: false,
        },
        validationSchema,
        onSubmit: ({ displayName, email, password }) =>
            acceptInvite({ token, displayName, email, password }),
    });
    const emailError = getFieldErrorMessage(form.submitError, 'email');
    const errorSummary = emailError
        ? DETAILS_SUMMARY
        : getErrorSummary(form.submitCount > 0 ? form.errors : {});

    return (
        <FormikProvider value={form}>
            <FormFrame
                title="Your invite"
                footer={
                    <>
                        {errorSummary && <FieldError message={errorSummary} />}
                        <SubmitButton label="Join" form={form} />
                    </>
                }
            >
                <FormIntroduction
                    icon="mail-open-outline"
                    title={`Join ${invite.organizationName}`}
                    message={`You’re invited as ${invite.role === 'admin' ? 'an' : 'a'} ${ROLE_LABELS[invite.role].toLowerCase()}.`}
                />
                <FormTextField
                    name="displayName"
                    label="Your name"
                    autoComplete="name"
                    autoCapitalize="words"
                    characterLimit={TEXT_LIMITS.name}
                />
                <EmailField hint={RESET_EMAIL_HINT} error={emailError} />
                <PasswordField isNew label="Choose a password" />
                <SectionCaption title="Before you join" />
                <VisibilitySummary role={invite.role} />
                <Checkbox
                    label="I understand and agree"
                    value={form.values.hasAgreed}
                    error={form.touched.hasAgreed ? form.errors.hasAgreed : undefined}
                    onChange={(hasAgreed) => void form.setFieldValue('hasAgreed', hasAgreed)}
                />
            </FormFrame>
            <UnsavedChangesGuard hasUnsavedChanges={form.dirty && !form.isSubmitting} />
        </FormikProvider>
    );
}
