import type { QueryKey } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { getKeyMemberId, queryKeys, type Resource } from './queryKeys';

type ChangedResource = Schemas['ChangedResource'];

/** The other resources whose responses include a value from the changed one. */
const DEPENDENT_RESOURCES: Partial<Record<ChangedResource, Resource[]>> = {
    alerts: ['roster', 'member'],
    checkIns: ['roster', 'member'],
    comments: ['checkIns'],
    deletionRequests: ['people'],
    houses: ['me', 'roster', 'member', 'people'],
    me: ['roster'],
    member: ['roster', 'alerts', 'conversations', 'messages'],
    people: ['houses'],
    sobriety: ['roster', 'member'],
};

/** The keys that a `resource.changed` frame makes stale. A null `memberId` stands for all members. */
export function getChangedQueryKeys(
    resource: ChangedResource,
    memberId: string | null,
): QueryKey[] {
    return [resource, ...(DEPENDENT_RESOURCES[resource] ?? [])].map((staleResource) => {
        const memberKey = [staleResource, memberId];
        return getKeyMemberId(memberKey) ? memberKey : queryKeys.forResource(staleResource);
    });
}
