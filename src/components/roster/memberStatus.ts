import type { Schemas } from '@/api/types';
import { formatDateTime, formatShortDate } from '@/utils/dateFormat';
import { countDaysBetween, serializeLocalDate } from '@/utils/localDates';
import { getLocalDate, type UtcOffsets } from '@/utils/organizationTime';
import { formatCount } from '@/utils/text';

type Member = Schemas['Member'];

export function formatDaysSober(daysSober: number | null): string {
    if (daysSober === null) {
        return 'No start date';
    }
    return daysSober === 0 ? 'Today is day 0' : `${formatCount(daysSober, 'day')} sober`;
}

/** "Today, 6:02 PM" or "Yesterday, 6:02 PM", then the date alone, which fits beside an alert's pill. */
export function formatLastCheckIn(lastCheckInAt: string, now: number): string {
    const date = serializeLocalDate(new Date(lastCheckInAt));
    const today = serializeLocalDate(new Date(now));
    return countDaysBetween(date, today) > 1
        ? formatShortDate(date, today)
        : formatDateTime(lastCheckInAt, now);
}

/** Ignores `member.daysSober`, which a cached response can carry past midnight. */
export function getDaysSober({ sobrietyStartDate }: Member, today: string): number | null {
    return sobrietyStartDate === null
        ? null
        : Math.max(0, countDaysBetween(sobrietyStartDate, today));
}

/** `member.hasCheckedInToday` alone can be about yesterday in a cached response. */
export function hasCheckedInOn(member: Member, today: string, utcOffsets: UtcOffsets): boolean {
    return (
        member.hasCheckedInToday &&
        member.lastCheckInAt !== null &&
        getLocalDate(member.lastCheckInAt, utcOffsets) >= today
    );
}
