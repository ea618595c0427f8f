import { describeAlert, formatResolution } from './alertText';

const TODAY = '2027-01-11';

function createAlert(type, valuesByDay, overrides = {}) {
    const occurrences = valuesByDay.map(([day, values]) => ({
        localDate: `2027-01-${day}`,
        checkInId: null,
        mood: 2,
        craving: 9,
        sleepHours: 4.5,
        ...values,
    }));
    return { type, status: 'open', occurrences, occurrenceCount: occurrences.length, ...overrides };
}

describe('a high-craving alert', () => {
    it('gives the values of the latest occurrence', () => {
        expect(describeAlert(createAlert('high_craving', [['11']]), TODAY)).toEqual({
            summary: 'Cravings 9 of 10, mood low, 4.5 hours of sleep.',
        });
    });

    it('dates an occurrence that is not from today', () => {
        const { summary } = describeAlert(createAlert('high_craving', [['10']]), TODAY);
        expect(summary).toMatch(/^Yesterday: Cravings 9/);
    });

    it('lists earlier occurrences, and counts those that were not sent', () => {
        const alert = createAlert('high_craving', [['11'], ['09', { craving: 8 }]], {
            occurrenceCount: 5,
        });
        expect(describeAlert(alert, TODAY).detail).toBe('Earlier cravings: 8 on Jan 9 · 3 more');
    });
});

describe('a low-mood alert', () => {
    it('counts only the latest streak', () => {
        const days = [['11'], ['10'], ['09'], ['05'], ['04'], ['03']];
        const { summary } = describeAlert(createAlert('low_mood_streak', days), TODAY);
        expect(summary).toBe('Mood has been low for 3 days in a row.');
    });

    it('gives a lower bound for a streak that fills the occurrences', () => {
        const alert = createAlert('low_mood_streak', [['11'], ['10'], ['09']], {
            occurrenceCount: 20,
        });
        expect(describeAlert(alert, TODAY).summary).toContain('at least 3 days');
    });
});

describe('a missed-check-in alert', () => {
    it('lists several dates', () => {
        expect(describeAlert(createAlert('missed_checkin', [['10'], ['08']]), TODAY)).toEqual({
            summary: '2 days without a check-in.',
            detail: 'Jan 10 · Jan 8',
        });
    });

    it('omits a date whose check-in arrived late', () => {
        const alert = createAlert('missed_checkin', [['10', { checkInId: 'id' }], ['09']]);
        expect(describeAlert(alert, TODAY).summary).toBe('No check-in on Saturday, Jan 9.');
    });
});

it.each([
    [{ isAutoResolved: false, resolvedByName: 'Dev Lal' }, 'Resolved by Dev Lal'],
    [{ isAutoResolved: false, resolvedByName: null }, 'Resolved by a former staff member'],
    [{ isAutoResolved: true, resolvedByName: null }, 'Resolved automatically'],
])('formats the resolution %j', (alert, expectedText) => {
    expect(formatResolution(alert)).toBe(expectedText);
});
