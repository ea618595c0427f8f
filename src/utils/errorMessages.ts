import { ApiError, NetworkError } from '@/api/errors';
import { StorageError } from '@/services/StorageError';

/** Text for the user, by problem code. */
export type ErrorMessages = Readonly<Record<string, string>>;

const NETWORK_MESSAGE = 'We couldn’t connect. Check your connection and try again.';
const SERVER_MESSAGE = 'Something went wrong on our side. Try again in a moment.';
const STORAGE_MESSAGE = 'We couldn’t save this on your phone. Free up some space and try again.';
const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE: ErrorMessages = {
    clock_skew: 'Your phone’s clock looks wrong. Check its date and time, then try again.',
};

const MESSAGES_BY_STATUS: Readonly<Record<number, string>> = {
    400: 'Something here isn’t quite right. Check it and try again.',
    401: 'Sign in again to continue.',
    403: 'You don’t have access to this.',
    404: 'This isn’t available any more.',
    409: 'This has changed since you opened it. Refresh and try again.',
    413: 'This is too large to send.',
    422: 'Something here isn’t quite right. Check it and try again.',
    429: 'Too many tries. Wait a few minutes and try again.',
};

/** Words a problem, such as an outbox entry's `failure`. `featureMessages` take precedence. */
export function getProblemMessage(
    { status, code }: { status: number; code: string },
    featureMessages: ErrorMessages = {},
): string {
    return (
        featureMessages[code] ??
        MESSAGES_BY_CODE[code] ??
        MESSAGES_BY_STATUS[status] ??
        (status >= 500 ? SERVER_MESSAGE : FALLBACK_MESSAGE)
    );
}

export function getErrorMessage(error: unknown, featureMessages?: ErrorMessages): string {
    if (error instanceof ApiError) {
        return getProblemMessage(error, featureMessages);
    }
    if (error instanceof NetworkError) {
        return NETWORK_MESSAGE;
    }
    if (error instanceof StorageError) {
        return STORAGE_MESSAGE;
    }
    return FALLBACK_MESSAGE;
}
