import type { ReactElement } from 'react';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/useToast';
import { useProfileActions } from '@/hooks/mutations/useProfileActions';

export function OtherDevicesRow(): ReactElement {
    const showToast = useToast();
    const { signOutOtherDevices } = useProfileActions();

    async function signOutDevices(): Promise<void> {
        await signOutOtherDevices();
        showToast('Other devices are signed out');
    }

    return (
        <ConfirmedAction
            title="Sign out other devices?"
            message="Every other phone will need your password again. You stay signed in on this one."
            confirmLabel="Sign them out"
            isDestructive={false}
            onConfirm={signOutDevices}
        >
            {(openDialog) => (
                <Row
                    icon="phone-portrait-outline"
                    title="Sign out other devices"
                    onPress={openDialog}
                />
            )}
        </ConfirmedAction>
    );
}
