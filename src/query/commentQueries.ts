import type { QueryKey } from '@tanstack/react-query';
import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { queryKeys } from './queryKeys';

type CheckInComment = Schemas['CheckInComment'];

const PAGE_SIZE = 200;

async function fetchComments(api: ApiClient, memberId: string): Promise<CheckInComment[]> {
    const comments: CheckInComment[] = [];
    let cursor: string | undefined;
    do {
        const page = await unwrapResponse(
            api.GET('/members/{memberId}/comments', {
                params: { path: { memberId }, query: { cursor, limit: PAGE_SIZE } },
            }),
        );
        comments.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return comments.reverse();
}

/** All of a member's comments, oldest first. One query lets any check-in show its own offline. */
export function getCommentOptions(
    api: ApiClient,
    memberId: string,
): { queryKey: QueryKey; queryFn: () => Promise<CheckInComment[]> } {
    return {
        queryKey: queryKeys.forMember('comments', memberId),
        queryFn: () => fetchComments(api, memberId),
    };
}
