import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonRows } from './SkeletonRows';

interface QueryFallbackProps {
    isError: boolean;
    subject: string;
    skeleton?: ReactNode;
}

/** Stands in for the content of a query that has no data. */
export function QueryFallback({
    isError,
    subject,
    skeleton = <SkeletonRows />,
}: QueryFallbackProps): ReactElement | null {
    const isOnline = useIsOnline();
    if (!isOnline) {
        return (
            <EmptyState
                isCompact
                icon="cloud-offline-outline"
                tone="warning"
                title="No connection"
                message={`We’ll load ${subject} when you’re back online.`}
            />
        );
    }
    return isError ? null : <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
