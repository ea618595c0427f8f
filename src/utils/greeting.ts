import { getFirstName } from './names';

function getDayPeriod(hour: number): string {
    if (hour >= 5 && hour < 12) {
        return 'morning';
    }
    return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

/** "Good evening, Jordan", by the hour of `now` in the phone's zone. */
export function formatGreeting(displayName: string, now: number): string {
    const firstName = getFirstName(displayName);
    return `Good ${getDayPeriod(new Date(now).getHours())}, ${firstName}`;
}
