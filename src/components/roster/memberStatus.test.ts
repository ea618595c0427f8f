import { formatLastCheckIn } from './memberStatus';

const NOW = new Date(2027, 0, 11, 18, 24).getTime();

describe('formatLastCheckIn', () => {
    it.each([
        [11, 'Today, 7:05 AM'],
        [10, 'Yesterday, 7:05 AM'],
        [9, 'Jan 9'],
    ])('formats a check-in of January %i as "%s"', (dayOfMonth, expectedText) => {
        const lastCheckInAt = new Date(2027, 0, dayOfMonth, 7, 5).toISOString();
        expect(formatLastCheckIn(lastCheckInAt, NOW)).toBe(expectedText);
    });
});
