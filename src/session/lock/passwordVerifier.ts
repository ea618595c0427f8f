import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Cipher } from '@/services/types/cipher';

const SALT_BYTE_COUNT = 16;
/**
 * Far below a server's count, because Hermes runs this in an interpreter while the user waits. The
 * verifier's main protections are the secure store and the attempt limit.
 */
const ITERATION_COUNT = 5_000;

export interface PasswordVerifier {
    salt: string;
    iterationCount: number;
    hash: string;
}

async function deriveHash(password: string, salt: string, iterationCount: number): Promise<string> {
    // Normalized as on the server, so that both accept the same spellings.
    return bytesToHex(
        await pbkdf2Async(sha256, password.normalize('NFKC'), salt, { c: iterationCount }),
    );
}

export async function createPasswordVerifier(
    cipher: Cipher,
    password: string,
): Promise<PasswordVerifier> {
    const salt = bytesToHex(cipher.getRandomBytes(SALT_BYTE_COUNT));
    return {
        salt,
        iterationCount: ITERATION_COUNT,
        hash: await deriveHash(password, salt, ITERATION_COUNT),
    };
}

export async function matchesVerifier(
    { salt, iterationCount, hash }: PasswordVerifier,
    password: string,
): Promise<boolean> {
    return (await deriveHash(password, salt, iterationCount)) === hash;
}
