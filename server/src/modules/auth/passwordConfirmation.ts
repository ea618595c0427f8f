import type { SessionContext } from '../../db/sessionTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ProblemError } from '../../http/problem.ts';
import { verifyPassword } from '../../utils/passwords.ts';
import { throttleFailures } from './rateLimits.ts';

function createWrongPasswordError(): ProblemError {
    // Not a 401, which would sign the app out.
    return new ProblemError(403, 'wrong_password', "password is not the caller's password.");
}

/**
 * Throws a 403 unless password is the caller's, or a 429 after repeated failures. On success the
 * password cannot change until the transaction ends. Call it before taking other locks.
 */
export async function confirmPassword(
    { db, caller, dependencies }: SessionContext & { dependencies: Dependencies },
    password: string,
): Promise<void> {
    const selectCredentials = db
        .selectFrom('credentials')
        .select('passwordHash')
        .where('userId', '=', caller.userId);
    const matchedHash = await throttleFailures(
        dependencies.ownerPool,
        [{ limitName: 'confirmationByUser', subject: caller.userId }],
        async () => {
            const { passwordHash } =
                await selectCredentials.executeTakeFirstOrThrow(createWrongPasswordError);
            return (await verifyPassword(passwordHash, password)) ? passwordHash : undefined;
        },
    );
    if (matchedHash === undefined) {
        throw createWrongPasswordError();
    }
    await selectCredentials
        .where('passwordHash', '=', matchedHash)
        .forUpdate()
        .executeTakeFirstOrThrow(createWrongPasswordError);
}
