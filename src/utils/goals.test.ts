import { describeGoal, type Goal } from './goals';

const TODAY = '2027-01-11';
const UTC_OFFSETS = [{ startsAt: '2026-01-01T00:00:00Z', offsetMinutes: -300 }];

it.each<[Partial<Goal>, string]>([
    [{}, ''],
    [{ dueDate: '2027-01-10' }, 'Was due yesterday'],
    [{ dueDate: '2027-01-11' }, 'Due today'],
    [{ dueDate: '2027-01-17' }, 'Due Sunday'],
    [{ dueDate: '2027-01-18' }, 'Due Jan 18'],
    [{ dueDate: '2027-01-12', isCoachSet: true }, 'Set with coach · Due tomorrow'],
    [{ dueDate: '2027-01-01', completedAt: '2027-01-12T03:00:00Z' }, 'Completed today'],
])('describes %j as %j', (fields, expected) => {
    expect(describeGoal(fields as Goal, TODAY, UTC_OFFSETS)).toBe(expected);
});
