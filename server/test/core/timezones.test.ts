import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getLocalDate, getUtcOffsets, isTimezoneName } from '../../src/utils/timezones.ts';

const NOW = new Date('2027-01-11T15:00:00Z');
const timezones = fc.constantFrom(
    'America/New_York',
    'America/St_Johns',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Africa/Casablanca',
    'Pacific/Kiritimati',
    'UTC',
);
const instants = fc.date({
    min: new Date('2026-01-11'),
    max: new Date('2028-01-11'),
    noInvalidDate: true,
});

describe('time zones', () => {
    it('gives the same date as Intl', () => {
        fc.assert(
            fc.property(timezones, instants, (timeZone, instant) => {
                expect(getLocalDate(instant, timeZone)).toBe(
                    instant.toLocaleDateString('en-CA', { timeZone }),
                );
            }),
            { seed: 1 },
        );
    });

    it('lists offsets that reproduce the local date', () => {
        fc.assert(
            fc.property(timezones, instants, (timezone, instant) => {
                const { offsetMinutes } = getUtcOffsets(timezone, NOW).findLast(
                    ({ startsAt }) => new Date(startsAt) <= instant,
                );
                const localDate = new Date(instant.getTime() + offsetMinutes * 60_000)
                    .toISOString()
                    .slice(0, 10);
                expect(localDate).toBe(getLocalDate(instant, timezone));
            }),
            { seed: 1 },
        );
    });

    it('finds a transition at a half hour', () => {
        expect(getUtcOffsets('America/St_Johns', NOW)).toContainEqual({
            startsAt: '2027-03-14T05:30:00.000Z',
            offsetMinutes: -150,
        });
    });

    it.each(['EST', '+05:00', 'Mars/Olympus', ''])('refuses the name "%s"', (name) => {
        expect(isTimezoneName(name)).toBe(false);
    });
});
