import type { OperationContext, OutboxOperation } from './types';

/** Moves a delivered write into the query cache, so that removing its entry changes nothing on screen. */
export async function applyResult(
    operation: OutboxOperation,
    payload: unknown,
    result: unknown,
    context: OperationContext,
): Promise<void> {
    const { queryClient, userId } = context;
    const queryKeys = operation.getQueryKeys(payload, userId);

    // A read that started before the write would overwrite the result with older data.
    await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
    operation.updateCache(result, payload, context);

    await Promise.all(
        queryKeys.map((queryKey) => {
            void queryClient.invalidateQueries({
                queryKey,
                predicate: ({ state }) => state.data !== undefined,
            });
            // updateCache cannot add to a list that has not loaded, so that list loads first.
            const emptyQueries = queryClient
                .getQueryCache()
                .findAll({ queryKey, predicate: ({ state }) => state.data === undefined });
            return Promise.allSettled(
                emptyQueries
                    .filter(
                        (query) =>
                            typeof query.options.queryFn === 'function' &&
                            (query.isActive() || query.getObserversCount() === 0),
                    )
                    .map((query) => query.fetch()),
            );
        }),
    );
}
