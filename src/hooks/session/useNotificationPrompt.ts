import { useEffect } from 'react';
import { useIsLocked } from '../useIsLocked';
import { useNotificationPermission } from '../useNotificationPermission';
import { useUserSession } from '../useUserSession';

const PROMPTED_STORAGE_KEY = 'hasPromptedForNotifications';

/** Shows the system's permission prompt when `isDue` turns true, at most once a sign-in. */
export function useNotificationPrompt(isDue: boolean): void {
    const { storage } = useUserSession();
    const { permission, requestPermission } = useNotificationPermission();
    const isLocked = useIsLocked();
    const shouldPrompt = isDue && permission === 'undetermined' && !isLocked;

    useEffect(() => {
        async function promptOnce(): Promise<void> {
            if (!(await storage.getItem<boolean>(PROMPTED_STORAGE_KEY))) {
                await storage.setItem(PROMPTED_STORAGE_KEY, true);
                requestPermission();
            }
        }
        if (shouldPrompt) {
            // After a storage failure, Account and the notification list still offer the prompt.
            promptOnce().catch(() => undefined);
        }
    }, [shouldPrompt, storage, requestPermission]);
}
