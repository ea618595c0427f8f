import type { Services } from '@/services/types/services';
import { createSerialQueue } from '@/utils/serialQueue';

const INSTALL_MARKER_KEY = 'installMarker';
const CREDENTIALS_KEY = 'credentials';
const ENCRYPTION_KEYS_KEY = 'encryptionKeys';
const PENDING_LOGOUTS_KEY = 'pendingLogouts';
/** Keeps the list within the secure store's limit of about 2 KB a value. */
const MAXIMUM_PENDING_LOGOUT_COUNT = 10;

export interface Credentials {
    userId: string;
    token: string;
}

/** Everything that the session keeps in the secure store. */
export interface CredentialStore {
    /** iOS keeps secure values across a reinstall, but not the marker in ordinary storage. */
    clearPreviousInstall(): Promise<void>;
    getCredentials(): Promise<Credentials | null>;
    setCredentials(credentials: Credentials): Promise<void>;
    removeCredentials(): Promise<void>;
    getOrCreateEncryptionKey(userId: string): Promise<string>;
    removeEncryptionKey(userId: string): Promise<void>;
    getPendingLogouts(): Promise<Credentials[]>;
    addPendingLogout(credentials: Credentials): Promise<void>;
    removePendingLogout(token: string): Promise<void>;
}

export function createCredentialStore({
    secureStorage,
    keyValueStorage,
    cipher,
}: Pick<Services, 'secureStorage' | 'keyValueStorage' | 'cipher'>): CredentialStore {
    const runInOrder = createSerialQueue();

    async function readValue<TValue>(key: string, defaultValue: TValue): Promise<TValue> {
        const json = await secureStorage.getItem(key);
        return json === null ? defaultValue : (JSON.parse(json) as TValue);
    }

    function updateValue<TValue>(
        key: string,
        defaultValue: TValue,
        update: (value: TValue) => TValue,
    ): Promise<void> {
        return runInOrder(async () =>
            secureStorage.setItem(key, JSON.stringify(update(await readValue(key, defaultValue)))),
        );
    }

    const store: CredentialStore = {
        async clearPreviousInstall() {
            if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) !== null) {
                return;
            }
            const credentials = await store.getCredentials();
            if (credentials) {
                await store.addPendingLogout(credentials);
            }
            await store.removeCredentials();
            await secureStorage.removeItem(ENCRYPTION_KEYS_KEY);
            await keyValueStorage.setItem(INSTALL_MARKER_KEY, '1');
        },
        getCredentials: () => readValue<Credentials | null>(CREDENTIALS_KEY, null),
        setCredentials: (credentials) =>
            secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
        removeCredentials: () => secureStorage.removeItem(CREDENTIALS_KEY),
        async getOrCreateEncryptionKey(userId) {
            const storedKey = (await readValue<Record<string, string>>(ENCRYPTION_KEYS_KEY, {}))[
                userId
            ];
            if (storedKey) {
                return storedKey;
            }
            const key = await cipher.generateKey();
            await updateValue(ENCRYPTION_KEYS_KEY, {}, (keys) => ({ ...keys, [userId]: key }));
            return key;
        },
        removeEncryptionKey: (userId) =>
            updateValue(ENCRYPTION_KEYS_KEY, {}, (keys) =>
                Object.fromEntries(Object.entries(keys).filter(([id]) => id !== userId)),
            ),
        getPendingLogouts: () => readValue<Credentials[]>(PENDING_LOGOUTS_KEY, []),
        addPendingLogout: (credentials) =>
            updateValue<Credentials[]>(PENDING_LOGOUTS_KEY, [], (logouts) =>
                [...logouts, credentials].slice(-MAXIMUM_PENDING_LOGOUT_COUNT),
            ),
        removePendingLogout: (token) =>
            updateValue<Credentials[]>(PENDING_LOGOUTS_KEY, [], (logouts) =>
                logouts.filter((logout) => logout.token !== token),
            ),
    };
    return store;
}
