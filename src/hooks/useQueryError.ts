import { NetworkError } from '@/api/errors';
import { useIsOnline } from './useIsOnline';

/** The error to show for `query`. Over cached data, the offline banner already explains one. */
export function useQueryError(query: { data: unknown; error: Error | null }): Error | null {
    const isOnline = useIsOnline();
    const isExplainedByBanner =
        !isOnline && query.error instanceof NetworkError && query.data !== undefined;
    return isExplainedByBanner ? null : query.error;
}
