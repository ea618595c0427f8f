import type { ReactElement } from 'react';
import { hasErrorCode, isTransientError } from '@/api/errors';
import { InlineError } from '@/components/ui/InlineError';
import { getErrorMessage } from '@/utils/errorMessages';
import {
    ACCOUNT_ERROR_MESSAGES,
    formatThrottleMessage,
    getFieldErrorMessage,
} from './accountErrors';
import { getLinkProblem } from './linkProblems';

interface SubmitErrorProps {
    error: unknown;
    onRetry: () => void;
}

/** Shows an account form's `error`, unless one of its fields does. */
export function SubmitError({ error, onRetry }: SubmitErrorProps): ReactElement | null {
    if (!error || getFieldErrorMessage(error, 'email') || getFieldErrorMessage(error, 'password')) {
        return null;
    }
    if (hasErrorCode(error, 'too_many_attempts')) {
        const { retryAfterSeconds } = error.problem as { retryAfterSeconds: number };
        return <InlineError message={formatThrottleMessage(retryAfterSeconds * 1000)} />;
    }
    return (
        <InlineError
            message={getLinkProblem(error)?.title ?? getErrorMessage(error, ACCOUNT_ERROR_MESSAGES)}
            onRetry={isTransientError(error) ? onRetry : undefined}
        />
    );
}
