import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { CurrentUser } from '@/api/types';

export interface PrefetchContext extends CurrentUser {
    api: ApiClient;
    queryClient: QueryClient;
    /** The organization's current date, as `YYYY-MM-DD`. */
    today: string;
}
