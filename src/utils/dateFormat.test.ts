import { formatDateTime, formatRelativeDay, formatTimeAgo } from './dateFormat';

const NOW = new Date(2027, 0, 12, 18, 2).getTime();

it.each([
    ['2027-01-12', 'Today'],
    ['2027-01-11', 'Yesterday'],
    ['2027-01-10', 'Sunday, Jan 10'],
    ['2026-12-31', 'Thursday, Dec 31, 2026'],
])('formats the day %s as "%s"', (localDate, expected) => {
    expect(formatRelativeDay(localDate, '2027-01-12')).toBe(expected);
});

it('formats an instant with its day and time', () => {
    expect(formatDateTime(NOW, NOW)).toBe('Today, 6:02 PM');
});

it.each([
    [-5, 'Just now'],
    [1, '1 minute ago'],
    [180, '3 hours ago'],
    [2_880, '2 days ago'],
    [14_400, 'Jan 2'],
])('formats an age of %d minutes as "%s"', (minuteCount, expected) => {
    expect(formatTimeAgo(NOW - minuteCount * 60_000, NOW)).toBe(expected);
});
