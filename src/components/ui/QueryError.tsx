import type { ReactElement } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { InlineError } from './InlineError';
import { LoadFailure } from './LoadFailure';

/** The part of a TanStack Query result that decides which state a screen shows. */
export interface QueryStatus<Data = unknown> {
    data: Data | undefined;
    isError: boolean;
    isFetching: boolean;
    refetch: () => Promise<unknown>;
}

interface QueryErrorProps {
    query: QueryStatus;
    /** Completes "We couldn’t load …", for example "your history". */
    subject: string;
    /** True where nothing else would fill the screen while `query` has no data. */
    isFullScreen?: boolean;
}

/** Renders nothing while offline, when the offline banner already explains the failure. */
export function QueryError({
    query,
    subject,
    isFullScreen = false,
}: QueryErrorProps): ReactElement | null {
    const isOnline = useIsOnline();
    if (!query.isError || !isOnline) {
        return null;
    }
    const ErrorView = isFullScreen && query.data === undefined ? LoadFailure : InlineError;
    return (
        <ErrorView
            message={`We couldn’t ${query.data === undefined ? 'load' : 'refresh'} ${subject}.`}
            isRetrying={query.isFetching}
            onRetry={() => void query.refetch()}
        />
    );
}
