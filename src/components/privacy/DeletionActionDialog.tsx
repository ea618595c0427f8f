import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/useToast';
import { useDeletionAction, type DeletionAction } from '@/hooks/mutations/useDeletionAction';
import { getErrorMessage } from '@/utils/errorMessages';
import { DELETION_ERROR_MESSAGES } from './deletionErrors';

const WORDING = {
    open: {
        formatTitle: (owner: string) => `Delete ${owner} data?`,
        message:
            'We’ll email them a link to cancel, then delete their account and data in 30 days. The wait can’t be shortened. Reactivating them cancels it.',
        confirmLabel: 'Schedule deletion',
        cancelLabel: 'Cancel',
        toast: 'Deletion scheduled',
    },
    complete: {
        formatTitle: (owner: string) => `Delete ${owner} data now?`,
        message:
            'They asked for this. Their account and data will be deleted straight away, and they’ll no longer be able to cancel or export. This can’t be undone.',
        confirmLabel: 'Delete permanently',
        cancelLabel: 'Cancel',
        toast: 'Deletion started',
    },
    withdraw: {
        formatTitle: (owner: string) => `Keep ${owner} data?`,
        message: 'This cancels the deletion. Scheduling it again starts a new 30-day wait.',
        confirmLabel: 'Keep their data',
        cancelLabel: 'Not now',
        toast: 'Deletion cancelled',
    },
};

interface DeletionActionDialogProps {
    action: DeletionAction;
    /** The person's name, when the screen lists several people. */
    displayName?: string;
    onClose: () => void;
}

/** Mount it to show it. */
export function DeletionActionDialog({
    action,
    displayName,
    onClose,
}: DeletionActionDialogProps): ReactElement {
    const mutation = useDeletionAction();
    const showToast = useToast();
    const { toast, formatTitle, ...wording } = WORDING[action.type];

    function finishAction(): void {
        showToast(toast);
        onClose();
    }

    return (
        <ConfirmDialog
            {...wording}
            isVisible
            title={formatTitle(displayName ? `${displayName}’s` : 'this person’s')}
            isDestructive={action.type !== 'withdraw'}
            isLoading={mutation.isPending}
            errorMessage={
                mutation.error
                    ? getErrorMessage(mutation.error, DELETION_ERROR_MESSAGES)
                    : undefined
            }
            onConfirm={() => mutation.mutate(action, { onSuccess: finishAction })}
            onCancel={onClose}
        />
    );
}
