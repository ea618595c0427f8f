import type { Cipher } from '@/services/types/cipher';

const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;

function encodeBase64(bytes: Uint8Array): string {
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
    return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Real AES-GCM on the Web Crypto API, which browsers and Node both provide. */
export function createWebCryptoCipher(webCrypto: Crypto = globalThis.crypto): Cipher {
    function getRandomBytes(byteCount: number): Uint8Array<ArrayBuffer> {
        return webCrypto.getRandomValues(new Uint8Array(byteCount));
    }

    function importKey(key: string): Promise<CryptoKey> {
        return webCrypto.subtle.importKey('raw', decodeBase64(key), 'AES-GCM', false, [
            'encrypt',
            'decrypt',
        ]);
    }

    return {
        getRandomBytes,
        createUuid: () => webCrypto.randomUUID(),
        generateKey: async () => encodeBase64(getRandomBytes(KEY_BYTE_COUNT)),
        async encrypt(plaintext, key) {
            const iv = getRandomBytes(IV_BYTE_COUNT);
            const encrypted = await webCrypto.subtle.encrypt(
                { name: 'AES-GCM', iv },
                await importKey(key),
                new TextEncoder().encode(plaintext),
            );
            // IV_BYTE_COUNT is a multiple of 3, so the two parts join into one valid base64 string.
            return encodeBase64(iv) + encodeBase64(new Uint8Array(encrypted));
        },
        async decrypt(ciphertext, key) {
            const bytes = decodeBase64(ciphertext);
            const decrypted = await webCrypto.subtle.decrypt(
                { name: 'AES-GCM', iv: bytes.slice(0, IV_BYTE_COUNT) },
                await importKey(key),
                bytes.slice(IV_BYTE_COUNT),
            );
            return new TextDecoder().decode(new Uint8Array(decrypted));
        },
    };
}
