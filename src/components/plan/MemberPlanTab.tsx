import type { ReactElement } from 'react';

interface MemberPlanTabProps {
    memberId: string;
}

export function MemberPlanTab(_props: MemberPlanTabProps): ReactElement | null {
    return null;
}
