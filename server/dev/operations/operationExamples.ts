import { accountExamples } from './accountExamples.ts';
import type { AccessLevel, OperationExamples } from './example.ts';
import { memberExamples } from './memberExamples.ts';
import { staffExamples } from './staffExamples.ts';

/** By operationId. A test fails when an operation in openapi.json has no entry. */
export const operationExamples: OperationExamples = {
    ...accountExamples,
    ...memberExamples,
    ...staffExamples,
};

/** The least privileged of the member's care team who may call an operation of each level. */
export const PERMITTED_CALLERS: Record<AccessLevel, 'member' | 'coach' | 'admin'> = {
    public: 'member',
    anyUser: 'member',
    anyMember: 'member',
    memberOrCareTeam: 'member',
    owningMember: 'member',
    recipient: 'member',
    anyStaff: 'coach',
    careTeam: 'coach',
    anyAdmin: 'admin',
    programAdmin: 'admin',
};
