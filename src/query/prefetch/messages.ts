import { getRecentMessagesOptions } from '../messageQueries';
import type { PrefetchContext } from './types';

export async function prefetchMessages({ api, queryClient, user }: PrefetchContext): Promise<void> {
    await queryClient.prefetchQuery(getRecentMessagesOptions(api, user.id));
}
