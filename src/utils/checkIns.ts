import { format } from 'date-fns/format';
import type { Organization, Schemas } from '@/api/types';
import { getMoodLabel } from '@/theme';
import { formatTime } from './dateFormat';
import { addLocalDays, getIsoWeekStart, parseLocalDate } from './localDates';
import { formatCount } from './text';
import { DAY_MS, DAYS_PER_WEEK } from './timeUnits';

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

const WEEK_MS = DAYS_PER_WEEK * DAY_MS;
const FIRST_MONDAY_TIME = Date.parse('1970-01-05');

/** Counts ISO weeks without date-fns, because a long history needs a key for every row. */
function getWeekIndex(localDate: string): number {
    return Math.floor((Date.parse(localDate) - FIRST_MONDAY_TIME) / WEEK_MS);
}

/** Identifies a check-in by its day or ISO week, which it has before the server assigns an id. */
export function getPeriodKey({ kind, localDate }: CheckInPeriod): string {
    return `${kind}:${kind === 'weekly' ? getWeekIndex(localDate) : localDate}`;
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

/** "This week", "Last week", then the month: "January", or "December 2026" in another year. */
export function getHistorySectionTitle(localDate: string, today: string): string {
    const weekStart = getIsoWeekStart(today);
    if (localDate >= weekStart) {
        return 'This week';
    }
    if (localDate >= addLocalDays(weekStart, -7)) {
        return 'Last week';
    }
    const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
    return format(parseLocalDate(localDate), isCurrentYear ? 'MMMM' : 'MMMM yyyy');
}

/**
 * `dayEndTime` in the phone's zone: "2:00 PM tomorrow, your time". Undefined when that is the
 * phone's own midnight.
 */
export function formatPhoneDeadline(dayEndTime: number, now: number): string | undefined {
    const dayEnd = new Date(dayEndTime);
    if (dayEnd.getHours() === 0 && dayEnd.getMinutes() === 0) {
        return undefined;
    }
    const isTomorrow = dayEnd.getDate() !== new Date(now).getDate();
    return `${formatTime(dayEndTime)}${isTomorrow ? ' tomorrow' : ''}, your time`;
}

export function isEditable(
    checkIn: CheckInPeriod,
    today: string,
    { weeklyCheckinEnabled }: Pick<Organization, 'weeklyCheckinEnabled'>,
): boolean {
    const { kind } = checkIn;
    const isCurrent = getPeriodKey(checkIn) === getPeriodKey({ kind, localDate: today });
    return isCurrent && (kind === 'daily' || weeklyCheckinEnabled);
}
