import {
    aesDecryptAsync,
    aesEncryptAsync,
    AESEncryptionKey,
    AESSealedData,
    getRandomValues,
    randomUUID,
} from 'expo-crypto';
import type { Cipher } from '../types/cipher';

function decodeBase64(text: string): Uint8Array {
    const binary = atob(text);
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index += 1) {
        bytes[index] = binary.charCodeAt(index);
    }
    return bytes;
}

export const nativeCipher: Cipher = {
    createUuid: () => randomUUID(),
    // expo-crypto's getRandomBytes falls back to Math.random in development builds.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
    async encrypt(plaintext, key) {
        const sealedData = await aesEncryptAsync(
            new TextEncoder().encode(plaintext),
            await AESEncryptionKey.import(key, 'base64'),
        );
        return sealedData.combined('base64');
    },
    async decrypt(ciphertext, key) {
        // On Android, fromCombined takes only bytes, although its type also allows base64.
        const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
        const bytes = await aesDecryptAsync(
            sealedData,
            await AESEncryptionKey.import(key, 'base64'),
            { output: 'bytes' },
        );
        return new TextDecoder().decode(bytes);
    },
};
