import { formatShortDate, formatTime } from './dateFormat';
import { countDaysBetween, serializeLocalDate } from './localDates';
import { ERASED_STAFF_NAME, getFirstName } from './names';

const MAXIMUM_EXACT_COUNT = 99;

/** A null `senderName` is that of an erased account. */
export function getSenderLabel(senderName: string | null, isOwn: boolean): string {
    if (isOwn) {
        return 'You';
    }
    return senderName === null ? ERASED_STAFF_NAME : getFirstName(senderName);
}

/** The server stops counting at 100. */
export function formatUnreadCount(unreadCount: number): string {
    const count = unreadCount > MAXIMUM_EXACT_COUNT ? `${MAXIMUM_EXACT_COUNT}+` : unreadCount;
    return `${count} unread ${unreadCount === 1 ? 'message' : 'messages'}`;
}

/** "6:02 PM", "Yesterday" or "Jan 8", in the phone's time zone. */
export function formatTimeOrDay(instant: string, now: number): string {
    const date = serializeLocalDate(new Date(instant));
    const today = serializeLocalDate(new Date(now));
    const dayCount = countDaysBetween(date, today);
    if (dayCount <= 0) {
        return formatTime(instant);
    }
    return dayCount === 1 ? 'Yesterday' : formatShortDate(date, today);
}
