/** AES-256-GCM and secure random values. Keys and ciphertexts are opaque strings. */
export interface Cipher {
    generateKey(): Promise<string>;
    encrypt(plaintext: string, key: string): Promise<string>;
    /** Rejects when `ciphertext` was altered or was encrypted under another `key`. */
    decrypt(ciphertext: string, key: string): Promise<string>;
    createUuid(): string;
    getRandomBytes(byteCount: number): Uint8Array;
}
