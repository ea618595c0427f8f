import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CheckInSummary } from '@/components/checkIns/CheckInSummary';
import { CommentList } from '@/components/comments/CommentList';
import { StackFrame } from '@/components/layout/StackFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCheckInDetail } from '@/hooks/queries/useCheckInDetail';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/navigation/types';
import { queryKeys } from '@/query/queryKeys';
import { CHECK_IN_TITLES, isEditable } from '@/utils/checkIns';

export function CheckInDetailScreen({
    navigation,
    route,
}: StackScreenProps<'CheckInDetail'>): ReactElement {
    const queryClient = useQueryClient();
    const { user, organization } = useCurrentUser();
    const today = useToday();
    const query = useCheckInDetail(route.params);
    const checkIn = query.data;

    function refreshCheckIn(): Promise<unknown> {
        return Promise.all([
            query.refetch(),
            queryClient.invalidateQueries({ queryKey: queryKeys.forMember('comments', user.id) }),
        ]);
    }

    return (
        <StackFrame
            title={checkIn ? CHECK_IN_TITLES[checkIn.kind] : 'Check-in'}
            action={
                checkIn && isEditable(checkIn, today, organization) ? (
                    <LinkButton
                        label="Edit"
                        onPress={() => navigation.navigate('CheckInForm', { kind: checkIn.kind })}
                    />
                ) : undefined
            }
        >
            <ScrollContent onRefresh={refreshCheckIn}>
                <QueryContent
                    isFullScreen
                    query={query}
                    subject="this check-in"
                    skeleton={<SkeletonCards count={2} />}
                >
                    {(loadedCheckIn) =>
                        loadedCheckIn ? (
                            <CheckInSummary checkIn={loadedCheckIn} />
                        ) : (
                            <EmptyState
                                icon="document-outline"
                                title="This check-in isn’t here any more."
                                action={{ label: 'Go back', onPress: navigation.goBack }}
                            />
                        )
                    }
                </QueryContent>
                {checkIn?.id ? <CommentList memberId={user.id} checkInId={checkIn.id} /> : null}
            </ScrollContent>
        </StackFrame>
    );
}
