import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { SignOutDialog } from './SignOutDialog';

export function SignOutRow(): ReactElement {
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <Row
                isDestructive
                icon="log-out-outline"
                title="Sign out"
                onPress={() => setIsConfirming(true)}
            />
            <SignOutDialog
                isVisible={isConfirming}
                message="You’ll need your email and password to sign in again."
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}
