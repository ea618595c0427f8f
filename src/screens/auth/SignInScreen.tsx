import type { ReactElement } from 'react';
import { SignInForm } from '@/components/auth/SignInForm';
import { SignOutNotice } from '@/components/auth/SignOutNotice';
import { WelcomeFrame } from '@/components/auth/WelcomeFrame';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Button } from '@/components/ui/Button';
import type { StackScreenProps } from '@/navigation/types';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
    return (
        <WelcomeFrame
            message="Your program and your care team, close by."
            banner={<OfflineBanner />}
            onGetHelp={() => navigation.navigate('Help')}
        >
            <SignOutNotice />
            <SignInForm />
            <Button
                variant="secondary"
                icon="mail-open-outline"
                label="Use my invite link"
                onPress={() => navigation.navigate('InviteLink')}
            />
        </WelcomeFrame>
    );
}
