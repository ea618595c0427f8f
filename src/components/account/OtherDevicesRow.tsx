import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/useToast';
import { useProfileActions } from '@/hooks/mutations/useProfileActions';
import { getErrorMessage } from '@/utils/errorMessages';

export function OtherDevicesRow(): ReactElement {
    const showToast = useToast();
    const { signOutOtherDevices } = useProfileActions();
    const [isConfirming, setIsConfirming] = useState(false);
    const mutation = useMutation({
        mutationFn: signOutOtherDevices,
        onSuccess: () => {
            setIsConfirming(false);
            showToast('Other devices are signed out');
        },
    });

    function openDialog(): void {
        mutation.reset();
        setIsConfirming(true);
    }

    return (
        <>
            <Row
                icon="phone-portrait-outline"
                title="Sign out other devices"
                onPress={openDialog}
            />
            <ConfirmDialog
                isVisible={isConfirming}
                title="Sign out other devices?"
                message="Every other phone will need your password again. You stay signed in on this one."
                confirmLabel="Sign them out"
                isLoading={mutation.isPending}
                errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined}
                onConfirm={() => mutation.mutate()}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}
