import { z } from 'zod';
import { emailSchema, idSchema } from '../../http/fields.ts';
import { ProblemError } from '../../http/problem.ts';
import { ALL_ROLES } from '../../http/roles.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { verifyPassword } from '../../utils/passwords.ts';
import type { FeatureModule } from '../featureModule.ts';
import { getUser } from '../me/queries.ts';
import { userSchema } from '../me/schemas.ts';
import { createSession } from './sessions.ts';

const logIn = definePublicRoute({
    operationId: 'logIn',
    summary: 'Create a session from an email and a password',
    method: 'post',
    path: '/auth/login',
    body: z.object({
        email: emailSchema,
        password: z.string().max(128),
        organizationId: idSchema.optional(),
    }),
    response: z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' }),
    async handler({ body, now, dependencies: { ownerDb } }) {
        const accounts = await ownerDb
            .selectFrom('users')
            .innerJoin('credentials', 'credentials.userId', 'users.id')
            .select(['users.id', 'passwordHash'])
            .where('email', '=', body.email)
            .where('status', '=', 'active')
            .execute();
        for (const { id, passwordHash } of accounts) {
            if (await verifyPassword(passwordHash, body.password)) {
                return {
                    token: await createSession(ownerDb, id, now),
                    user: await getUser(ownerDb, id),
                };
            }
        }
        throw new ProblemError(401, 'invalid_credentials', 'email and password match no account.');
    },
});

const logOut = defineRoute({
    operationId: 'logOut',
    summary: "Revoke the caller's session",
    method: 'post',
    path: '/auth/logout',
    roles: ALL_ROLES,
    async handler({ db, caller }) {
        await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    },
});

export const authModule: FeatureModule = { routes: [logIn, logOut] };
