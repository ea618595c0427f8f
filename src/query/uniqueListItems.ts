import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@/api/types';
import { getListItems } from './pagedList';

/** For a list whose sort key can change, so that one record can arrive on two pages. */
export function getUniqueListItems<TItem extends { id: string }>(
    list: InfiniteData<Page<TItem>, unknown> | undefined,
): TItem[] {
    return [...new Map(getListItems(list).map((item) => [item.id, item])).values()];
}
