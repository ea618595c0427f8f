import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from '../db/errors.ts';
import { createProblemBody, ProblemError } from './problem.ts';

/** Maps any thrown value to the problem that the client gets. */
export function convertToProblem(error: unknown): ProblemError {
    if (error instanceof ProblemError) {
        return error;
    }
    if (isTransientDatabaseError(error)) {
        return new ProblemError(503, 'unavailable', 'The database is overloaded or unreachable.', {
            retryAfterSeconds: 1,
        });
    }
    // Express and its body parser put a 4xx status on the errors that a request causes.
    const { status, limit } = (error ?? {}) as { status?: number; limit?: number };
    if (status === 413) {
        return new ProblemError(413, 'body_too_large', `The request body exceeds ${limit} bytes.`);
    }
    if (status !== undefined && status >= 400 && status < 500) {
        return new ProblemError(
            status,
            'malformed_request',
            'The URL is malformed, or the body is not JSON in UTF-8.',
        );
    }
    return new ProblemError(500, 'internal_error', 'The server failed to process the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, _request, response, _next) => {
        const problem = convertToProblem(error);
        const { status, extensions } = problem;
        if (status >= 500) {
            logger.error({ err: error }, 'Request failed');
        }
        if (status === 401) {
            response.set('WWW-Authenticate', 'Bearer');
        }
        if (extensions.retryAfterSeconds !== undefined) {
            response.set('Retry-After', String(extensions.retryAfterSeconds));
        }
        response.status(status).type('application/problem+json').json(createProblemBody(problem));
    };
}
