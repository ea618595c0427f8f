import type { ReactElement } from 'react';
import { LinkStatus } from '@/components/auth/LinkStatus';
import { ResetPasswordForm } from '@/components/auth/ResetPasswordForm';
import { usePasswordResetPreview } from '@/hooks/queries/usePasswordResetPreview';
import type { StackScreenProps } from '@/navigation/types';

export function ResetPasswordScreen({
    navigation,
    route,
}: StackScreenProps<'ResetPassword'>): ReactElement {
    const { token } = route.params;
    const query = usePasswordResetPreview(token);
    if (query.data) {
        return <ResetPasswordForm token={token} account={query.data} />;
    }
    return (
        <LinkStatus
            title="Reset password"
            subject="your reset link"
            query={query}
            action={{
                label: 'Get a new link',
                onPress: () => navigation.replace('ForgotPassword'),
            }}
        />
    );
}
