import type { PrefetchContext } from './types';

export async function prefetchPlace(_context: PrefetchContext): Promise<void> {}
