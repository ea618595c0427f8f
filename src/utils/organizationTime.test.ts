import fc from 'fast-check';
import { getDayEndTime, getLocalDate } from './organizationTime';

const OFFSETS_BY_ZONE = {
    'America/New_York': [
        { startsAt: '2026-11-01T06:00:00Z', offsetMinutes: -300 },
        { startsAt: '2027-03-14T07:00:00Z', offsetMinutes: -240 },
        { startsAt: '2027-11-07T06:00:00Z', offsetMinutes: -300 },
    ],
    // Its clocks change at midnight.
    'America/Havana': [
        { startsAt: '2026-11-01T05:00:00Z', offsetMinutes: -300 },
        { startsAt: '2027-03-14T05:00:00Z', offsetMinutes: -240 },
        { startsAt: '2027-11-07T05:00:00Z', offsetMinutes: -300 },
    ],
    'Asia/Kathmandu': [{ startsAt: '2026-01-01T00:00:00Z', offsetMinutes: 345 }],
};

const timeArbitrary = fc
    .tuple(fc.constantFrom('2027-03-12', '2027-11-05', '2027-12-29'), fc.nat(4 * 24 * 60))
    .map(([date, minuteCount]) => Date.parse(date) + minuteCount * 60_000);

describe.each(Object.entries(OFFSETS_BY_ZONE))('in %s', (timeZone, utcOffsets) => {
    const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone });

    it('getLocalDate agrees with the time-zone database', () => {
        fc.assert(
            fc.property(
                timeArbitrary,
                (time) => getLocalDate(time, utcOffsets) === formatter.format(time),
            ),
            { seed: 1, numRuns: 500 },
        );
    });

    it('getDayEndTime is the instant at which the date changes', () => {
        fc.assert(
            fc.property(timeArbitrary, (time) => {
                const localDate = formatter.format(time);
                const endTime = getDayEndTime(localDate, utcOffsets);
                return (
                    formatter.format(endTime - 1) === localDate &&
                    formatter.format(endTime) > localDate
                );
            }),
            { seed: 1 },
        );
    });
});
