import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { MemberGoalsTab } from '@/components/goals/MemberGoalsTab';
import { MemberPlaceTab } from '@/components/place/MemberPlaceTab';
import { MemberPlanTab } from '@/components/plan/MemberPlanTab';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getKeyMemberId } from '@/query/queryKeys';
import { MemberCheckInList } from './MemberCheckInList';

export type MemberTab = 'checkIns' | 'goals' | 'plan' | 'place';

interface MemberTabContentProps {
    memberId: string;
    tab: MemberTab;
    /** Scrolls with the tab's content. */
    header: ReactNode;
}

export function MemberTabContent({ memberId, tab, header }: MemberTabContentProps): ReactElement {
    const queryClient = useQueryClient();

    function refreshMember(): Promise<void> {
        return queryClient.invalidateQueries({
            predicate: ({ queryKey }) => getKeyMemberId(queryKey) === memberId,
        });
    }

    if (tab === 'checkIns') {
        return <MemberCheckInList memberId={memberId} header={header} onRefresh={refreshMember} />;
    }
    return (
        <ScrollContent onRefresh={refreshMember}>
            {header}
            {tab === 'goals' && <MemberGoalsTab memberId={memberId} />}
            {tab === 'plan' && <MemberPlanTab memberId={memberId} />}
            {tab === 'place' && <MemberPlaceTab memberId={memberId} />}
        </ScrollContent>
    );
}
