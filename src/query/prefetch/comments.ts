import type { PrefetchContext } from './types';

export async function prefetchComments(_context: PrefetchContext): Promise<void> {}
