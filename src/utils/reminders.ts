import { addDays } from 'date-fns/addDays';
import type { LocalNotification } from '@/services/types/notifications';
import { serializeLocalDate } from './localDates';
import { getLocalDate, type UtcOffsets } from './organizationTime';

/** A repeating trigger cannot skip a day, so each reminder is dated. iOS keeps at most 64. */
const REMINDER_DAY_COUNT = 30;

export const REMINDER_DATA_TYPE = 'reminder';

interface ReminderOptions {
    /** The phone's time in epoch milliseconds. */
    now: number;
    /** `HH:mm` in the phone's zone. */
    reminderTime: string;
    /** The organization's date that already has a check-in, if any. */
    doneDate: string | null;
    utcOffsets: UtcOffsets;
}

export function listReminders({
    now,
    reminderTime,
    doneDate,
    utcOffsets,
}: ReminderOptions): LocalNotification[] {
    const [hours = 0, minutes = 0] = reminderTime.split(':').map(Number);
    const dates = Array.from({ length: REMINDER_DAY_COUNT }, (_, dayIndex) => {
        const date = addDays(now, dayIndex);
        date.setHours(hours, minutes, 0, 0);
        return date;
    });
    return dates
        .filter(
            (date) => date.getTime() > now && getLocalDate(date.getTime(), utcOffsets) !== doneDate,
        )
        .map((date) => ({
            id: `reminder-${serializeLocalDate(date)}`,
            title: 'Handrail',
            // Shown on the lock screen, so it names nothing about recovery.
            body: 'Take a minute for today',
            date,
            data: { type: REMINDER_DATA_TYPE },
        }));
}
