import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { FormFrame } from '@/components/layout/FormFrame';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import type { StackScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { parseAccountLink } from '@/utils/accountLinks';

export function InviteLinkScreen({ navigation }: StackScreenProps<'InviteLink'>): ReactElement {
    const { clipboard } = useServices();
    const form = useFormik({
        initialValues: { link: '' },
        validate: ({ link }) =>
            parseAccountLink(link) ? {} : { link: 'Paste the whole link that you were sent.' },
        async onSubmit({ link }) {
            const { kind, token } = parseAccountLink(link)!;
            navigation.navigate(kind === 'invite' ? 'AcceptInvite' : 'ResetPassword', { token });
        },
    });

    async function pasteLink(): Promise<void> {
        await form.setFieldValue('link', await clipboard.getText().catch(() => ''));
        await form.setFieldTouched('link', true, false);
    }

    return (
        <FormikProvider value={form}>
            <FormFrame
                title="Invite link"
                footer={<Button label="Continue" onPress={form.submitForm} />}
            >
                <FormIntroduction
                    icon="mail-open-outline"
                    title="Paste your link"
                    message="Your program sends it by email or message. A password reset link works here too."
                />
                <FormTextField
                    name="link"
                    label="Link"
                    inputMode="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                    returnKeyType="go"
                    onSubmitEditing={form.submitForm}
                />
                <Button
                    variant="secondary"
                    icon="clipboard-outline"
                    label="Paste"
                    onPress={pasteLink}
                />
                <Footnote
                    icon="information-circle-outline"
                    text="No link yet? Ask your program to invite you."
                />
            </FormFrame>
        </FormikProvider>
    );
}
