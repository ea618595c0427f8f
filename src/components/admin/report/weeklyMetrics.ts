import type { Schemas } from '@/api/types';
import { formatAverage, formatRate } from '@/utils/admin/reportText';
import { MAXIMUM_SLEEP_HOURS } from '@/utils/checkIns';
import type { WeeklyMetric } from './WeeklyChartCard';

const USUAL_MAXIMUM_SLEEP_HOURS = 12;

export const CHECK_IN_RATE_METRIC: WeeklyMetric = {
    name: 'Check-in rate',
    label: 'Check-in rate %',
    color: 'success',
    domain: [0, 100],
    getValue: ({ checkInRate }) => (checkInRate === null ? null : checkInRate * 100),
    formatValue: ({ checkInRate }) => formatRate(checkInRate),
};

export const MOOD_METRIC: WeeklyMetric = {
    name: 'Mood',
    label: 'Mood 1–5',
    color: 'accent',
    domain: [1, 5],
    getValue: ({ averageMood }) => averageMood,
    formatValue: ({ averageMood }) => formatAverage(averageMood),
};

export const CRAVING_METRIC: WeeklyMetric = {
    name: 'Cravings',
    label: 'Cravings 0–10',
    color: 'warning',
    isDashed: true,
    domain: [0, 10],
    getValue: ({ averageCraving }) => averageCraving,
    formatValue: ({ averageCraving }) => formatAverage(averageCraving),
};

/** The scale reaches 24 hours only when one of `weeks` needs it. */
export function createSleepMetric(weeks: Schemas['ReportPeriod'][]): WeeklyMetric {
    const hasLongSleep = weeks.some(
        ({ averageSleepHours }) => (averageSleepHours ?? 0) > USUAL_MAXIMUM_SLEEP_HOURS,
    );
    return {
        name: 'Sleep',
        label: 'Hours of sleep',
        color: 'notice',
        domain: [0, hasLongSleep ? MAXIMUM_SLEEP_HOURS : USUAL_MAXIMUM_SLEEP_HOURS],
        getValue: ({ averageSleepHours }) => averageSleepHours,
        formatValue: ({ averageSleepHours }) => formatAverage(averageSleepHours),
    };
}
