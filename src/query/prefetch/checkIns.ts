import type { PrefetchContext } from './types';

export async function prefetchCheckIns(_context: PrefetchContext): Promise<void> {}
