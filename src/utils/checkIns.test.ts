import { findCheckIn, formatPhoneDeadline, getHistorySectionTitle } from './checkIns';

it.each([
    ['2027-01-17', true],
    ['2027-01-18', false],
])("finds Monday's weekly check-in on %s: %s", (localDate, isExpected) => {
    const checkIns = [{ kind: 'weekly' as const, localDate: '2027-01-11' }];

    expect(findCheckIn(checkIns, { kind: 'weekly', localDate }) !== undefined).toBe(isExpected);
});

it.each([
    ['2027-01-11', 'This week'],
    ['2027-01-04', 'Last week'],
    ['2027-01-03', 'January'],
    ['2026-12-31', 'December 2026'],
])('files %s under "%s"', (localDate, expectedTitle) => {
    expect(getHistorySectionTitle(localDate, '2027-01-12')).toBe(expectedTitle);
});

it.each([
    [new Date(2027, 0, 12, 0), undefined],
    [new Date(2027, 0, 11, 21), '9:00 PM, your time'],
    [new Date(2027, 0, 12, 3), '3:00 AM tomorrow, your time'],
])('words a day that ends at %s as %s', (dayEnd, expectedText) => {
    expect(formatPhoneDeadline(dayEnd.getTime(), new Date(2027, 0, 11, 18).getTime())).toBe(
        expectedText,
    );
});
