export interface FieldError {
    field: string;
    message: string;
}

/** The server answered with a refusal or a failure. `code` is the problem's stable code. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: string;
    readonly fieldErrors: FieldError[];
    /** The whole problem document, for problems with extension members. */
    readonly problem: unknown;

    constructor(status: number, code: string, fieldErrors: FieldError[] = [], problem?: unknown) {
        super(`Request failed with status ${status} and code ${code}.`);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        this.fieldErrors = fieldErrors;
        this.problem = problem;
    }
}

/** No usable response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {
    constructor(message = 'The server could not be reached.', options?: ErrorOptions) {
        super(message, options);
        this.name = 'NetworkError';
    }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
    return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later without a change. */
export function isTransientError(error: unknown): boolean {
    if (error instanceof ApiError) {
        return error.status >= 500 || error.status === 429 || error.status === 408;
    }
    return error instanceof NetworkError;
}
