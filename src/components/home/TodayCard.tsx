import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { CheckInItem } from '@/hooks/queries/useCheckIns';
import { useClockValue } from '@/hooks/useClockValue';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { findCheckIn, formatPhoneDeadline } from '@/utils/checkIns';
import { parseLocalDate } from '@/utils/localDates';
import { getDayEndTime } from '@/utils/organizationTime';
import { CheckInCardHeader } from './CheckInCardHeader';
import { MoodWeek } from './MoodWeek';

interface TodayCardProps {
    checkIns: readonly CheckInItem[];
    today: string;
    historyStatus: 'loading' | 'loaded' | 'unavailable';
}

const WEEK_HEIGHT = 52;

/** "Check in" works in every `historyStatus`: only the week of moods needs the history. */
export function TodayCard({ checkIns, today, historyStatus }: TodayCardProps): ReactElement {
    const dayEndTime = getDayEndTime(today, useCurrentUser().organization.utcOffsets);
    const deadline = useClockValue((now) => formatPhoneDeadline(dayEndTime, now) ?? '');
    const checkIn = findCheckIn(checkIns, { kind: 'daily', localDate: today });
    return (
        <Card>
            <CheckInCardHeader
                kind="daily"
                checkIn={checkIn}
                title={checkIn ? 'Today’s check-in' : 'How was today?'}
                subtitle={
                    checkIn
                        ? `You can edit it until ${deadline || 'midnight'}`
                        : format(parseLocalDate(today), 'EEEE, MMMM d')
                }
            />
            {historyStatus === 'loaded' && <MoodWeek checkIns={checkIns} today={today} />}
            {historyStatus === 'loading' && (
                <SkeletonGroup>
                    <Skeleton height={WEEK_HEIGHT} />
                </SkeletonGroup>
            )}
            {deadline && !checkIn ? (
                <Footnote icon="time-outline" text={`Open until ${deadline}.`} />
            ) : null}
        </Card>
    );
}
