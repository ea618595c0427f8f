import type { Schemas } from '@/api/types';
import { formatLongDate } from './dateFormat';
import { countDaysBetween } from './localDates';
import { formatCount } from './text';

export type SobrietyPeriod = Schemas['SobrietyPeriod'];
export type SobrietyFormMode = 'set' | 'correct' | 'restart';

export interface PeriodChange {
    id: string;
    /** The index in the list of periods, oldest first. One past the end starts a new period. */
    periodIndex: number;
    startDate: string;
}

export function countPeriodDays({ startDate, endedAt }: SobrietyPeriod, today: string): number {
    return Math.max(countDaysBetween(startDate, endedAt ?? today), 0);
}

export function summarizePeriods(
    periods: readonly SobrietyPeriod[],
    today: string,
): { totalDayCount: number; longestDayCount: number } {
    const dayCounts = periods.map((period) => countPeriodDays(period, today));
    return {
        totalDayCount: dayCounts.reduce((total, dayCount) => total + dayCount, 0),
        longestDayCount: Math.max(0, ...dayCounts),
    };
}

/** Predicts the server's list after `change`: a period ends on the day that the next one starts. */
export function applyPeriodChange(
    periods: readonly SobrietyPeriod[],
    { id, periodIndex, startDate }: PeriodChange,
    updatedAt: string,
): SobrietyPeriod[] {
    const storedIndex = periods.findIndex((period) => period.id === id);
    const index = storedIndex === -1 ? Math.min(periodIndex, periods.length) : storedIndex;
    return [
        ...periods.slice(0, index),
        { id: periods[index]?.id ?? id, startDate, endedAt: null, updatedAt },
        ...periods.slice(index + 1),
    ].map((period, listIndex, allPeriods) => ({
        ...period,
        endedAt: allPeriods[listIndex + 1]?.startDate ?? null,
    }));
}

/** The index of the period that a form in `mode` writes. */
export function getTargetIndex(periods: readonly SobrietyPeriod[], mode: SobrietyFormMode): number {
    return mode === 'restart' ? periods.length : Math.max(periods.length - 1, 0);
}

export function getStartDateError(
    startDate: string,
    minimumDate: string,
    today: string,
): string | undefined {
    if (startDate > today) {
        return 'Choose today or an earlier day.';
    }
    if (startDate < minimumDate) {
        return `Choose ${formatLongDate(minimumDate)} or a later day.`;
    }
    return undefined;
}

/** "Your 128 days still count." */
export function formatReassurance(dayCount: number): string {
    if (dayCount === 0) {
        return 'Starting again counts.';
    }
    return `Your ${formatCount(dayCount, 'day')} still ${dayCount === 1 ? 'counts' : 'count'}.`;
}
