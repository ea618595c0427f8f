import { isConstraintViolation } from '../../db/errors.ts';
import { ProblemError } from '../../http/problem.ts';

export function createEmailTakenError(): ProblemError {
    return new ProblemError(409, 'email_taken', 'email has an account in this organization.', {
        errors: [{ field: 'email', message: 'Expected an email without an account' }],
    });
}

/** For the catch of a statement that sets users.email. */
export function rethrowEmailConflict(error: unknown): never {
    throw isConstraintViolation(error, 'users_email_key') ? createEmailTakenError() : error;
}
