import { getPlaceStatusOptions } from '../placeQueries';
import type { PrefetchContext } from './types';

export async function prefetchPlace({
    api,
    queryClient,
    user,
    organization,
}: PrefetchContext): Promise<void> {
    if (organization.placeCheckinEnabled) {
        await queryClient.prefetchQuery(getPlaceStatusOptions(api, user.id));
    }
}
