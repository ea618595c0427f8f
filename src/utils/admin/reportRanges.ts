import { addLocalDays, getIsoWeekStart } from '../localDates';
import { DAYS_PER_WEEK } from '../timeUnits';

/** Both dates are `YYYY-MM-DD`, and included. */
export interface ReportRange {
    from: string;
    to: string;
}

/** The server refuses a longer range. */
const MAXIMUM_DAY_COUNT = 366;

/** The `weekCount` ISO weeks up to `today`, of which only the current one is partial. */
export function getRecentWeeksRange(today: string, weekCount: number): ReportRange {
    return {
        from: addLocalDays(getIsoWeekStart(today), -DAYS_PER_WEEK * (weekCount - 1)),
        to: today,
    };
}

function clampDate(date: string, minimumDate: string, maximumDate: string): string {
    if (date < minimumDate) {
        return minimumDate;
    }
    return date > maximumDate ? maximumDate : date;
}

/** Sets one end of `range` to `date`, and moves the other only as far as keeps the range valid. */
export function moveRangeEnd(
    range: ReportRange,
    end: keyof ReportRange,
    date: string,
): ReportRange {
    return end === 'from'
        ? { from: date, to: clampDate(range.to, date, addLocalDays(date, MAXIMUM_DAY_COUNT - 1)) }
        : {
              from: clampDate(range.from, addLocalDays(date, 1 - MAXIMUM_DAY_COUNT), date),
              to: date,
          };
}
