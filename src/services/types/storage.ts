/** The keychain or keystore: about 2 KB a value, and keys that match `[\w.-]+`. */
export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** Unencrypted device storage. Personal data goes through `UserStorage` instead. */
export interface KeyValueStorage extends SecureStorage {
    getAllKeys(): Promise<string[]>;
}
