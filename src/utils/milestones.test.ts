import { formatMilestoneProgress, getMilestoneProgress } from './milestones';

it.each([
    ['2027-01-11', '2027-01-11', 'Day 1 is tomorrow'],
    ['2027-01-10', '2027-01-11', '1 day today'],
    ['2026-11-25', '2027-01-11', '13 days to 60'],
    ['2026-01-12', '2027-01-11', '1 day to 1 year'],
    ['2027-03-01', '2028-02-29', '1 day to 1 year'],
    ['2024-02-29', '2027-02-28', '3 years today'],
    ['2016-01-21', '2027-01-11', '10 days to 11 years'],
])('words the progress from %s to %s as "%s"', (startDate, today, expectedText) => {
    expect(formatMilestoneProgress(getMilestoneProgress(startDate, today))).toBe(expectedText);
});

it('lists the milestones of the first year', () => {
    const { milestones } = getMilestoneProgress('2027-01-01', '2027-01-11');

    expect(milestones.map(({ dayCount }) => dayCount)).toEqual([
        1, 7, 14, 30, 60, 90, 180, 270, 365,
    ]);
});

it('counts 0 when today is before the start date', () => {
    expect(getMilestoneProgress('2027-01-12', '2027-01-11').dayCount).toBe(0);
});
