import type { PrefetchContext } from './types';

export async function prefetchMessages(_context: PrefetchContext): Promise<void> {}
