import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import type { CheckInList } from '@/hooks/queries/useCheckIns';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { findCheckIn, getPeriodKey } from '@/utils/checkIns';
import { getIsoWeekday } from '@/utils/localDates';
import { findSupportCheckIn } from '@/utils/supportCheckIn';
import { CheckInCardHeader } from './CheckInCardHeader';
import { FailedCheckInCard } from './FailedCheckInCard';
import { SupportCard } from './SupportCard';
import { TodayCard } from './TodayCard';

type CheckInCardsProps = CheckInList;

export function CheckInCards({ query, checkIns }: CheckInCardsProps): ReactElement {
    const { weeklyCheckinEnabled, weeklyDueWeekday } = useCurrentUser().organization;
    const today = useToday();
    const supportCheckIn = findSupportCheckIn(checkIns, today, useNow());
    const isWeeklyDue = weeklyCheckinEnabled && getIsoWeekday(today) === weeklyDueWeekday;
    const dailyCheckIn = findCheckIn(checkIns, { kind: 'daily', localDate: today });
    const weeklyCheckIn = isWeeklyDue
        ? findCheckIn(checkIns, { kind: 'weekly', localDate: today })
        : undefined;
    const otherFailedCheckIns = checkIns.filter(
        (checkIn) =>
            checkIn.syncState === 'failed' && checkIn !== dailyCheckIn && checkIn !== weeklyCheckIn,
    );
    const settledStatus = query.data ? 'loaded' : 'unavailable';

    return (
        <>
            {supportCheckIn && <SupportCard checkIn={supportCheckIn} />}
            <TodayCard
                checkIns={checkIns}
                today={today}
                historyStatus={query.isPending ? 'loading' : settledStatus}
            />
            {isWeeklyDue && (
                <Card>
                    <CheckInCardHeader
                        kind="weekly"
                        checkIn={weeklyCheckIn}
                        title="Weekly check-in"
                        subtitle={
                            weeklyCheckIn
                                ? 'You can edit it until the week ends'
                                : 'Look back on your wins and challenges'
                        }
                    />
                </Card>
            )}
            {otherFailedCheckIns.map((checkIn) => (
                <FailedCheckInCard key={getPeriodKey(checkIn)} checkIn={checkIn} today={today} />
            ))}
        </>
    );
}
