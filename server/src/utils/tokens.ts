import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function hashToken(token: string): string {
    return hash('sha256', token);
}

/** Creates a secret for a session or a link. Only tokenHash is ever stored. */
export function createToken(): { token: string; tokenHash: string } {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    return { token, tokenHash: hashToken(token) };
}
