import pg from 'pg';

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
    return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

// SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient resources
// and operator intervention (statement timeout, shutdown).
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const NETWORK_ERROR_CODES = [
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'EAI_AGAIN',
    'ENOTFOUND',
];
// pg gives its pool-timeout and lost-connection errors no code.
const DRIVER_MESSAGE_PATTERN =
    /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a connection error)/;

/** True when the database is overloaded or unreachable, so that a retry can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
    if (error instanceof pg.DatabaseError) {
        return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
    }
    return (
        error instanceof Error &&
        (NETWORK_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '') ||
            DRIVER_MESSAGE_PATTERN.test(error.message))
    );
}
