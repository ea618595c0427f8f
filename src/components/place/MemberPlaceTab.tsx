import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { QueryContent } from '@/components/ui/QueryContent';
import { useMemberPlace } from '@/hooks/queries/useMemberPlace';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/utils/dateFormat';
import { PlaceSessionCard } from './PlaceSessionCard';
import { PlaceSessionSkeleton } from './PlaceSessionSkeleton';

interface MemberPlaceTabProps {
    memberId: string;
}

function describeEndedSession(session: Schemas['EndedPlaceSession'] | null, now: number): string {
    if (session?.endReason === 'member') {
        return `They checked out ${formatTimeAgo(session.endedAt, now).toLowerCase()}.`;
    }
    if (session?.endReason === 'stale') {
        return `The last update was ${formatTimeAgo(session.lastFixAt, now).toLowerCase()}. Updates stop when the app is closed, so they may still be there.`;
    }
    return 'A place shows here only while the member chooses to share it.';
}

export function MemberPlaceTab({ memberId }: MemberPlaceTabProps): ReactElement {
    const { organization } = useCurrentUser();
    const now = useNow();
    const query = useMemberPlace(memberId);

    if (!organization.placeCheckinEnabled) {
        return (
            <EmptyState
                isCompact
                icon="location-outline"
                tone="neutral"
                title="Place check-in is off."
                message="An administrator can turn it on in the program’s settings."
            />
        );
    }
    return (
        <QueryContent
            query={query}
            isFullScreen
            subject="this member’s place"
            skeleton={<PlaceSessionSkeleton />}
        >
            {({ activeSession, endedSession }) =>
                activeSession ? (
                    <>
                        <PlaceSessionCard session={activeSession} />
                        <Footnote
                            icon="information-circle-outline"
                            text="This updates every 5 minutes, and only while their app is open."
                        />
                    </>
                ) : (
                    <EmptyState
                        isCompact
                        icon="location-outline"
                        tone="notice"
                        title="No place is shared right now."
                        message={describeEndedSession(endedSession, now)}
                    />
                )
            }
        </QueryContent>
    );
}
