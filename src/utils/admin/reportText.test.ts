import { formatMinutes } from './reportText';

it.each([
    [null, '–'],
    [0, 'Under 1 min'],
    [59, '59 min'],
    [120, '2 h'],
    [125, '2 h 5 min'],
    [4_320, '3 days'],
])('formats %s minutes as %s', (minuteCount, expectedText) => {
    expect(formatMinutes(minuteCount)).toBe(expectedText);
});
