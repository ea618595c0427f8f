import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { MEMBER_ROLES } from '../../http/roles.ts';
import { defineRoute } from '../../http/route.ts';
import { deletionQuerySchema } from '../../http/tombstones.ts';
import {
    deleteRecord,
    GRATITUDE_ITEMS,
    JOURNAL_ENTRIES,
    listRecords,
    saveRecord,
} from './queries.ts';
import {
    gratitudeItemInputSchema,
    gratitudeItemSchema,
    journalEntryInputSchema,
    journalEntrySchema,
    journalSearchSchema,
    recordParamsSchema,
} from './schemas.ts';

const SEARCH_PAGE_SIZE = 50;

export const listJournalEntriesRoute = defineRoute({
    operationId: 'listJournalEntries',
    summary: "List the caller's journal entries, newest first",
    method: 'get',
    path: '/me/journal-entries',
    roles: MEMBER_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(journalEntrySchema),
    handler: (context) => listRecords(context, JOURNAL_ENTRIES, context.query),
});

// A POST, because proxies log URLs and the search text is as private as the journal.
export const searchJournalEntriesRoute = defineRoute({
    operationId: 'searchJournalEntries',
    summary: "Search the caller's journal entries, newest first",
    method: 'post',
    path: '/me/journal-entries/search',
    roles: MEMBER_ROLES,
    body: journalSearchSchema,
    response: createPageSchema(journalEntrySchema),
    handler(context) {
        const { text: searchText, cursor } = context.body;
        return listRecords(context, JOURNAL_ENTRIES, {
            searchText,
            cursor,
            limit: SEARCH_PAGE_SIZE,
        });
    },
});

export const saveJournalEntryRoute = defineRoute({
    operationId: 'saveJournalEntry',
    summary: 'Create or edit a journal entry',
    method: 'put',
    path: '/me/journal-entries/{id}',
    roles: MEMBER_ROLES,
    params: recordParamsSchema,
    body: journalEntryInputSchema,
    response: journalEntrySchema,
    handler(context) {
        const { body: text, ...times } = context.body;
        return saveRecord(context, JOURNAL_ENTRIES, { id: context.params.id, text, ...times });
    },
});

export const deleteJournalEntryRoute = defineRoute({
    operationId: 'deleteJournalEntry',
    summary: 'Erase the text of a journal entry, and leave a tombstone',
    method: 'delete',
    path: '/me/journal-entries/{id}',
    roles: MEMBER_ROLES,
    params: recordParamsSchema,
    query: deletionQuerySchema,
    response: journalEntrySchema,
    handler: (context) =>
        deleteRecord(context, JOURNAL_ENTRIES, context.params.id, context.query.updatedAt),
});

export const listGratitudeItemsRoute = defineRoute({
    operationId: 'listGratitudeItems',
    summary: "List the caller's gratitude items, newest first",
    method: 'get',
    path: '/me/gratitude-items',
    roles: MEMBER_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(gratitudeItemSchema),
    handler: (context) => listRecords(context, GRATITUDE_ITEMS, context.query),
});

export const saveGratitudeItemRoute = defineRoute({
    operationId: 'saveGratitudeItem',
    summary: 'Create or edit a gratitude item',
    method: 'put',
    path: '/me/gratitude-items/{id}',
    roles: MEMBER_ROLES,
    params: recordParamsSchema,
    body: gratitudeItemInputSchema,
    response: gratitudeItemSchema,
    handler: (context) =>
        saveRecord(context, GRATITUDE_ITEMS, { id: context.params.id, ...context.body }),
});

export const deleteGratitudeItemRoute = defineRoute({
    operationId: 'deleteGratitudeItem',
    summary: 'Erase the text of a gratitude item, and leave a tombstone',
    method: 'delete',
    path: '/me/gratitude-items/{id}',
    roles: MEMBER_ROLES,
    params: recordParamsSchema,
    query: deletionQuerySchema,
    response: gratitudeItemSchema,
    handler: (context) =>
        deleteRecord(context, GRATITUDE_ITEMS, context.params.id, context.query.updatedAt),
});
