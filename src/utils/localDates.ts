import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';

/** Converts `YYYY-MM-DD` to noon on the phone, where no offset change can shift the day. */
export function parseLocalDate(localDate: string): Date {
    const [year = NaN, month = NaN, day = NaN] = localDate.split('-').map(Number);
    return new Date(year, month - 1, day, 12);
}

/** The inverse of `parseLocalDate`. For the day of an instant, use `getLocalDate`. */
export function serializeLocalDate(date: Date): string {
    return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(localDate: string, dayCount: number): string {
    return serializeLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
    return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(localDate: string): number {
    return getISODay(parseLocalDate(localDate));
}

export function getIsoWeekStart(localDate: string): string {
    return addLocalDays(localDate, 1 - getIsoWeekday(localDate));
}
