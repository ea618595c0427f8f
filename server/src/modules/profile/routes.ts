import { z } from 'zod';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { emailSchema, nameSchema } from '../../http/fields.ts';
import { ALL_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { hashPassword } from '../../utils/passwords.ts';
import { rethrowEmailConflict } from '../auth/errors.ts';
import { confirmPassword } from '../auth/passwordConfirmation.ts';
import { countAttempt } from '../auth/rateLimits.ts';
import { newPasswordSchema, passwordSchema } from '../auth/schemas.ts';
import { getUser } from '../me/queries.ts';
import { userSchema } from '../me/schemas.ts';

async function deleteOtherSessions({ db, caller }: SessionContext): Promise<void> {
    await db
        .deleteFrom('sessions')
        .where('userId', '=', caller.userId)
        .where('id', '<>', caller.sessionId)
        .execute();
}

export const updateProfileRoute = defineRoute({
    operationId: 'updateProfile',
    summary: "Change the caller's name",
    method: 'patch',
    path: '/me',
    roles: ALL_ROLES,
    body: z.object({ displayName: nameSchema }),
    response: userSchema,
    async handler({ db, caller, body }) {
        await db
            .updateTable('users')
            .set({ displayName: body.displayName })
            .where('id', '=', caller.userId)
            .execute();
        return getUser(db, caller.userId);
    },
});

export const changeEmailRoute = defineRoute({
    operationId: 'changeEmail',
    summary: "Change the caller's email, which revokes their reset links",
    method: 'put',
    path: '/me/email',
    roles: ALL_ROLES,
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: userSchema,
    async handler(context) {
        const { db, caller, body, dependencies } = context;
        // email_taken reveals that an address is in the organization, so probing is limited.
        await countAttempt(dependencies.ownerPool, [
            { limitName: 'emailChangeByUser', subject: caller.userId },
        ]);
        await confirmPassword(context, body.password);
        await db
            .updateTable('users')
            .set({ email: body.email })
            .where('id', '=', caller.userId)
            .execute()
            .catch(rethrowEmailConflict);
        return getUser(db, caller.userId);
    },
});

export const changePasswordRoute = defineRoute({
    operationId: 'changePassword',
    summary: "Change the caller's password, and revoke their other sessions and reset links",
    method: 'put',
    path: '/me/password',
    roles: ALL_ROLES,
    body: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    async handler(context) {
        const { db, caller, body } = context;
        await confirmPassword(context, body.currentPassword);
        await db
            .updateTable('credentials')
            .set({ passwordHash: await hashPassword(body.newPassword) })
            .where('userId', '=', caller.userId)
            .execute();
        await deleteOtherSessions(context);
    },
});

export const confirmPasswordRoute = defineRoute({
    operationId: 'confirmPassword',
    summary: "Check the caller's password, as the app does before it turns its lock on",
    method: 'post',
    path: '/me/password/confirm',
    roles: ALL_ROLES,
    body: z.object({ password: passwordSchema }),
    handler: (context) => confirmPassword(context, context.body.password),
});

export const logOutOtherSessionsRoute = defineRoute({
    operationId: 'logOutOtherSessions',
    summary: 'Revoke every session of the caller except this one',
    method: 'post',
    path: '/auth/logout-others',
    roles: ALL_ROLES,
    handler: deleteOtherSessions,
});
