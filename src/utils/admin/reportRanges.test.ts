import { getRecentWeeksRange, moveRangeEnd } from './reportRanges';

const RANGE = { from: '2026-12-01', to: '2026-12-31' };

it('starts a range of recent weeks on a Monday', () => {
    expect(getRecentWeeksRange('2027-01-13', 4)).toEqual({ from: '2026-12-21', to: '2027-01-13' });
});

it.each([
    ['from', '2026-11-01', { from: '2026-11-01', to: '2026-12-31' }],
    ['from', '2027-01-05', { from: '2027-01-05', to: '2027-01-05' }],
    ['from', '2025-01-01', { from: '2025-01-01', to: '2026-01-01' }],
    ['to', '2026-11-05', { from: '2026-11-05', to: '2026-11-05' }],
    ['to', '2028-01-01', { from: '2027-01-01', to: '2028-01-01' }],
] as const)('keeps the range valid when %s moves to %s', (end, date, expectedRange) => {
    expect(moveRangeEnd(RANGE, end, date)).toEqual(expectedRange);
});
