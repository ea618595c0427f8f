import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { useApi } from '@/hooks/useApi';
import { getCommentOptions } from '@/query/commentQueries';

export function useComments(
    memberId: string,
    checkInId: string,
): UseQueryResult<Schemas['CheckInComment'][]> {
    return useQuery({
        ...getCommentOptions(useApi(), memberId),
        select: (comments) => comments.filter((comment) => comment.checkInId === checkInId),
    });
}
