import { ApiError } from '@/api/errors';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

async function getGoalsAfterNotFound(
    notFoundMemberId: string,
    cachedMemberId: string,
): Promise<unknown> {
    const queryClient = createQueryClient(createFakeNetwork(), 'self');
    queryClient.setQueryData(queryKeys.forMember('goals', cachedMemberId), 'goals');
    await queryClient.prefetchQuery({
        queryKey: queryKeys.forMember('checkIns', notFoundMemberId),
        queryFn: () => Promise.reject(new ApiError(404, 'not_found')),
    });
    return queryClient.getQueryData(queryKeys.forMember('goals', cachedMemberId));
}

it('drops all cached data of a member after a 404', async () => {
    expect(await getGoalsAfterNotFound('first', 'first')).toBeUndefined();
});

it('keeps the cached data of other members', async () => {
    expect(await getGoalsAfterNotFound('first', 'second')).toBe('goals');
});

it('keeps the user’s own cached data', async () => {
    expect(await getGoalsAfterNotFound('self', 'self')).toBe('goals');
});
