import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database.ts';
import { DAY_MS } from '../../utils/durations.ts';
import { createToken } from '../../utils/tokens.ts';
import type { Invite } from './schemas.ts';

export const INVITE_LIFETIME_DAYS = 7;
const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;

export const INVITED_USER_COLUMNS = [
    'users.id as userId',
    'users.orgId',
    'users.email',
    'users.role',
    'users.displayName',
    'users.houseId',
    'users.coachId',
] as const;

export type InvitedUser = Omit<Invite, 'id' | 'status' | 'expiresAt' | 'link'>;

/** The token is in the fragment, which a browser sends to no server and no proxy logs. */
export function createInviteLink(publicUrl: string, token: string): string {
    return `${publicUrl}/invite#${token}`;
}

/** Replaces the pending invite of each user with a new one. The caller holds the users' row locks. */
export async function issueInvites(
    { db, now, publicUrl }: { db: Database; now: Date; publicUrl: string },
    users: InvitedUser[],
): Promise<Invite[]> {
    const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS).toISOString();
    const rows = users.map((user) => ({ user, id: randomUUID(), ...createToken() }));
    const inviteIds = rows.map(({ id }) => id);
    const userIds = users.map(({ userId }) => userId);

    await sql`
        UPDATE invites SET status = 'revoked'
        WHERE user_id = ANY(${userIds}::uuid[]) AND status = 'pending'`.execute(db);
    await sql`
        INSERT INTO invites (id, user_id, org_id, expires_at, created_at)
        SELECT *, ${expiresAt}::timestamptz, ${now}::timestamptz
        FROM unnest(
            ${inviteIds}::uuid[], ${userIds}::uuid[], ${users.map(({ orgId }) => orgId)}::uuid[]
        )`.execute(db);
    await sql`
        INSERT INTO invite_tokens (invite_id, token_hash)
        SELECT * FROM unnest(
            ${inviteIds}::uuid[], ${rows.map(({ tokenHash }) => tokenHash)}::text[]
        )`.execute(db);

    return rows.map(({ user, id, token }) => ({
        ...user,
        id,
        status: 'pending',
        expiresAt,
        link: createInviteLink(publicUrl, token),
    }));
}
