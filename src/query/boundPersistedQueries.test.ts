import type { DehydratedState } from '@tanstack/react-query';
import { boundPersistedQueries } from './boundPersistedQueries';

function createQuery(state: object): DehydratedState['queries'][number] {
    return { state: { dataUpdatedAt: 0, ...state } } as DehydratedState['queries'][number];
}

it('keeps the first three pages of a list', () => {
    const [query] = boundPersistedQueries([
        createQuery({ data: { pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] } }),
    ]);
    expect(query?.state.data).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
});

it('keeps only the first page of a list of long texts', () => {
    const page = 'x'.repeat(1_000_000);
    const [query] = boundPersistedQueries([
        createQuery({ data: { pages: [page, page], pageParams: [1, 2] } }),
    ]);
    expect(query?.state.data).toMatchObject({ pageParams: [1] });
});

it('stores a query whose refetch failed as a success', () => {
    const [query] = boundPersistedQueries([
        createQuery({ data: 1, status: 'error', error: new Error() }),
    ]);
    expect(query?.state).toMatchObject({ data: 1, status: 'success', error: null });
});

it('omits the oldest queries beyond the size limit', () => {
    const queries = [1, 2].map((dataUpdatedAt) =>
        createQuery({ dataUpdatedAt, data: 'x'.repeat(1_000) }),
    );
    expect(boundPersistedQueries(queries, 1_500).map(({ state }) => state.dataUpdatedAt)).toEqual([
        2,
    ]);
});
