import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { formatThrottleMessage, WRONG_PASSWORD_MESSAGE } from '@/components/account/accountErrors';
import { PasswordField } from '@/components/account/PasswordField';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { SubmitButton } from '@/components/account/SubmitButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { useLockController } from '@/session/lock/LockContext';
import { passwordSchema } from '@/utils/accountValidation';

const validationSchema = object({ password: passwordSchema });

export function PasswordUnlock(): ReactElement {
    const controller = useLockController();
    const [refusal, setRefusal] = useState<string>();
    const [isSigningOut, setIsSigningOut] = useState(false);
    const form = usePasswordForm({
        initialValues: { password: '' },
        validationSchema,
        async onSubmit({ password }) {
            setRefusal(undefined);
            const check = await controller.unlockWithPassword(password);
            if (check.outcome === 'throttled') {
                setRefusal(formatThrottleMessage(check.remainingMs));
            } else if (check.outcome === 'incorrect') {
                setRefusal(WRONG_PASSWORD_MESSAGE);
            }
        },
    });

    return (
        <FormikProvider value={form}>
            <View>
                <PasswordField
                    autoFocus
                    error={refusal}
                    returnKeyType="go"
                    onSubmitEditing={form.submitForm}
                />
                <LinkButton
                    label="Forgot password?"
                    style={styles.forgotLink}
                    onPress={() => setIsSigningOut(true)}
                />
            </View>
            <SubmitButton label="Unlock" form={form} />
            <SignOutDialog
                isVisible={isSigningOut}
                message="To reset your password, sign out and tap “Forgot password?”. We’ll email you a link."
                onCancel={() => setIsSigningOut(false)}
            />
        </FormikProvider>
    );
}

const styles = StyleSheet.create({
    forgotLink: { alignSelf: 'flex-end' },
});
