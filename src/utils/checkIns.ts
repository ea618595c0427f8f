import type { Schemas } from '@/api/types';
import { getMoodLabel } from '@/theme';
import { getIsoWeekStart } from './localDates';
import { formatCount } from './text';

export type CheckIn = Schemas['CheckIn'];
export type CheckInKind = CheckIn['kind'];
export type CheckInScores = Pick<CheckIn, 'mood' | 'craving' | 'sleepHours'>;
export type CheckInPeriod = Pick<CheckIn, 'kind' | 'localDate'>;

export const MAXIMUM_CRAVING = 10;
export const MAXIMUM_SLEEP_HOURS = 24;
export const HIGH_CRAVING_THRESHOLD = 8;

export const CHECK_IN_TITLES: Record<CheckInKind, string> = {
    daily: 'Daily check-in',
    weekly: 'Weekly check-in',
};

/** Identifies a check-in by its day or ISO week, which it has before the server assigns an id. */
export function getPeriodKey({ kind, localDate }: CheckInPeriod): string {
    return `${kind}:${kind === 'weekly' ? getIsoWeekStart(localDate) : localDate}`;
}

export function findCheckIn<TCheckIn extends CheckInPeriod>(
    checkIns: readonly TCheckIn[],
    period: CheckInPeriod,
): TCheckIn | undefined {
    const periodKey = getPeriodKey(period);
    return checkIns.find(
        (checkIn) => checkIn.kind === period.kind && getPeriodKey(checkIn) === periodKey,
    );
}

/** The server's order: the latest `localDate` first, and weekly before daily on the same date. */
export function compareNewestFirst(left: CheckInPeriod, right: CheckInPeriod): number {
    if (left.localDate !== right.localDate) {
        return left.localDate < right.localDate ? 1 : -1;
    }
    return right.kind.localeCompare(left.kind);
}

export function needsSupport({ mood, craving }: CheckInScores): boolean {
    return craving >= HIGH_CRAVING_THRESHOLD || mood === 1;
}

export function getCravingLabel(craving: number): string {
    if (craving === 0) {
        return 'None';
    }
    if (craving <= 3) {
        return 'Mild';
    }
    if (craving <= 5) {
        return 'Moderate';
    }
    return craving < HIGH_CRAVING_THRESHOLD ? 'Strong' : 'Very strong';
}

/** "Cravings 2 · Sleep 7.5 h". */
export function formatScores({ craving, sleepHours }: CheckInScores): string {
    return `Cravings ${craving} · Sleep ${sleepHours} h`;
}

/** For screen readers: "mood Good, cravings 2 of 10, sleep 7.5 hours". */
export function describeScores({ mood, craving, sleepHours }: CheckInScores): string {
    return `mood ${getMoodLabel(mood)}, cravings ${craving} of ${MAXIMUM_CRAVING}, sleep ${formatCount(sleepHours, 'hour')}`;
}
