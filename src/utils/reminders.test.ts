import { listReminders } from './reminders';

const EVENING = new Date(2027, 0, 11, 19, 0);

function listReminderDates(overrides: Partial<Parameters<typeof listReminders>[0]> = {}): Date[] {
    return listReminders({
        now: EVENING.getTime(),
        reminderTime: '20:00',
        doneDate: null,
        utcOffsets: createUtcOffsets(0),
        ...overrides,
    }).map(({ date }) => date);
}

/** An organization whose zone is `hourCount` hours ahead of the phone's. */
function createUtcOffsets(hourCount: number) {
    return [
        {
            startsAt: '2026-01-01T00:00:00.000Z',
            offsetMinutes: hourCount * 60 - EVENING.getTimezoneOffset(),
        },
    ];
}

it('lists one reminder a day for 30 days', () => {
    expect(listReminderDates()).toEqual(
        Array.from({ length: 30 }, (_, index) => new Date(2027, 0, 11 + index, 20, 0)),
    );
});

it('starts tomorrow once the time has passed', () => {
    expect(listReminderDates({ reminderTime: '18:30' })[0]).toEqual(new Date(2027, 0, 12, 18, 30));
});

it('skips the day that is done', () => {
    expect(listReminderDates({ doneDate: '2027-01-11' })[0]).toEqual(new Date(2027, 0, 12, 20, 0));
});

it("keeps tonight's reminder when it falls on the organization's next day", () => {
    const dates = listReminderDates({ doneDate: '2027-01-11', utcOffsets: createUtcOffsets(4) });
    expect(dates[0]).toEqual(new Date(2027, 0, 11, 20, 0));
});

it("keeps the phone's time across a change of its clocks", () => {
    const dates = listReminderDates({ now: new Date(2027, 2, 10).getTime() });
    expect(new Set(dates.map((date) => date.getHours()))).toEqual(new Set([20]));
});
