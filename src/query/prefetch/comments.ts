import { getCommentOptions } from '../commentQueries';
import type { PrefetchContext } from './types';

export async function prefetchComments({ api, queryClient, user }: PrefetchContext): Promise<void> {
    if (user.role === 'member') {
        await queryClient.prefetchQuery(getCommentOptions(api, user.id));
    }
}
