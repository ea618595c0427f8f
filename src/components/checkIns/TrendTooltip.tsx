import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { fontScaleLimits, getMoodLabel } from '@/theme';
import type { CheckInDay } from '@/utils/checkInTrend';
import { parseLocalDate } from '@/utils/localDates';

interface TrendTooltipProps {
    day: CheckInDay;
    today: string;
}

const TEXT_PROPS = {
    variant: 'captionStrong',
    maxFontSizeMultiplier: fontScaleLimits.bar,
} as const;

export function TrendTooltip({
    day: { localDate, checkIn },
    today,
}: TrendTooltipProps): ReactElement {
    return (
        <>
            <Text {...TEXT_PROPS}>
                {localDate === today ? 'Today' : format(parseLocalDate(localDate), 'EEE, MMM d')}
            </Text>
            {checkIn ? (
                <>
                    <Text {...TEXT_PROPS} color="accent">
                        {`Mood ${checkIn.mood} · ${getMoodLabel(checkIn.mood)}`}
                    </Text>
                    <Text {...TEXT_PROPS} color="warning">{`Cravings ${checkIn.craving}`}</Text>
                    <Text {...TEXT_PROPS} color="secondary">{`Sleep ${checkIn.sleepHours} h`}</Text>
                </>
            ) : (
                <Text {...TEXT_PROPS} color="secondary">
                    No check-in
                </Text>
            )}
        </>
    );
}
