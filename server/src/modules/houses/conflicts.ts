import { isConstraintViolation } from '../../db/errors.ts';
import { ProblemError } from '../../http/problem.ts';

/** Throws a 409 for a violated house constraint, and any other error unchanged. */
export function rethrowHouseConflict(error: unknown): never {
    if (isConstraintViolation(error, 'houses_name_key')) {
        throw new ProblemError(409, 'house_name_taken', 'Another house already has this name.');
    }
    if (isConstraintViolation(error, 'users_house_fkey')) {
        throw new ProblemError(409, 'house_not_empty', 'The house has invited or active users.');
    }
    throw error;
}
