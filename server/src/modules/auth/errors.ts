import { ProblemError } from '../../http/problem.ts';

export function createEmailTakenError(): ProblemError {
    return new ProblemError(409, 'email_taken', 'email has an account in this organization.', {
        errors: [{ field: 'email', message: 'Expected an email without an account' }],
    });
}
