import { unwrapResponse, type ApiClient } from '@/api/client';
import type { CurrentUser } from '@/api/types';

/** Omits `serverTime`, which differs in each response and would re-render every screen. */
export async function fetchCurrentUser(api: ApiClient): Promise<CurrentUser> {
    const { user, organization } = await unwrapResponse(api.GET('/me'));
    return { user, organization };
}
