import type { ReactElement, ReactNode } from 'react';
import { QueryError, type QueryStatus } from './QueryError';
import { QueryFallback } from './QueryFallback';

interface QueryContentProps<Data> {
    query: QueryStatus<Data>;
    /** Completes "We couldn’t load …", for example "your goals". */
    subject: string;
    skeleton?: ReactNode;
    /** True where nothing else would fill the screen while `query` has no data. */
    isFullScreen?: boolean;
    children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
    query,
    subject,
    skeleton,
    isFullScreen,
    children,
}: QueryContentProps<Data>): ReactElement {
    return (
        <>
            <QueryError query={query} subject={subject} isFullScreen={isFullScreen} />
            {query.data === undefined ? (
                <QueryFallback isError={query.isError} subject={subject} skeleton={skeleton} />
            ) : (
                children(query.data)
            )}
        </>
    );
}
