import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same accented character in different ways, so passwords are normalized.

/** Hashes with the library's defaults: Argon2id, 19 MiB, two iterations. */
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
    return verify(passwordHash, password.normalize('NFKC'));
}
