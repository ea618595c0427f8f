import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { emailSchema, nameSchema } from '../../http/fields.ts';
import { ProblemError } from '../../http/problem.ts';
import { definePublicRoute } from '../../http/route.ts';
import { hashPassword } from '../../utils/passwords.ts';
import { hashToken } from '../../utils/tokens.ts';
import { rethrowEmailConflict } from '../auth/errors.ts';
import { countAttempt } from '../auth/rateLimits.ts';
import { linkTokenSchema, newPasswordSchema, sessionSchema } from '../auth/schemas.ts';
import { createSession } from '../auth/sessions.ts';
import { getUser } from '../me/queries.ts';
import { getDefaultDisplayName } from './createInvites.ts';
import { INVITED_USER_COLUMNS, type InvitedUser } from './issueInvites.ts';
import { invitePreviewSchema } from './schemas.ts';

/** Returns the invite of token with its rows locked, or throws the reason why it is unusable. */
async function lockOpenInvite(
    db: Database,
    token: string,
    now: Date,
): Promise<InvitedUser & { inviteId: string; organizationName: string }> {
    const invite = await db
        .selectFrom('inviteTokens')
        .innerJoin('invites', 'invites.id', 'inviteTokens.inviteId')
        .innerJoin('users', 'users.id', 'invites.userId')
        .innerJoin('organizations', 'organizations.id', 'users.orgId')
        .leftJoin('credentials', 'credentials.userId', 'users.id')
        .select(INVITED_USER_COLUMNS)
        .select([
            'invites.id as inviteId',
            'invites.status',
            'invites.expiresAt',
            'users.status as userStatus',
            'organizations.name as organizationName',
            'credentials.userId as credentialsId',
        ])
        .where('tokenHash', '=', hashToken(token))
        // The user first, in the same order as the administrator's routes.
        .forNoKeyUpdate(['users', 'invites'])
        .executeTakeFirst();
    if (invite === undefined) {
        throw new ProblemError(404, 'invite_unknown', 'token belongs to no invite.');
    }
    // An administrator sees invite links, so one must never replace an existing password.
    if (invite.status === 'accepted' || invite.credentialsId !== null) {
        throw new ProblemError(410, 'invite_used', 'The invite of token was already accepted.');
    }
    if (invite.status === 'revoked' || invite.userStatus !== 'invited') {
        throw new ProblemError(410, 'invite_revoked', 'The invite of token was revoked.');
    }
    if (Date.parse(invite.expiresAt) <= now.getTime()) {
        throw new ProblemError(410, 'invite_expired', 'The invite of token has expired.');
    }
    return invite;
}

export const lookUpInviteRoute = definePublicRoute({
    operationId: 'lookUpInvite',
    summary: 'Describe the invite of a token, without using it',
    method: 'post',
    path: '/invites/lookup',
    body: z.object({ token: linkTokenSchema }),
    response: invitePreviewSchema,
    async handler({ body, now, dependencies: { ownerDb } }) {
        const { organizationName, email, role, displayName } = await lockOpenInvite(
            ownerDb,
            body.token,
            now,
        );
        const hasDisplayName = displayName !== getDefaultDisplayName(email);
        return { organizationName, email, role, displayName: hasDisplayName ? displayName : null };
    },
});

export const acceptInviteRoute = definePublicRoute({
    operationId: 'acceptInvite',
    summary: 'Activate the invited account, and create its first session',
    method: 'post',
    path: '/invites/accept',
    body: z.object({
        token: linkTokenSchema,
        password: newPasswordSchema,
        displayName: nameSchema,
        email: emailSchema.optional(),
    }),
    response: sessionSchema,
    async handler({ body, now, dependencies: { ownerDb, ownerPool } }) {
        // Checked first so that a bad token costs no hashing, and again under the transaction's lock.
        const invitee = await lockOpenInvite(ownerDb, body.token, now);
        const email = body.email ?? invitee.email;
        if (email !== invitee.email) {
            await countAttempt(ownerPool, [
                { limitName: 'emailChangeByUser', subject: invitee.userId },
            ]);
        }
        const passwordHash = await hashPassword(body.password);

        return ownerDb.transaction().execute(async (db) => {
            const { inviteId, userId } = await lockOpenInvite(db, body.token, now);
            await db
                .updateTable('users')
                .set({
                    status: 'active',
                    email,
                    displayName: body.displayName,
                    agreedAt: now,
                    activatedAt: now,
                })
                .where('id', '=', userId)
                .execute()
                .catch(rethrowEmailConflict);
            await db
                .updateTable('invites')
                .set({ status: 'accepted' })
                .where('id', '=', inviteId)
                .execute();
            await db.insertInto('credentials').values({ userId, passwordHash }).execute();
            return { token: await createSession(db, userId, now), user: await getUser(db, userId) };
        });
    },
});
