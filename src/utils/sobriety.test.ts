import {
    applyPeriodChange,
    formatReassurance,
    getStartDateError,
    summarizePeriods,
} from './sobriety';

const UPDATED_AT = '2027-01-11T15:00:00.000Z';
const PERIODS = [
    { id: 'first', startDate: '2026-07-20', endedAt: '2026-11-25', updatedAt: UPDATED_AT },
    { id: 'second', startDate: '2026-11-25', endedAt: null, updatedAt: UPDATED_AT },
];

it('totals the periods and finds the longest', () => {
    expect(summarizePeriods(PERIODS, '2027-01-11')).toEqual({
        totalDayCount: 175,
        longestDayCount: 128,
    });
});

it('ends the current period when a new one starts', () => {
    const change = { id: 'third', periodIndex: 2, startDate: '2027-01-10' };

    const periods = applyPeriodChange(PERIODS, change, UPDATED_AT);

    expect(periods.map(({ endedAt }) => endedAt)).toEqual(['2026-11-25', '2027-01-10', null]);
});

it('changes the period that another device created at the same index', () => {
    const change = { id: 'other', periodIndex: 1, startDate: '2026-12-01' };

    expect(applyPeriodChange(PERIODS, change, UPDATED_AT)).toMatchObject([
        { id: 'first', endedAt: '2026-12-01' },
        { id: 'second', startDate: '2026-12-01' },
    ]);
});

it('refuses a date before the previous start', () => {
    expect(getStartDateError('2026-11-24', '2026-11-25', '2027-01-11')).toBe(
        'Choose November 25, 2026 or a later day.',
    );
});

it.each([
    [0, 'Starting again counts.'],
    [1, 'Your 1 day still counts.'],
])('words a period of %i days as "%s"', (dayCount, expectedText) => {
    expect(formatReassurance(dayCount)).toBe(expectedText);
});
