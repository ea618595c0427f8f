import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from '@/api/types';

type Cursor = string | undefined;

export type PagedList<TItem> = InfiniteData<Page<TItem>, Cursor>;

interface PagedListOptions<TPage> {
    queryKey: QueryKey;
    queryFn: (context: { pageParam: Cursor }) => Promise<TPage>;
    initialPageParam: Cursor;
    getNextPageParam: (page: TPage) => Cursor | null;
}

/** Options for `useInfiniteQuery` and `prefetchInfiniteQuery` over an `{ items, nextCursor }` route. */
export function createPagedListOptions<TPage extends Page<unknown>>(
    queryKey: QueryKey,
    fetchPage: (cursor: Cursor) => Promise<TPage>,
): PagedListOptions<TPage> {
    return {
        queryKey,
        queryFn: ({ pageParam }) => fetchPage(pageParam),
        initialPageParam: undefined,
        getNextPageParam: (page) => page.nextCursor,
    };
}

export function getListItems<TItem>(list: InfiniteData<Page<TItem>, unknown> | undefined): TItem[] {
    return list?.pages.flatMap((page) => page.items) ?? [];
}

/** Replaces the item with the same id, or else adds `item` at the start of the first page. */
export function upsertListItem<TItem>(
    list: PagedList<TItem> | undefined,
    item: TItem,
    getId: (item: TItem) => string,
): PagedList<TItem> | undefined {
    if (!list) {
        return undefined;
    }
    const isSameRecord = (candidate: TItem): boolean => getId(candidate) === getId(item);
    const isListed = list.pages.some((page) => page.items.some(isSameRecord));
    const pages = list.pages.map((page, pageIndex) => {
        if (isListed) {
            return {
                ...page,
                items: page.items.map((candidate) => (isSameRecord(candidate) ? item : candidate)),
            };
        }
        return pageIndex === 0 ? { ...page, items: [item, ...page.items] } : page;
    });
    return { ...list, pages };
}

export function removeListItems<TItem>(
    list: PagedList<TItem> | undefined,
    shouldRemove: (item: TItem) => boolean,
): PagedList<TItem> | undefined {
    return (
        list && {
            ...list,
            pages: list.pages.map((page) => ({
                ...page,
                items: page.items.filter((item) => !shouldRemove(item)),
            })),
        }
    );
}
