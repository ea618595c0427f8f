import { sql, type RawBuilder } from 'kysely';
import type { SessionContext } from '../../db/sessionTransaction.ts';
import { assertNoClockSkew } from '../../http/fields.ts';
import {
    createPage,
    decodeCursor,
    instantSortKeySchema,
    type Page,
    type PageQuery,
} from '../../http/pagination.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { assertNotDeletedBefore } from '../../http/tombstones.ts';
import type { JournalRecord } from './schemas.ts';

/** The two tables differ only in the name of their text column. */
interface Collection<TextField extends string> {
    table: 'journalEntries' | 'gratitudeItems';
    textField: TextField;
}

export const JOURNAL_ENTRIES: Collection<'body'> = { table: 'journalEntries', textField: 'body' };
export const GRATITUDE_ITEMS: Collection<'text'> = { table: 'gratitudeItems', textField: 'text' };

interface ListOptions extends PageQuery {
    searchText?: string;
}

interface RecordInput {
    id: string;
    text: string;
    createdAt: string;
    updatedAt: string;
}

async function selectRecords<TextField extends string>(
    { db, caller }: SessionContext,
    { table, textField }: Collection<TextField>,
    condition: RawBuilder<unknown>,
    limit: number,
): Promise<JournalRecord<TextField>[]> {
    const { rows } = await sql<JournalRecord<TextField>>`
        SELECT id, member_id, ${sql.ref(textField)}, created_at, updated_at, deleted_at
        FROM ${sql.table(table)}
        WHERE member_id = ${caller.userId} AND ${condition}
        ORDER BY created_at DESC, id DESC
        LIMIT ${limit}
    `.execute(db);
    return rows;
}

/** Keyboards type either apostrophe, so a search treats U+2019 as U+0027. */
function normalizeText(text: RawBuilder<unknown>): RawBuilder<string> {
    return sql`replace(lower(${text}), '’', '''')`;
}

function createSearchCondition(textField: string, searchText: string): RawBuilder<boolean> {
    const patterns = searchText
        .trim()
        .split(/\s+/)
        .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    return sql`${normalizeText(sql.ref(textField))} LIKE ALL (ARRAY(
        SELECT ${normalizeText(sql.ref('pattern'))} FROM unnest(${patterns}::text[]) pattern
    ))`;
}

export async function listRecords<TextField extends string>(
    context: SessionContext,
    collection: Collection<TextField>,
    { cursor, limit, searchText }: ListOptions,
): Promise<Page<JournalRecord<TextField>>> {
    const sortKey = decodeCursor(cursor, instantSortKeySchema);
    const conditions = [sql`deleted_at IS NULL`];
    if (sortKey) {
        conditions.push(sql`(created_at, id) < (${sql.join(sortKey)})`);
    }
    if (searchText) {
        conditions.push(createSearchCondition(collection.textField, searchText));
    }
    const condition = sql.join(conditions, sql` AND `);
    const records = await selectRecords(context, collection, condition, limit + 1);
    return createPage(records, limit, ({ createdAt, id }) => [createdAt, id]);
}

/**
 * Stores input unless the stored updatedAt is later, and returns what is stored. Only a deletion
 * can replace a tombstone, or a record with the same updatedAt.
 */
async function upsertRecord<TextField extends string>(
    context: SessionContext,
    collection: Collection<TextField>,
    { id, text, createdAt, updatedAt }: RecordInput,
    deletedAt: string | null,
): Promise<JournalRecord<TextField>> {
    assertNoClockSkew(updatedAt, context.now);
    const textColumn = sql.ref(collection.textField);
    await sql`
        INSERT INTO ${sql.table(collection.table)} AS stored
            (member_id, id, ${textColumn}, created_at, updated_at, deleted_at)
        VALUES (${context.caller.userId}, ${id}, ${text}, ${createdAt}, ${updatedAt}, ${deletedAt})
        ON CONFLICT (member_id, id) DO UPDATE
        SET ${textColumn} = excluded.${textColumn},
            updated_at = excluded.updated_at,
            deleted_at = excluded.deleted_at
        WHERE stored.updated_at <= excluded.deleted_at
            OR (stored.deleted_at IS NULL AND stored.updated_at < excluded.updated_at)
    `.execute(context.db);
    const [record] = await selectRecords(context, collection, sql`id = ${id}`, 1);
    if (record === undefined) {
        throw createNotFoundError();
    }
    return record;
}

export async function saveRecord<TextField extends string>(
    context: SessionContext,
    collection: Collection<TextField>,
    input: RecordInput,
): Promise<JournalRecord<TextField>> {
    const record = await upsertRecord(context, collection, input, null);
    assertNotDeletedBefore(record, input.updatedAt);
    return record;
}

/** Leaves a tombstone, also when the record's creation has not arrived yet. */
export function deleteRecord<TextField extends string>(
    context: SessionContext,
    collection: Collection<TextField>,
    id: string,
    updatedAt: string,
): Promise<JournalRecord<TextField>> {
    const tombstone = { id, text: '', createdAt: updatedAt, updatedAt };
    return upsertRecord(context, collection, tombstone, updatedAt);
}
