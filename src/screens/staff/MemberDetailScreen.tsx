import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/errors';
import { StackFrame } from '@/components/layout/StackFrame';
import { MemberSummary } from '@/components/memberDetail/MemberSummary';
import { PersonHeaderSkeleton } from '@/components/memberDetail/PersonHeaderSkeleton';
import { MemberTabContent, type MemberTab } from '@/components/memberDetail/MemberTabContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryError } from '@/components/ui/QueryError';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedPills } from '@/components/ui/SegmentedPills';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useMember } from '@/hooks/queries/useMember';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { StackScreenProps } from '@/navigation/types';
import { findRosterMember } from '@/query/findRosterMember';

const TAB_OPTIONS: { value: MemberTab; label: string }[] = [
    { value: 'checkIns', label: 'Check-ins' },
    { value: 'goals', label: 'Goals' },
    { value: 'plan', label: 'Plan' },
    { value: 'place', label: 'Place' },
];

export function MemberDetailScreen({
    navigation,
    route,
}: StackScreenProps<'MemberDetail'>): ReactElement {
    const { memberId } = route.params;
    const { organization } = useCurrentUser();
    const queryClient = useQueryClient();
    const query = useMember(memberId);
    // The roster's row names the member while `query` is loading or the phone is offline.
    const member = query.data ?? findRosterMember(queryClient, memberId);
    const tabOptions = TAB_OPTIONS.filter(
        ({ value }) => value !== 'place' || organization.placeCheckinEnabled,
    );
    const tab = tabOptions.find(({ value }) => value === route.params.tab)?.value ?? 'checkIns';

    if (hasErrorCode(query.error, 'not_found')) {
        return (
            <StackFrame title="Member">
                <ScrollContent>
                    <EmptyState
                        icon="person-remove"
                        title="This member isn’t on your roster."
                        message="They may have moved to another coach or house."
                        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
                    />
                </ScrollContent>
            </StackFrame>
        );
    }

    const header = (
        <>
            {member && <MemberSummary member={member} />}
            {!member && query.isPending && (
                <SkeletonGroup>
                    <PersonHeaderSkeleton />
                </SkeletonGroup>
            )}
            {!member && <QueryError query={query} subject="this member" />}
            <SegmentedPills
                label="Member details"
                options={tabOptions}
                value={tab}
                onChange={(value) => navigation.setParams({ tab: value })}
            />
        </>
    );

    return (
        <StackFrame
            title="Member"
            action={
                <IconButton
                    icon="chatbubble-outline"
                    label="Open conversation"
                    onPress={() => navigation.navigate('Conversation', { memberId })}
                />
            }
        >
            <MemberTabContent memberId={memberId} tab={tab} header={header} />
        </StackFrame>
    );
}
