import { removeListItems, upsertListItem, type PagedList } from './pagedList';

/** Applies the record that a write returned to a cached list. A tombstone removes its item. */
export function applyStoredRecord<TRecord extends { id: string; deletedAt: string | null }>(
    list: PagedList<TRecord> | undefined,
    record: TRecord,
): PagedList<TRecord> | undefined {
    return record.deletedAt === null
        ? upsertListItem(list, record, ({ id }) => id)
        : removeListItems(list, ({ id }) => id === record.id);
}
