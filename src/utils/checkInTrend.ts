import type { CheckInPeriod, CheckInScores } from './checkIns';
import { addLocalDays } from './localDates';
import { formatCount } from './text';

export interface CheckInDay<TCheckIn = CheckInScores> {
    localDate: string;
    /** Undefined on a day without a daily check-in. */
    checkIn: TCheckIn | undefined;
}

export interface TrendSummary {
    checkInCount: number;
    /** Rounded to one decimal place. Null when `checkInCount` is 0. */
    averages: CheckInScores | null;
}

/** The `dayCount` days that end on `endDate`, oldest first, each with its daily check-in. */
export function listCheckInDays<TCheckIn extends CheckInPeriod>(
    checkIns: readonly TCheckIn[],
    endDate: string,
    dayCount: number,
): CheckInDay<TCheckIn>[] {
    const startDate = addLocalDays(endDate, 1 - dayCount);
    const checkInsByDate = new Map(
        checkIns
            .filter(({ kind, localDate }) => kind === 'daily' && localDate >= startDate)
            .map((checkIn) => [checkIn.localDate, checkIn]),
    );
    return Array.from({ length: dayCount }, (_, index) => {
        const localDate = addLocalDays(startDate, index);
        return { localDate, checkIn: checkInsByDate.get(localDate) };
    });
}

export function summarizeTrend(days: readonly CheckInDay[]): TrendSummary {
    const checkIns = days.flatMap(({ checkIn }) => checkIn ?? []);
    if (checkIns.length === 0) {
        return { checkInCount: 0, averages: null };
    }
    function getAverage(score: keyof CheckInScores): number {
        const total = checkIns.reduce((sum, checkIn) => sum + checkIn[score], 0);
        return Math.round((total / checkIns.length) * 10) / 10;
    }
    return {
        checkInCount: checkIns.length,
        averages: {
            mood: getAverage('mood'),
            craving: getAverage('craving'),
            sleepHours: getAverage('sleepHours'),
        },
    };
}

/** The chart's text alternative. */
export function describeTrend(days: readonly CheckInDay[]): string {
    const checkIns = days.flatMap(({ checkIn }) => checkIn ?? []);
    const introduction = `Mood and cravings over the last ${days.length} days.`;
    function describeScore(score: 'mood' | 'craving'): string {
        const values = checkIns.map((checkIn) => checkIn[score]);
        return `lowest ${Math.min(...values)}, highest ${Math.max(...values)}, latest ${values.at(-1)}`;
    }
    if (checkIns.length === 0) {
        return `${introduction} No check-ins.`;
    }
    return [
        introduction,
        `${formatCount(checkIns.length, 'check-in')}.`,
        `Mood out of 5: ${describeScore('mood')}.`,
        `Cravings out of 10: ${describeScore('craving')}.`,
    ].join(' ');
}
