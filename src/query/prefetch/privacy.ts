import type { PrefetchContext } from './types';

export async function prefetchPrivacy(_context: PrefetchContext): Promise<void> {}
