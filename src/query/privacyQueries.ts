import type { UndefinedInitialDataOptions } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Page, Schemas } from '@/api/types';
import { createPagedListOptions } from './pagedList';
import { queryKeys } from './queryKeys';

type ListOptions<TPage extends Page<unknown>> = ReturnType<typeof createPagedListOptions<TPage>>;

export interface OwnDeletion {
    request: Schemas['DeletionRequest'] | null;
}

export type DeletionRequestPage = Page<Schemas['DeletionRequest']> & { totalCount: number };

export function getDataViewerOptions(
    api: ApiClient,
): UndefinedInitialDataOptions<Page<Schemas['DataViewer']>> {
    return {
        queryKey: queryKeys.forResource('dataAccess', 'viewers'),
        queryFn: () => unwrapResponse(api.GET('/me/data-viewers')),
    };
}

export function getAccessRecordOptions(api: ApiClient): ListOptions<Page<Schemas['AccessRecord']>> {
    return createPagedListOptions(queryKeys.forResource('dataAccess', 'records'), (cursor) =>
        unwrapResponse(api.GET('/me/access-records', { params: { query: { cursor } } })),
    );
}

export function getOwnDeletionOptions(api: ApiClient): UndefinedInitialDataOptions<OwnDeletion> {
    return {
        queryKey: queryKeys.forResource('deletionRequests', 'own'),
        queryFn: () => unwrapResponse(api.GET('/me/deletion-request')),
    };
}

/** The organization's pending requests, or only that of `userId`. */
export function getDeletionRequestOptions(
    api: ApiClient,
    userId?: string,
): ListOptions<DeletionRequestPage> {
    return createPagedListOptions(
        queryKeys.forResource('deletionRequests', 'list', userId ?? null),
        (cursor) =>
            unwrapResponse(
                api.GET('/deletion-requests', { params: { query: { cursor, userId } } }),
            ),
    );
}
