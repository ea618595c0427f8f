import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';
import { listReminders } from '@/utils/reminders';
import { useNotificationPrefs } from '../queries/useNotificationPrefs';
import { useTodayCheckIn } from '../queries/useTodayCheckIn';
import { useCurrentUser } from '../useCurrentUser';
import { useIsForeground } from '../useIsForeground';
import { useNotificationPermission } from '../useNotificationPermission';
import { useNotificationPrompt } from './useNotificationPrompt';

/** Keeps a member's dated reminders scheduled, and refills them on every resume. */
export function useCheckInReminders(): void {
    const { notifications, clock } = useServices();
    const { utcOffsets } = useCurrentUser().organization;
    const { permission } = useNotificationPermission();
    const { prefs } = useNotificationPrefs();
    const checkIn = useTodayCheckIn();
    const isForeground = useIsForeground();
    const doneDate = checkIn && checkIn.syncState !== 'failed' ? checkIn.localDate : null;
    const isEnabled = prefs?.reminderEnabled && permission === 'granted';
    // Until both values have loaded, the reminders of the last run stay as they are.
    const reminderTime = permission && prefs?.reminderTime;

    // After a check-in, the member knows what tomorrow's reminder is for.
    useNotificationPrompt(doneDate !== null);

    useEffect(() => {
        if (reminderTime === undefined || !isForeground) {
            return;
        }
        const reminders = isEnabled
            ? listReminders({ now: clock.getTime(), reminderTime, doneDate, utcOffsets })
            : [];
        // The next resume repeats a failed call.
        notifications.replaceScheduled(reminders).catch(() => undefined);
    }, [isEnabled, reminderTime, doneDate, utcOffsets, isForeground, notifications, clock]);
}
