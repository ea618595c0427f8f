import { findSupportCheckIn } from './supportCheckIn';

const SAVED_AT = '2027-01-12T04:58:00.000Z';

function createCheckIn(values) {
    return {
        localDate: '2027-01-11',
        mood: 3,
        craving: 2,
        updatedAt: SAVED_AT,
        syncState: 'synced',
        ...values,
    };
}

it.each([
    [{ craving: 8 }, true],
    [{ craving: 7 }, false],
    [{ mood: 1 }, true],
    [{ mood: 2 }, false],
])('offers support after %j: %s', (values, isExpected) => {
    const checkIn = findSupportCheckIn([createCheckIn(values)], '2027-01-11', Date.parse(SAVED_AT));

    expect(checkIn !== undefined).toBe(isExpected);
});

it.each([
    ['2027-01-12T05:10:00Z', true],
    ['2027-01-12T14:00:00Z', false],
])('offers support at %s for a check-in from 23:58: %s', (now, isExpected) => {
    const checkIn = findSupportCheckIn([createCheckIn({ mood: 1 })], '2027-01-12', Date.parse(now));

    expect(checkIn !== undefined).toBe(isExpected);
});

it('prefers an unsent check-in to a sent one', () => {
    const checkIns = [createCheckIn({ mood: 1 }), createCheckIn({ mood: 1, syncState: 'pending' })];

    expect(findSupportCheckIn(checkIns, '2027-01-11', Date.parse(SAVED_AT))).toBe(checkIns[1]);
});
