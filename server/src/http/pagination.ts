import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';
import { createValidationError } from './problem.ts';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export const pageQuerySchema = z.object({
    cursor: z.string().max(2_000).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

/** The sort key of a list that is ordered by an instant, with the id to break ties. */
export const instantSortKeySchema = z.tuple([instantSchema, idSchema]);

export function createPageSchema<Item extends z.ZodType>(
    itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from up to limit + 1 rows; the cursor holds getSortKey of the page's last row. */
export function createPage<Item>(
    rows: Item[],
    limit: number,
    getSortKey: (item: Item) => unknown[],
): Page<Item> {
    const items = rows.slice(0, limit);
    const lastItem = rows.length > limit ? items.at(-1) : undefined;
    const nextCursor =
        lastItem === undefined
            ? null
            : Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
    return { items, nextCursor };
}

/** Returns the sort key in cursor, or undefined for the first page. */
export function decodeCursor<SortKey>(
    cursor: string | undefined,
    sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
    if (cursor === undefined) {
        return undefined;
    }
    try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw createValidationError([
            { field: 'cursor', message: 'Expected a nextCursor of this list' },
        ]);
    }
}
