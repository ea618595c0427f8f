import { describeTrend, listCheckInDays, summarizeTrend } from './checkInTrend';

function createCheckIn(localDate, values = {}) {
    return { kind: 'daily' as const, localDate, mood: 4, craving: 2, sleepHours: 7, ...values };
}

it.each(['2027-03-14', '2026-11-01'])(
    'has one point for %s, when the clocks change',
    (localDate) => {
        const days = listCheckInDays([createCheckIn(localDate)], `${localDate.slice(0, 8)}20`, 30);

        expect(days.filter(({ checkIn }) => checkIn).map((day) => day.localDate)).toEqual([
            localDate,
        ]);
    },
);

it('leaves a gap for a day without a daily check-in', () => {
    const checkIns = [
        createCheckIn('2027-01-11'),
        createCheckIn('2027-01-10', { kind: 'weekly' }),
        createCheckIn('2027-01-09', { mood: 2 }),
    ];

    const days = listCheckInDays(checkIns, '2027-01-11', 3);

    expect(days.map(({ checkIn }) => checkIn?.mood)).toEqual([2, undefined, 4]);
});

it('averages only the days with a check-in', () => {
    const checkIns = [
        createCheckIn('2027-01-11'),
        createCheckIn('2027-01-09', { mood: 1, craving: 0 }),
    ];

    expect(summarizeTrend(listCheckInDays(checkIns, '2027-01-11', 7))).toEqual({
        checkInCount: 2,
        averages: { mood: 2.5, craving: 1, sleepHours: 7 },
    });
});

it('describes a range without check-ins', () => {
    expect(describeTrend(listCheckInDays([], '2027-01-11', 7))).toBe(
        'Mood and cravings over the last 7 days. No check-ins.',
    );
});
