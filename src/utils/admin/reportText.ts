import { formatCount, MISSING_VALUE } from '../text';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../timeUnits';

/** "86%" for 0.857. */
export function formatRate(rate: number | null): string {
    return rate === null ? MISSING_VALUE : `${Math.round(rate * 100)}%`;
}

export function formatAverage(average: number | null): string {
    return average === null ? MISSING_VALUE : average.toFixed(1);
}

/** "12 min", "2 h 5 min" or "3 days". */
export function formatMinutes(minuteCount: number | null): string {
    if (minuteCount === null) {
        return MISSING_VALUE;
    }
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const remainder = minuteCount % MINUTES_PER_HOUR;
    if (hourCount >= 2 * HOURS_PER_DAY) {
        return formatCount(Math.round(hourCount / HOURS_PER_DAY), 'day');
    }
    if (hourCount === 0) {
        return remainder === 0 ? 'Under 1 min' : `${remainder} min`;
    }
    return remainder === 0 ? `${hourCount} h` : `${hourCount} h ${remainder} min`;
}
