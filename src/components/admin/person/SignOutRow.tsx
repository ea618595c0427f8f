import { useState, type ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/useToast';
import { useSignOutPerson } from '@/hooks/mutations/usePersonMutations';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';

interface SignOutRowProps {
    person: Schemas['Person'];
}

export function SignOutRow({ person }: SignOutRowProps): ReactElement {
    const showToast = useToast();
    const signOut = useSignOutPerson(person.id);
    const [isConfirming, setIsConfirming] = useState(false);

    function closeDialog(): void {
        setIsConfirming(false);
        signOut.reset();
    }

    function announceSignOut(): void {
        closeDialog();
        showToast('Signed out everywhere');
    }

    return (
        <>
            <Row
                icon="log-out-outline"
                title="Sign out everywhere"
                subtitle="For a lost or stolen phone"
                hasChevron={false}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmDialog
                isVisible={isConfirming}
                title={`Sign ${person.displayName} out?`}
                message="Each of their phones signs out the next time it connects. They can sign in again with their password."
                confirmLabel="Sign them out"
                isLoading={signOut.isPending}
                errorMessage={getAdminErrorMessage(signOut.error)}
                onConfirm={() => signOut.mutate(undefined, { onSuccess: announceSignOut })}
                onCancel={closeDialog}
            />
        </>
    );
}
