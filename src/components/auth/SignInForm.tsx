import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { object } from 'yup';
import { hasErrorCode } from '@/api/errors';
import { getFieldErrorMessage } from '@/components/account/accountErrors';
import { EmailField } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { useAuthActions } from '@/hooks/mutations/useAuthActions';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { emailSchema, passwordSchema } from '@/utils/accountValidation';
import { ProgramSheet, type ProgramOption } from './ProgramSheet';

const validationSchema = object({ email: emailSchema, password: passwordSchema });

export function SignInForm(): ReactElement {
    const navigation = useNavigation();
    const { logIn } = useAuthActions();
    const passwordRef = useRef<TextInput>(null);
    const organizationIdRef = useRef<string>(undefined);
    const [programs, setPrograms] = useState<ProgramOption[]>([]);
    const form = usePasswordForm({
        initialValues: { email: '', password: '' },
        validationSchema,
        async onSubmit(values) {
            const organizationId = organizationIdRef.current;
            organizationIdRef.current = undefined;
            try {
                await logIn({ ...values, organizationId });
            } catch (error) {
                if (!hasErrorCode(error, 'organization_required')) {
                    throw error;
                }
                Keyboard.dismiss();
                setPrograms((error.problem as { organizations: ProgramOption[] }).organizations);
            }
        },
    });

    function selectProgram(organizationId: string): void {
        organizationIdRef.current = organizationId;
        setPrograms([]);
        void form.submitForm();
    }

    return (
        <FormikProvider value={form}>
            <EmailField
                error={getFieldErrorMessage(form.submitError, 'email')}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <View>
                <PasswordField
                    ref={passwordRef}
                    returnKeyType="go"
                    onSubmitEditing={form.submitForm}
                />
                <LinkButton
                    label="Forgot password?"
                    style={styles.forgotLink}
                    onPress={() =>
                        navigation.navigate('ForgotPassword', { email: form.values.email })
                    }
                />
            </View>
            <SubmitButton label="Sign in" form={form} />
            <ProgramSheet
                programs={programs}
                onSelect={selectProgram}
                onClose={() => setPrograms([])}
            />
        </FormikProvider>
    );
}

const styles = StyleSheet.create({
    forgotLink: { alignSelf: 'flex-end' },
});
