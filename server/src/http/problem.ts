import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });

export const problemSchema = z
    .looseObject({
        type: z.string(),
        title: z.string(),
        status: z.int(),
        code: z.string().meta({ description: 'Stable; clients choose their wording by it.' }),
        detail: z.string(),
        errors: z.array(fieldErrorSchema).optional(),
    })
    .meta({ id: 'Problem', description: 'An RFC 9457 problem.' });

type FieldError = z.infer<typeof fieldErrorSchema>;

interface ProblemExtensions {
    errors?: FieldError[];
    /** Also sent as the Retry-After header. */
    retryAfterSeconds?: number;
    [name: string]: unknown;
}

/** A refusal. Throwing it rolls the request's transaction back and answers with the problem. */
export class ProblemError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        detail: string,
        readonly extensions: ProblemExtensions = {},
    ) {
        super(detail);
    }
}

export function createProblemBody({ status, code, message, extensions }: ProblemError): object {
    return {
        ...extensions,
        type: 'about:blank',
        title: STATUS_CODES[status],
        status,
        code,
        detail: message,
    };
}

/** A record outside the caller's scope gets this same answer as one that does not exist. */
export function createNotFoundError(): ProblemError {
    return new ProblemError(404, 'not_found', 'The resource does not exist.');
}

export function createValidationError(errors: FieldError[]): ProblemError {
    const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
    return new ProblemError(400, 'validation_failed', detail, { errors });
}

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Parses input, or throws a 400 that names each bad field (inputName for the input as a whole). */
export function parseInput<Output>(
    schema: z.ZodType<Output>,
    input: unknown,
    inputName: string,
): Output {
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    throw createValidationError(
        result.error.issues
            .slice(0, MAX_REPORTED_ISSUE_COUNT)
            .map(({ path, message }) => ({ field: path.join('.') || inputName, message })),
    );
}
