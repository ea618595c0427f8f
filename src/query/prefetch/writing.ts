import type { PrefetchContext } from './types';

export async function prefetchWriting(_context: PrefetchContext): Promise<void> {}
