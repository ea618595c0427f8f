import type { Services } from '@/services/types/services';
import { createPasswordVerifier, type PasswordVerifier } from './passwordVerifier';

/** One key a user, because several people can take turns on one phone. */
const SETTING_KEY_PREFIX = 'lockEnabled.';
const VERIFIER_KEY = 'lockVerifier';
const FAILURES_KEY = 'lockFailures';

interface Failures {
    count: number;
    lastTime: number;
}

/** Everything that the lock keeps in the secure store. */
export interface LockStorage {
    /** The setting outlives a sign-out, so that an expired session does not turn the lock off. */
    isEnabledFor(userId: string): Promise<boolean>;
    enableFor(userId: string): Promise<void>;
    disableFor(userId: string): Promise<void>;
    getVerifier(): Promise<PasswordVerifier | null>;
    saveVerifier(password: string): Promise<void>;
    /** Replaces the verifier if the lock of `userId` is on. It never rejects. */
    refreshVerifier(userId: string, password: string): Promise<void>;
    removeVerifier(): Promise<void>;
    getFailures(): Promise<Failures | null>;
    setFailures(failures: Failures): Promise<void>;
    clearFailures(): Promise<void>;
}

export function createLockStorage({
    secureStorage,
    cipher,
}: Pick<Services, 'secureStorage' | 'cipher'>): LockStorage {
    async function readValue<TValue>(key: string): Promise<TValue | null> {
        return JSON.parse((await secureStorage.getItem(key)) ?? 'null') as TValue | null;
    }

    const storage: LockStorage = {
        isEnabledFor: async (userId) => (await readValue(SETTING_KEY_PREFIX + userId)) === true,
        enableFor: (userId) => secureStorage.setItem(SETTING_KEY_PREFIX + userId, 'true'),
        async disableFor(userId) {
            await storage.removeVerifier();
            await secureStorage.removeItem(SETTING_KEY_PREFIX + userId);
        },
        getVerifier: () => readValue(VERIFIER_KEY),
        async saveVerifier(password) {
            const verifier = await createPasswordVerifier(cipher, password);
            await secureStorage.setItem(VERIFIER_KEY, JSON.stringify(verifier));
        },
        async refreshVerifier(userId, password) {
            try {
                await storage.removeVerifier();
                if (await storage.isEnabledFor(userId)) {
                    await storage.saveVerifier(password);
                }
            } catch {
                // The next password unlock asks the server, and then stores the verifier.
            }
        },
        async removeVerifier() {
            await secureStorage.removeItem(VERIFIER_KEY);
            await storage.clearFailures();
        },
        getFailures: () => readValue(FAILURES_KEY),
        setFailures: (failures) => secureStorage.setItem(FAILURES_KEY, JSON.stringify(failures)),
        clearFailures: () => secureStorage.removeItem(FAILURES_KEY),
    };
    return storage;
}
