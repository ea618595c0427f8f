import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { isTransientError } from '@/api/errors';
import { InlineError } from '@/components/ui/InlineError';
import { getAdminErrorMessage } from '@/utils/admin/adminErrors';

interface MutationErrorProps<TResult, TVariables> {
    mutation: UseMutationResult<TResult, Error, TVariables>;
}

/** Offers Retry only where the same request can succeed later. */
export function MutationError<TResult, TVariables>({
    mutation,
}: MutationErrorProps<TResult, TVariables>): ReactElement | null {
    const message = getAdminErrorMessage(mutation.error);
    if (!mutation.isError || message === undefined) {
        return null;
    }
    return (
        <InlineError
            message={message}
            onRetry={
                isTransientError(mutation.error)
                    ? () => mutation.mutate(mutation.variables)
                    : undefined
            }
        />
    );
}
