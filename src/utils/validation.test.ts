import { createRequiredTextSchema, createTextSchema } from './validation';

it('counts an emoji as one character', () => {
    expect(createTextSchema(2).isValidSync('🙂🙂')).toBe(true);
});

it('names the limit of a text that is too long', () => {
    expect(() => createTextSchema(2).validateSync('abc')).toThrow('Use 2 characters or fewer.');
});

it('treats white space as a missing required text', () => {
    expect(() => createRequiredTextSchema(5, 'Write something.').validateSync('  ')).toThrow(
        'Write something.',
    );
});
