import { unwrapResponse, type ApiClient } from './client';
import type { Page, Schemas } from './types';

export type JournalKind = 'journal' | 'gratitude';

/** A journal entry or a gratitude item. The API calls an entry's text `body`. */
export type JournalRecord = Omit<Schemas['GratitudeItem'], 'memberId'>;

interface JournalApi {
    list: (api: ApiClient, cursor: string | undefined) => Promise<Page<JournalRecord>>;
    save: (
        api: ApiClient,
        id: string,
        input: Schemas['GratitudeItemInput'],
    ) => Promise<JournalRecord>;
    delete: (api: ApiClient, id: string, updatedAt: string) => Promise<JournalRecord>;
}

function convertEntry({ body, ...fields }: Schemas['JournalEntry']): JournalRecord {
    return { ...fields, text: body };
}

function convertEntryPage(page: Page<Schemas['JournalEntry']>): Page<JournalRecord> {
    return { ...page, items: page.items.map(convertEntry) };
}

export const JOURNAL_APIS: Record<JournalKind, JournalApi> = {
    journal: {
        list: (api, cursor) =>
            unwrapResponse(api.GET('/me/journal-entries', { params: { query: { cursor } } })).then(
                convertEntryPage,
            ),
        save: (api, id, { text, ...times }) =>
            unwrapResponse(
                api.PUT('/me/journal-entries/{id}', {
                    params: { path: { id } },
                    body: { body: text, ...times },
                }),
            ).then(convertEntry),
        delete: (api, id, updatedAt) =>
            unwrapResponse(
                api.DELETE('/me/journal-entries/{id}', {
                    params: { path: { id }, query: { updatedAt } },
                }),
            ).then(convertEntry),
    },
    gratitude: {
        list: (api, cursor) =>
            unwrapResponse(api.GET('/me/gratitude-items', { params: { query: { cursor } } })),
        save: (api, id, body) =>
            unwrapResponse(api.PUT('/me/gratitude-items/{id}', { params: { path: { id } }, body })),
        delete: (api, id, updatedAt) =>
            unwrapResponse(
                api.DELETE('/me/gratitude-items/{id}', {
                    params: { path: { id }, query: { updatedAt } },
                }),
            ),
    },
};

export async function searchJournalEntries(
    api: ApiClient,
    text: string,
    cursor: string | undefined,
): Promise<Page<JournalRecord>> {
    return convertEntryPage(
        await unwrapResponse(api.POST('/me/journal-entries/search', { body: { text, cursor } })),
    );
}
