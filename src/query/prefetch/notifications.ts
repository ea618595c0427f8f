import type { PrefetchContext } from './types';

export async function prefetchNotifications(_context: PrefetchContext): Promise<void> {}
