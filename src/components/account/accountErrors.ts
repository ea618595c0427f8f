import { ApiError, hasErrorCode } from '@/api/errors';
import { formatCount } from '@/utils/text';

export const WRONG_PASSWORD_MESSAGE = 'That password isn’t right. Try again.';

/** Problems that are shown beside their field, instead of above the submit button. */
const FIELD_ERRORS: Record<string, { field: 'email' | 'password'; message: string }> = {
    wrong_password: { field: 'password', message: WRONG_PASSWORD_MESSAGE },
    email_taken: { field: 'email', message: 'This email is already in use. Try another.' },
};

export const ACCOUNT_ERROR_MESSAGES = {
    invalid_credentials: 'That email and password don’t match. Check them and try again.',
    account_deactivated: 'Your program has turned this account off. Ask them if you need it back.',
};

export function getFieldErrorMessage(
    error: unknown,
    field: 'email' | 'password',
): string | undefined {
    if (hasErrorCode(error, 'validation_failed') && field === 'email') {
        const isEmailRefused = error.fieldErrors.some((fieldError) => fieldError.field === field);
        return isEmailRefused ? 'Check this email for a typo.' : undefined;
    }
    const fieldError = error instanceof ApiError ? FIELD_ERRORS[error.code] : undefined;
    return fieldError?.field === field ? fieldError.message : undefined;
}

export function formatThrottleMessage(remainingMs: number): string {
    return `Too many tries. Try again in ${formatCount(Math.ceil(remainingMs / 60_000), 'minute')}.`;
}
