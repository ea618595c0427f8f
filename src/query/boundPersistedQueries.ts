import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

type PersistedQuery = DehydratedState['queries'][number];

const MAXIMUM_PAGE_COUNT = 3;
const MAXIMUM_CHARACTER_COUNT = 1_500_000;
/** Beyond its first page, so that a list of long texts cannot displace every other query. */
const MAXIMUM_LIST_CHARACTER_COUNT = 500_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
    return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown, pageCount: number): unknown {
    if (!isInfiniteData(data)) {
        return data;
    }
    const pages = data.pages.slice(0, pageCount);
    if (pages.length > 1 && JSON.stringify(pages).length > MAXIMUM_LIST_CHARACTER_COUNT) {
        return limitPages(data, pages.length - 1);
    }
    return { pages, pageParams: data.pageParams.slice(0, pageCount) };
}

/**
 * Bounds what a cold start has to decrypt and parse: the first pages of each list, and the most
 * recently updated queries up to a total size. A query whose refetch failed is stored as a success.
 */
export function boundPersistedQueries(
    queries: PersistedQuery[],
    maximumCharacterCount = MAXIMUM_CHARACTER_COUNT,
): PersistedQuery[] {
    const newestFirst = [...queries].sort(
        (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );
    const boundedQueries: PersistedQuery[] = [];
    let remainingCharacterCount = maximumCharacterCount;

    for (const query of newestFirst) {
        const data = limitPages(query.state.data, MAXIMUM_PAGE_COUNT);
        const boundedQuery: PersistedQuery = {
            ...query,
            state: {
                ...query.state,
                data,
                status: 'success',
                fetchStatus: 'idle',
                fetchMeta: null,
                error: null,
                fetchFailureCount: 0,
                fetchFailureReason: null,
                // Socket events were missed while the app was closed.
                isInvalidated: true,
            },
        };
        const characterCount = JSON.stringify(boundedQuery).length;
        if (characterCount <= remainingCharacterCount) {
            remainingCharacterCount -= characterCount;
            boundedQueries.push(boundedQuery);
        }
    }
    return boundedQueries;
}
