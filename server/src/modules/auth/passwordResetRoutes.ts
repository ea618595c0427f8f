import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { emailSchema } from '../../http/fields.ts';
import { ProblemError } from '../../http/problem.ts';
import { definePublicRoute } from '../../http/route.ts';
import { hashPassword } from '../../utils/passwords.ts';
import { hashToken } from '../../utils/tokens.ts';
import { getUser } from '../me/queries.ts';
import { sendPasswordResetMailJob } from './jobs.ts';
import { countAttempt, getAddressSubject, resetCounter } from './rateLimits.ts';
import { linkTokenSchema, newPasswordSchema, sessionSchema } from './schemas.ts';
import { createSession } from './sessions.ts';

function getResetAccount(
    db: Database,
    token: string,
    now: Date,
): Promise<{ userId: string; email: string; organizationName: string }> {
    return db
        .selectFrom('passwordResetTokens')
        .innerJoin('users', 'users.id', 'passwordResetTokens.userId')
        .innerJoin('organizations', 'organizations.id', 'users.orgId')
        .select(['userId', 'email', 'name as organizationName'])
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '>', now.toISOString())
        .where('status', '=', 'active')
        .executeTakeFirstOrThrow(
            () => new ProblemError(410, 'reset_link_invalid', 'token is unknown, used or expired.'),
        );
}

export const requestPasswordResetRoute = definePublicRoute({
    operationId: 'requestPasswordReset',
    summary: 'Email a reset link for each account of an email; the answer is the same without one',
    method: 'post',
    path: '/auth/password-reset',
    body: z.object({ email: emailSchema }),
    async handler({ body, address, dependencies: { ownerDb, ownerPool } }) {
        await countAttempt(ownerPool, [
            { limitName: 'resetByEmail', subject: body.email },
            { limitName: 'resetByAddress', subject: getAddressSubject(address) },
        ]);
        // One statement with or without an account, and no mail inside the request.
        await sql`
            SELECT enqueue_job(${sendPasswordResetMailJob.name}, json_build_object('userId', id))
            FROM users WHERE email = ${body.email} AND status = 'active'`.execute(ownerDb);
    },
});

export const lookUpPasswordResetRoute = definePublicRoute({
    operationId: 'lookUpPasswordReset',
    summary: 'Name the account of a reset token, without using it',
    method: 'post',
    path: '/auth/password-reset/lookup',
    body: z.object({ token: linkTokenSchema }),
    response: z
        .object({ organizationName: z.string(), email: z.string() })
        .meta({ id: 'PasswordResetPreview' }),
    async handler({ body, now, dependencies: { ownerDb } }) {
        const { organizationName, email } = await getResetAccount(ownerDb, body.token, now);
        return { organizationName, email };
    },
});

export const completePasswordResetRoute = definePublicRoute({
    operationId: 'completePasswordReset',
    summary: 'Set a new password, revoke every session, and create a new one',
    method: 'post',
    path: '/auth/password-reset/complete',
    body: z.object({ token: linkTokenSchema, password: newPasswordSchema }),
    response: sessionSchema,
    async handler({ body, now, dependencies: { ownerDb, ownerPool } }) {
        const { userId, email } = await getResetAccount(ownerDb, body.token, now);
        const passwordHash = await hashPassword(body.password);
        await resetCounter(ownerPool, { limitName: 'loginByEmail', subject: email });
        await resetCounter(ownerPool, { limitName: 'confirmationByUser', subject: userId });

        return ownerDb.transaction().execute(async (db) => {
            await db
                .selectFrom('credentials')
                .select('userId')
                .where('userId', '=', userId)
                .forUpdate()
                .execute();
            // Checked again under the lock: a concurrent change deletes the user's reset tokens.
            await getResetAccount(db, body.token, now);
            await db
                .updateTable('credentials')
                .set({ passwordHash })
                .where('userId', '=', userId)
                .execute();
            await db.deleteFrom('sessions').where('userId', '=', userId).execute();
            return { token: await createSession(db, userId, now), user: await getUser(db, userId) };
        });
    },
});
