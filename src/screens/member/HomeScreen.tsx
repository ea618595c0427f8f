import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActiveGoalsCard } from '@/components/goals/ActiveGoalsCard';
import { CheckInCards } from '@/components/home/CheckInCards';
import { HomeTiles } from '@/components/home/HomeTiles';
import { SobrietySection } from '@/components/home/SobrietySection';
import { TabFrame } from '@/components/layout/TabFrame';
import { UnreadMessagesRow } from '@/components/messages/UnreadMessagesRow';
import { PlaceBanner } from '@/components/place/PlaceBanner';
import { QueryError } from '@/components/ui/QueryError';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCheckIns } from '@/hooks/queries/useCheckIns';
import { useSobriety } from '@/hooks/queries/useSobriety';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function HomeScreen(): ReactElement {
    const queryClient = useQueryClient();
    const checkInList = useCheckIns(useCurrentUser().user.id);
    const sobriety = useSobriety();
    const refreshHome = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });
    // One error and one Retry for both queries.
    const { data, isError, isFetching } = checkInList.query.isError
        ? checkInList.query
        : sobriety.query;

    return (
        <TabFrame>
            <ScrollContent onRefresh={refreshHome}>
                <QueryError
                    query={{ data, isError, isFetching, refetch: refreshHome }}
                    subject="your progress"
                />
                <PlaceBanner />
                <SobrietySection sobriety={sobriety} />
                <CheckInCards {...checkInList} />
                <ActiveGoalsCard />
                <HomeTiles />
                <UnreadMessagesRow />
            </ScrollContent>
        </TabFrame>
    );
}
