import { createWordPatterns, getExcerpt, splitAtMatches } from './textSearch';

it.each([
    ['WALK', 'I walked', true],
    ["didn't", 'I didn’t call', true],
    ['(a+b', 'so (a+b)', true],
    ['w.lk', 'I walked', false],
])('matches %j against %j: %s', (searchText, text, expected) => {
    expect(createWordPatterns(searchText)[0]?.test(text)).toBe(expected);
});

it('puts the matches of every word at odd indexes', () => {
    expect(splitAtMatches('A long walk', createWordPatterns('walk long'))).toEqual([
        'A ',
        'long',
        ' ',
        'walk',
        '',
    ]);
});

it('starts an excerpt at a whole word shortly before a late match', () => {
    expect(getExcerpt(`${'evening '.repeat(20)}river`, /river/)).toBe(
        '…evening evening evening river',
    );
});

it('joins the lines of an excerpt', () => {
    expect(getExcerpt('First.\n\nSecond.')).toBe('First. Second.');
});
