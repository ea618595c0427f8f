import { createSerialQueue } from '@/utils/serialQueue';
import { StorageError } from './StorageError';
import type { Services } from './types/services';
import type { KeyValueStorage } from './types/storage';

/** One user's encrypted JSON values. Keys are not encrypted, so they hold no personal text. */
export interface UserStorage {
    /** Resolves to undefined when `key` is missing, and rejects when its value is unreadable. */
    getItem<TValue>(key: string): Promise<TValue | undefined>;
    setItem(key: string, value: unknown): Promise<void>;
    removeItem(key: string): Promise<void>;
    getKeys(prefix: string): Promise<string[]>;
    /** Waits for the writes in progress and rejects later ones, which would outlive a sign-out. */
    close(): Promise<void>;
}

function getUserPrefix(userId: string): string {
    return `user.${userId}.`;
}

async function getUserKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
    const userPrefix = getUserPrefix(userId);
    return (await storage.getAllKeys())
        .filter((key) => key.startsWith(userPrefix))
        .map((key) => key.slice(userPrefix.length));
}

/** Removes a user's rows except those under `retainedPrefixes`, and returns how many remain. */
export async function removeUserRows(
    storage: KeyValueStorage,
    userId: string,
    retainedPrefixes: string[],
): Promise<number> {
    const keys = await getUserKeys(storage, userId);
    const removedKeys = keys.filter(
        (key) => !retainedPrefixes.some((prefix) => key.startsWith(prefix)),
    );
    await Promise.all(removedKeys.map((key) => storage.removeItem(getUserPrefix(userId) + key)));
    return keys.length - removedKeys.length;
}

export function createUserStorage(
    { keyValueStorage, cipher }: Pick<Services, 'keyValueStorage' | 'cipher'>,
    userId: string,
    encryptionKey: string,
): UserStorage {
    const userPrefix = getUserPrefix(userId);
    // Encryption is asynchronous, so unqueued writes to one key could land out of order.
    const runInOrder = createSerialQueue();
    let isClosed = false;

    async function runWrite(key: string, write: () => Promise<void>): Promise<void> {
        if (isClosed) {
            throw new StorageError(key, new Error('The user storage is closed.'));
        }
        try {
            await runInOrder(write);
        } catch (error) {
            throw new StorageError(key, error);
        }
    }

    return {
        async getItem<TValue>(key: string) {
            const ciphertext = await runInOrder(() => keyValueStorage.getItem(userPrefix + key));
            return ciphertext === null
                ? undefined
                : (JSON.parse(await cipher.decrypt(ciphertext, encryptionKey)) as TValue);
        },
        setItem: (key, value) =>
            runWrite(key, async () => {
                const ciphertext = await cipher.encrypt(JSON.stringify(value), encryptionKey);
                await keyValueStorage.setItem(userPrefix + key, ciphertext);
            }),
        removeItem: (key) => runWrite(key, () => keyValueStorage.removeItem(userPrefix + key)),
        getKeys: async (prefix) =>
            (await getUserKeys(keyValueStorage, userId)).filter((key) => key.startsWith(prefix)),
        async close() {
            isClosed = true;
            await runInOrder(() => Promise.resolve());
        },
    };
}
