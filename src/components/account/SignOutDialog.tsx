import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useSession } from '@/hooks/useSession';
import { getErrorMessage } from '@/utils/errorMessages';
import { formatCount } from '@/utils/text';

interface SignOutDialogProps {
    isVisible: boolean;
    /** Shown when there are no unsent writes to warn about. */
    message: string;
    onCancel: () => void;
}

export function SignOutDialog({ isVisible, message, onCancel }: SignOutDialogProps): ReactElement {
    const { signOut } = useSession();
    const unsentCount = useOutboxEntries().length;
    const mutation = useMutation({ mutationFn: () => signOut() });
    const hasUnsentWrites = unsentCount > 0;

    return (
        <ConfirmDialog
            isVisible={isVisible}
            isDestructive
            title={
                hasUnsentWrites ? `${formatCount(unsentCount, 'change')} not sent yet` : 'Sign out?'
            }
            message={
                hasUnsentWrites
                    ? 'What you saved stays safely on this phone, but it won’t be sent until you sign in here again.'
                    : message
            }
            confirmLabel={hasUnsentWrites ? 'Sign out anyway' : 'Sign out'}
            cancelLabel="Stay signed in"
            isLoading={mutation.isPending}
            errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined}
            onConfirm={() => mutation.mutate()}
            onCancel={onCancel}
        />
    );
}
