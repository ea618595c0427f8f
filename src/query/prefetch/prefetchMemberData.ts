import { prefetchCheckIns } from './checkIns';
import { prefetchComments } from './comments';
import { prefetchMessages } from './messages';
import { prefetchNotifications } from './notifications';
import { prefetchPlace } from './place';
import { prefetchPrivacy } from './privacy';
import type { PrefetchContext } from './types';
import { prefetchWriting } from './writing';

const PREFETCH_FUNCTIONS = [
    prefetchCheckIns,
    prefetchWriting,
    prefetchMessages,
    prefetchNotifications,
    prefetchPlace,
    prefetchComments,
    prefetchPrivacy,
];

/** Caches the data of every member screen, so that one not yet opened still works offline. */
export async function prefetchMemberData(context: PrefetchContext): Promise<void> {
    await Promise.allSettled(PREFETCH_FUNCTIONS.map((prefetch) => prefetch(context)));
}
