import fc from 'fast-check';
import { addLocalDays, countDaysBetween, getIsoWeekStart } from './localDates';

it('counts the days that were added', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: -5_000, max: 5_000 }),
            (dayCount) =>
                countDaysBetween('2027-03-14', addLocalDays('2027-03-14', dayCount)) === dayCount,
        ),
        { seed: 1 },
    );
});

it('counts a leap day', () => {
    expect(countDaysBetween('2027-03-01', '2028-03-01')).toBe(366);
});

it('starts an ISO week on the Monday before a Sunday', () => {
    expect(getIsoWeekStart('2027-01-03')).toBe('2026-12-28');
});
