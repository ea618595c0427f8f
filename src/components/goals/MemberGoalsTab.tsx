import type { ReactElement } from 'react';

interface MemberGoalsTabProps {
    memberId: string;
}

export function MemberGoalsTab(_props: MemberGoalsTabProps): ReactElement | null {
    return null;
}
