import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
    /** Must be false by the time a successful save leaves the screen. */
    hasUnsavedChanges: boolean;
}

/** Asks before leaving a form that keeps no draft. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps): ReactElement {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

    function discardChanges(): void {
        setBlockedAction(null);
        if (blockedAction) {
            navigation.dispatch(blockedAction);
        }
    }

    return (
        <ConfirmDialog
            isVisible={blockedAction !== null}
            title="Discard your changes?"
            message="They haven’t been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={discardChanges}
            onCancel={() => setBlockedAction(null)}
        />
    );
}
