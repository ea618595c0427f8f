import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getErrorMessage } from '@/utils/errorMessages';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmedActionProps {
    title: string;
    message: string;
    confirmLabel: string;
    isDestructive?: boolean;
    formatError?: (error: unknown) => string | undefined;
    /** A rejection keeps the dialog open, with the error. */
    onConfirm: () => Promise<unknown> | void;
    /** Renders the control that opens the dialog. */
    children: (openDialog: () => void) => ReactNode;
}

/** An action that runs only after the user confirms it in a dialog. */
export function ConfirmedAction({
    isDestructive = true,
    formatError = getErrorMessage,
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
                isDestructive={isDestructive}
                isVisible={isDialogVisible}
                isLoading={action.isPending}
                errorMessage={action.error ? formatError(action.error) : undefined}
                onConfirm={() => action.mutate()}
                onCancel={() => setIsDialogVisible(false)}
            />
        </>
    );
}
