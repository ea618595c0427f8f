import { nativeCipher } from './cipher';

// expo-crypto's own Web Crypto implementation takes the place of its native module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
    jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

it('decrypts what it encrypted', async () => {
    const key = await nativeCipher.generateKey();
    expect(await nativeCipher.decrypt(await nativeCipher.encrypt('día 🙂', key), key)).toBe(
        'día 🙂',
    );
});

it('rejects another key', async () => {
    const ciphertext = await nativeCipher.encrypt('text', await nativeCipher.generateKey());
    await expect(
        nativeCipher.decrypt(ciphertext, await nativeCipher.generateKey()),
    ).rejects.toBeDefined();
});
