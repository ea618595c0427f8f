import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import type { BiometricMethod } from '@/hooks/useBiometricMethod';
import { useLockController } from '@/session/lock/LockContext';

interface BiometricUnlockProps {
    method: BiometricMethod;
    onUsePassword: () => void;
}

export function BiometricUnlock({ method, onUsePassword }: BiometricUnlockProps): ReactElement {
    const controller = useLockController();
    const isForeground = useStore(controller.store, (state) => state.isForeground);
    const hasPromptedRef = useRef(false);
    const {
        mutate: showPrompt,
        data: result,
        isError,
        isPending,
    } = useMutation({
        mutationFn: () => controller.unlockWithBiometrics(),
        onSuccess: (promptResult) => {
            if (promptResult === 'unavailable') {
                onUsePassword();
            }
        },
    });

    // Only once: closing the prompt returns the app to the foreground, which would reopen it.
    useEffect(() => {
        if (isForeground && !hasPromptedRef.current) {
            hasPromptedRef.current = true;
            showPrompt();
        }
    }, [isForeground, showPrompt]);

    return (
        <>
            {(result === 'failed' || isError) && (
                <InlineError message="That didn’t work. Try again, or use your password." />
            )}
            <Button
                icon={method.icon}
                label={`Unlock with ${method.name}`}
                isLoading={isPending}
                onPress={showPrompt}
            />
            <Button variant="secondary" label="Use password" onPress={onUsePassword} />
        </>
    );
}
