import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getErrorMessage } from '@/utils/errorMessages';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmedActionProps {
    title: string;
    message: string;
    confirmLabel: string;
    /** A rejection keeps the dialog open, with the error. */
    onConfirm: () => Promise<void> | void;
    /** Renders the control that opens the dialog. */
    children: (openDialog: () => void) => ReactNode;
}

/** A destructive action that asks first. */
export function ConfirmedAction({
    onConfirm,
    children,
    ...dialogProps
}: ConfirmedActionProps): ReactElement {
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const action = useMutation({
        mutationFn: async () => onConfirm(),
        onSuccess: () => setIsDialogVisible(false),
    });

    function openDialog(): void {
        action.reset();
        setIsDialogVisible(true);
    }

    return (
        <>
            {children(openDialog)}
            <ConfirmDialog
                {...dialogProps}
                isDestructive
                isVisible={isDialogVisible}
                isLoading={action.isPending}
                errorMessage={action.error ? getErrorMessage(action.error) : undefined}
                onConfirm={() => action.mutate()}
                onCancel={() => setIsDialogVisible(false)}
            />
        </>
    );
}
