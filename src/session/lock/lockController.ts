import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppStateStatus } from '@/services/types/appState';
import type { BiometricResult } from '@/services/types/biometrics';
import type { Services } from '@/services/types/services';
import { checkUnlockPassword, type LockSession, type PasswordCheck } from './checkUnlockPassword';
import { createLockStorage } from './lockStorage';

export const LOCK_TIMEOUT_MINUTES = 5;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;

interface LockState {
    status: 'loading' | 'locked' | 'unlocked';
    isEnabled: boolean;
    /** False from a cold start until the first unlock. */
    hasUnlocked: boolean;
    /** In this store so that a resume removes the cover and locks in one render. */
    isForeground: boolean;
}

export interface LockController {
    store: StoreApi<LockState>;
    /** Loads the setting and follows the app's state, until the returned function is called. */
    start(): () => void;
    /** Rejects unless the server accepts `password`. */
    enable(password: string): Promise<void>;
    disable(): Promise<void>;
    unlockWithBiometrics(): Promise<BiometricResult>;
    unlockWithPassword(password: string): Promise<PasswordCheck>;
}

export function createLockController(services: Services, session: LockSession): LockController {
    const { appState, biometrics, clock, privacyCover } = services;
    const storage = createLockStorage(services);
    const store = createStore<LockState>(() => ({
        status: 'loading',
        isEnabled: false,
        hasUnlocked: false,
        isForeground: true,
    }));
    let backgroundTime: number | null = null;

    function handleAppState(state: AppStateStatus): void {
        // Not from `inactive`, which the biometric prompt itself causes.
        if (state === 'background') {
            backgroundTime ??= clock.getTime();
        }
        if (state !== 'active') {
            store.setState({ isForeground: false });
            return;
        }
        const elapsedMs = backgroundTime === null ? 0 : clock.getTime() - backgroundTime;
        const hasTimedOut = elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
        backgroundTime = null;
        store.setState(({ isEnabled, status }) => ({
            isForeground: true,
            status: isEnabled && hasTimedOut ? 'locked' : status,
        }));
    }

    async function loadSetting(): Promise<void> {
        // An unreadable setting counts as on.
        const isEnabled = await storage.isEnabledFor(session.userId).catch(() => true);
        const isLocked = isEnabled && session.isRestored;
        store.setState({
            isEnabled,
            status: isLocked ? 'locked' : 'unlocked',
            hasUnlocked: !isLocked,
        });
    }

    function unlock(): void {
        store.setState({ status: 'unlocked', hasUnlocked: true });
        // If this write fails, the worst result is an earlier delay at the next wrong password.
        storage.clearFailures().catch(() => undefined);
    }

    return {
        store,
        start() {
            void loadSetting();
            // LockGate draws its own cover as well, so a failure here is not fatal.
            privacyCover.enable().catch(() => undefined);
            handleAppState(appState.getState());
            return appState.subscribe(handleAppState);
        },
        async enable(password) {
            await session.api.POST('/me/password/confirm', { body: { password } });
            await storage.saveVerifier(password);
            await storage.enableFor(session.userId);
            store.setState({ isEnabled: true });
        },
        async disable() {
            await storage.disableFor(session.userId);
            store.setState({ isEnabled: false });
        },
        async unlockWithBiometrics() {
            const result = await biometrics.authenticate('Unlock Handrail');
            if (result === 'success') {
                unlock();
            }
            return result;
        },
        async unlockWithPassword(password) {
            const check = await checkUnlockPassword(services, session, password);
            if (check.outcome === 'correct') {
                unlock();
            }
            return check;
        },
    };
}
