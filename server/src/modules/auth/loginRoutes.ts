import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { UserStatus } from '../../db/generatedTypes.ts';
import { emailSchema, idSchema } from '../../http/fields.ts';
import { ProblemError } from '../../http/problem.ts';
import { ALL_ROLES } from '../../http/roles.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { hashPassword, verifyPassword } from '../../utils/passwords.ts';
import { getUser } from '../me/queries.ts';
import { getAddressSubject, throttleFailures } from './rateLimits.ts';
import { passwordSchema, sessionSchema } from './schemas.ts';
import { createSession } from './sessions.ts';

const loginSchema = z.object({
    email: emailSchema,
    password: passwordSchema,
    organizationId: idSchema.optional(),
});

interface Account {
    userId: string;
    status: UserStatus;
    passwordHash: string;
    orgId: string;
    organizationName: string;
}

// Verified when an email has no account, so that the response time does not tell.
const dummyHashPromise = hashPassword(randomUUID());

function createInvalidCredentialsError(): ProblemError {
    return new ProblemError(401, 'invalid_credentials', 'email and password match no account.');
}

/** Returns the accounts that email and password open, or undefined when there is none. */
async function findMatchingAccounts(
    ownerDb: Database,
    { email, password, organizationId }: z.infer<typeof loginSchema>,
): Promise<Account[] | undefined> {
    const accounts = await ownerDb
        .selectFrom('users')
        .innerJoin('credentials', 'credentials.userId', 'users.id')
        .innerJoin('organizations', 'organizations.id', 'users.orgId')
        .select(['userId', 'status', 'passwordHash', 'orgId', 'name as organizationName'])
        .where('email', '=', email)
        .$if(organizationId !== undefined, (query) => query.where('orgId', '=', organizationId!))
        .orderBy('name')
        .execute();
    const hashes =
        accounts.length > 0
            ? accounts.map(({ passwordHash }) => passwordHash)
            : [await dummyHashPromise];
    const results = await Promise.all(hashes.map((hash) => verifyPassword(hash, password)));
    const matches = accounts.filter((_account, index) => results[index]);
    return matches.length > 0 ? matches : undefined;
}

function selectAccount(matches: Account[]): Account {
    const activeAccounts = matches.filter(({ status }) => status === 'active');
    if (activeAccounts.length > 1) {
        throw new ProblemError(
            409,
            'organization_required',
            'Send one of organizations as organizationId.',
            {
                organizations: activeAccounts.map(({ orgId, organizationName }) => ({
                    id: orgId,
                    name: organizationName,
                })),
            },
        );
    }
    if (activeAccounts[0] === undefined) {
        throw new ProblemError(401, 'account_deactivated', 'The account is deactivated.');
    }
    return activeAccounts[0];
}

export const logInRoute = definePublicRoute({
    operationId: 'logIn',
    summary: 'Create a session from an email and a password',
    method: 'post',
    path: '/auth/login',
    body: loginSchema,
    response: sessionSchema,
    async handler({ body, now, address, dependencies: { ownerDb, ownerPool } }) {
        const matches = await throttleFailures(
            ownerPool,
            [
                { limitName: 'loginByEmail', subject: body.email },
                { limitName: 'loginByAddress', subject: getAddressSubject(address) },
            ],
            () => findMatchingAccounts(ownerDb, body),
        );
        if (matches === undefined) {
            throw createInvalidCredentialsError();
        }
        const { userId, passwordHash } = selectAccount(matches);

        return ownerDb.transaction().execute(async (db) => {
            // A concurrent password change either fails this check or waits and revokes the session.
            await db
                .selectFrom('credentials')
                .select('userId')
                .where('userId', '=', userId)
                .where('passwordHash', '=', passwordHash)
                .forShare()
                .executeTakeFirstOrThrow(createInvalidCredentialsError);
            return { token: await createSession(db, userId, now), user: await getUser(db, userId) };
        });
    },
});

export const logOutRoute = defineRoute({
    operationId: 'logOut',
    summary: "Revoke the caller's session",
    method: 'post',
    path: '/auth/logout',
    roles: ALL_ROLES,
    async handler({ db, caller }) {
        await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    },
});
