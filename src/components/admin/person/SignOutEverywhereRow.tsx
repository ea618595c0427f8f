import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/useToast';
import { useSignOutPerson } from '@/hooks/mutations/usePersonMutations';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';

interface SignOutEverywhereRowProps {
    person: Schemas['Person'];
}

export function SignOutEverywhereRow({ person }: SignOutEverywhereRowProps): ReactElement {
    const showToast = useToast();
    const signOut = useSignOutPerson(person.id);

    async function signOutPerson(): Promise<void> {
        await signOut.mutateAsync();
        showToast('Signed out everywhere');
    }

    return (
        <ConfirmedAction
            title={`Sign ${person.displayName} out?`}
            message="Each of their phones signs out the next time it connects. They can sign in again with their password."
            confirmLabel="Sign them out"
            isDestructive={false}
            formatError={getAdminErrorMessage}
            onConfirm={signOutPerson}
        >
            {(openDialog) => (
                <Row
                    icon="log-out-outline"
                    title="Sign out everywhere"
                    subtitle="For a lost or stolen phone"
                    hasChevron={false}
                    onPress={openDialog}
                />
            )}
        </ConfirmedAction>
    );
}
