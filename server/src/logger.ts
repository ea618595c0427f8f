import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps an error's class, code, stack frames and cause. Its message and detail are dropped,
 * because PostgreSQL, SMTP servers and JSON.parse all quote users' data in them.
 */
function serializeError(error: unknown): Record<string, unknown> {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    const { code, constraint } = error as { code?: unknown; constraint?: unknown };
    const frames = error.stack
        ?.split('\n')
        .slice(error.message.split('\n').length)
        .map((frame) => frame.trim());
    const cause = error.cause === undefined ? undefined : serializeError(error.cause);
    return { type: error.constructor.name, code, constraint, frames, cause };
}

/** The default destination is standard output, written without blocking requests. */
export function createLogger(
    level: string,
    destination: DestinationStream = createDestination({ sync: false }),
): Logger {
    return pino({ level, serializers: { err: serializeError } }, destination);
}
