import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useToast } from '@/components/ui/useToast';
import { useBiometricMethod } from '@/hooks/useBiometricMethod';
import { useLockController } from '@/session/lock/LockContext';
import { LOCK_TIMEOUT_MINUTES } from '@/session/lock/lockController';
import { EnableLockForm } from './EnableLockForm';

export function LockSwitchRow(): ReactElement | null {
    const controller = useLockController();
    const isEnabled = useStore(controller.store, (state) => state.isEnabled);
    const method = useBiometricMethod();
    const showToast = useToast();
    const [isEnabling, setIsEnabling] = useState(false);

    // A lock that is still on after the last fingerprint was removed must remain possible to turn off.
    if (method === undefined || (method === null && !isEnabled)) {
        return null;
    }
    const title = `Unlock with ${method?.name ?? 'your password'}`;

    function changeSetting(shouldEnable: boolean): void {
        if (shouldEnable) {
            setIsEnabling(true);
        } else {
            controller
                .disable()
                .catch(() => showToast('We couldn’t turn the lock off. Try again.'));
        }
    }

    return (
        <>
            <SwitchRow
                title={title}
                subtitle={`Locks after ${LOCK_TIMEOUT_MINUTES} minutes away`}
                value={isEnabled}
                onChange={changeSetting}
            />
            <Sheet isVisible={isEnabling} title={title} onClose={() => setIsEnabling(false)}>
                <EnableLockForm onEnabled={() => setIsEnabling(false)} />
            </Sheet>
        </>
    );
}
