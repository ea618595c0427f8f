import { format } from 'date-fns/format';
import { countDaysBetween, parseLocalDate, serializeLocalDate } from './localDates';
import type { Instant } from './organizationTime';
import { formatCount } from './text';
import { HOURS_PER_DAY, MINUTE_MS, MINUTES_PER_HOUR } from './timeUnits';

const MAXIMUM_RELATIVE_DAY_COUNT = 6;

function formatWithOptionalYear(localDate: string, today: string, pattern: string): string {
    const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
    return format(parseLocalDate(localDate), isCurrentYear ? pattern : `${pattern}, yyyy`);
}

function getRelativeDayName(localDate: string, today: string): string | undefined {
    return { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[countDaysBetween(today, localDate)];
}

/** "Jan 10", with the year when it is not that of `today`. */
export function formatShortDate(localDate: string, today: string): string {
    return formatWithOptionalYear(localDate, today, 'MMM d');
}

/** "Sunday, Jan 10", with the year when it is not that of `today`. */
export function formatWeekdayDate(localDate: string, today: string): string {
    return formatWithOptionalYear(localDate, today, 'EEEE, MMM d');
}

/** "January 10, 2027". */
export function formatLongDate(localDate: string): string {
    return format(parseLocalDate(localDate), 'MMMM d, yyyy');
}

/** "Today", "Yesterday", "Tomorrow" or "Sunday, Jan 10". */
export function formatRelativeDay(localDate: string, today: string): string {
    return getRelativeDayName(localDate, today) ?? formatWeekdayDate(localDate, today);
}

/** "6:02 PM", in the phone's time zone. */
export function formatTime(instant: Instant): string {
    return format(new Date(instant), 'h:mm a');
}

/** "8:00 PM" for "20:00". */
export function formatTimeOfDay(timeOfDay: string): string {
    const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
    return formatTime(new Date(2000, 0, 1, hours, minutes).getTime());
}

/** "Today, 6:02 PM" or "Jan 10, 6:02 PM", in the phone's time zone. */
export function formatDateTime(instant: Instant, now: number): string {
    const date = serializeLocalDate(new Date(instant));
    const today = serializeLocalDate(new Date(now));
    return `${getRelativeDayName(date, today) ?? formatShortDate(date, today)}, ${formatTime(instant)}`;
}

/** "Just now", "12 minutes ago", "3 hours ago", "2 days ago", then "Jan 10". */
export function formatTimeAgo(instant: Instant, now: number): string {
    const minuteCount = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
    if (minuteCount < 1) {
        return 'Just now';
    }
    if (hourCount < 1) {
        return `${formatCount(minuteCount, 'minute')} ago`;
    }
    if (dayCount < 1) {
        return `${formatCount(hourCount, 'hour')} ago`;
    }
    if (dayCount <= MAXIMUM_RELATIVE_DAY_COUNT) {
        return `${formatCount(dayCount, 'day')} ago`;
    }
    return formatShortDate(
        serializeLocalDate(new Date(instant)),
        serializeLocalDate(new Date(now)),
    );
}
