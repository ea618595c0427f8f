import type { Database } from '../../db/database.ts';
import { createToken } from '../../utils/tokens.ts';

/** Creates a session for userId and returns its token. */
export async function createSession(ownerDb: Database, userId: string, now: Date): Promise<string> {
    const { token, tokenHash } = createToken();
    await ownerDb
        .insertInto('sessions')
        .values({ tokenHash, userId, createdAt: now, lastUsedAt: now })
        .execute();
    return token;
}
