import { parseAccountLink } from './accountLinks';

describe('parseAccountLink', () => {
    it.each([
        ['handrail://invite#a-B_9', 'invite'],
        ['handrail://reset-password#a-B_9', 'reset-password'],
        ['https://example.org/invite#a-B_9', 'invite'],
        ['Open https://example.org/invite?source=mail#a-B_9. See you soon', 'invite'],
    ])('reads the kind and the token of %s', (text, kind) => {
        expect(parseAccountLink(text)).toEqual({ kind, token: 'a-B_9' });
    });

    it.each(['', 'handrail://invite', 'handrail://invite#', 'handrail://journal#abc'])(
        'returns null for "%s"',
        (text) => {
            expect(parseAccountLink(text)).toBeNull();
        },
    );
});
