/** Resources that belong to one member. Their keys hold the member's id at index 1. */
const MEMBER_RESOURCES = [
    'member',
    'checkIns',
    'comments',
    'sobriety',
    'goals',
    'journal',
    'gratitude',
    'plan',
    'messages',
    'place',
] as const;

export type Resource =
    | (typeof MEMBER_RESOURCES)[number]
    | 'me'
    | 'roster'
    | 'alerts'
    | 'conversations'
    | 'notifications'
    | 'notificationPrefs'
    | 'people'
    | 'houses'
    | 'auditLog'
    | 'report'
    | 'dataAccess'
    | 'deletionRequests';

type ResourceKey = readonly [Resource, ...unknown[]];

export const queryKeys = {
    forResource: (resource: Resource, ...rest: unknown[]): ResourceKey => [resource, ...rest],
    forMember: (resource: Resource, memberId: string, ...rest: unknown[]): ResourceKey => [
        resource,
        memberId,
        ...rest,
    ],
};

export function getKeyMemberId([resource, memberId]: readonly unknown[]): string | undefined {
    const isMemberResource = MEMBER_RESOURCES.some((candidate) => candidate === resource);
    return isMemberResource && typeof memberId === 'string' ? memberId : undefined;
}
