import { describe, expect, it } from 'vitest';
import { parsePeopleFile } from '../../src/modules/peopleImport/parsePeopleFile.ts';
import { planImport, type Directory } from '../../src/modules/peopleImport/planImport.ts';

const DIRECTORY: Directory = {
    houses: [],
    users: [
        {
            id: '1',
            email: 'ana@example.org',
            displayName: 'Ana Ruiz',
            role: 'coach',
            status: 'active',
        },
        {
            id: '2',
            email: 'old@example.org',
            displayName: 'Old Coach',
            role: 'coach',
            status: 'deactivated',
        },
    ],
};
const HEADER = 'Name,Email,Role,House,Coach email';
const CLEAN_LINES = [
    HEADER,
    'Zoë Brontë,zoe@example.org,member,Elm Court,kim@example.org',
    'Kim Ito,kim@example.org,coach,,',
    'Lee Wong,lee@example.org,house manager,Elm Court,',
];
const CLEAN_TEXT = CLEAN_LINES.join('\n');

function planFile(content: string | Buffer) {
    return planImport(parsePeopleFile(Buffer.from(content)), DIRECTORY);
}

function getPeople(text: string) {
    return planFile(text).rows.map((row) => ({ ...row, rowNumber: undefined }));
}

describe('a file as spreadsheets save it', () => {
    it.each([
        ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
        ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
        ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
        ['CRLF line ends', CLEAN_LINES.join('\r\n')],
        ['CR line ends', CLEAN_LINES.join('\r')],
        ['a title row', `Residents; January, 2027\n\n${CLEAN_TEXT}`],
        ['empty rows', CLEAN_LINES.join('\n,,,,\n\n')],
        ['50,000 trailing empty rows', CLEAN_TEXT + '\r\n,,,,'.repeat(50_000)],
        ['a repeated header', `${CLEAN_TEXT}\n${HEADER}`],
        ['an extra column', CLEAN_LINES.map((line) => `"Room, floor",${line}`).join('\n')],
        [
            'numbered empty rows',
            [...CLEAN_LINES, ',,,,'].map((line, index) => `${index},${line}`).join('\n'),
        ],
        ['full-width letters', CLEAN_TEXT.replace('member', 'ｍｅｍｂｅｒ')],
        ['padded cells', CLEAN_TEXT.replaceAll(',', ' ,\u00a0')],
        ['quoted cells', CLEAN_LINES.map((line) => `"${line.replaceAll(',', '";"')}"`).join('\n')],
        ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
        [
            'other header spellings',
            CLEAN_TEXT.replace(HEADER, 'FULL NAME,E-mail Address,role,house_name,Coach’s Email'),
        ],
        [
            'other letter case',
            CLEAN_TEXT.replace('zoe@', 'ZOE@')
                .replace('Elm Court', 'elm court')
                .replace('house manager', 'House Manager'),
        ],
        ['a coach given by name', CLEAN_TEXT.replace('Court,kim@example.org', 'Court,kim ito')],
    ])('with %s imports like a clean one', (_, text) => {
        expect(getPeople(text)).toEqual(getPeople(CLEAN_TEXT));
    });

    it('joins first and last names', () => {
        expect(
            planFile('First name,Last name,Email\nKim,Ito,kim@example.org').rows[0]?.displayName,
        ).toBe('Kim Ito');
    });

    it('keeps quotation marks inside a name', () => {
        expect(planFile('Name,Email\nRobert "Bob" Ng,bob@example.org').rows[0]?.displayName).toBe(
            'Robert "Bob" Ng',
        );
    });

    it('names the columns that it ignores', () => {
        expect(planFile('Email,Phone\nkim@example.org,555').ignoredColumnNames).toEqual(['Phone']);
    });

    it('numbers rows as the spreadsheet does', () => {
        const text = 'Title\n\nEmail,Notes\nkim@example.org,"two\nlines"\n\nlee@example.org';
        expect(planFile(text).rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
    });
});

describe('a row that is not imported', () => {
    it.each([
        ['Max,,,,', 'email_missing', null],
        ['Max,max at example.org,,,', 'email_invalid', 'max at example.org'],
        ['Max,max@example,,,', 'email_invalid', 'max@example'],
        ['Max,KIM@example.org,,,', 'email_repeated', '3'],
        ['Max,max@example.org,janitor,,', 'role_unknown', 'janitor'],
        ['Max,max@example.org,,,nobody@example.org', 'coach_unknown', 'nobody@example.org'],
        ['Max,max@example.org,,,lee@example.org', 'coach_unknown', 'lee@example.org'],
        ['Max,max@example.org,,,old@example.org', 'coach_unknown', 'old@example.org'],
        [
            'Ana Ruiz,ruiz@example.org,coach,,\nMax,max@example.org,,,Ana Ruiz',
            'coach_ambiguous',
            'Ana Ruiz',
        ],
        ['Bell, Max,max@example.org,member,Elm Court,kim@example.org', 'too_many_cells', null],
        ['JosÃ©,max@example.org,,,', 'text_garbled', 'JosÃ©'],
        ['Max\0,max@example.org,,,', 'text_garbled', 'Max\ufffd'],
        ['Jos\ufffd,max@example.org,,,', 'text_garbled', 'Jos\ufffd'],
        [`${'x'.repeat(121)},max@example.org,,,`, 'name_too_long', null],
        [`Max,max@example.org,,${'x'.repeat(121)},`, 'house_too_long', null],
        ['Ana,ana@example.org,,,', 'already_active', null],
        ['Old,old@example.org,,,', 'already_deactivated', null],
    ])('%j has the outcome %s', (line, outcome, invalidValue) => {
        expect(planFile(`${CLEAN_TEXT}\n${line}`).rows.at(-1)).toMatchObject({
            outcome,
            invalidValue,
        });
    });
});

describe('a file that is refused', () => {
    it.each([
        ['Windows-1252', Buffer.from(CLEAN_TEXT, 'latin1'), 'file_not_utf8'],
        ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le'), 'file_not_utf8'],
        ['no bytes', '', 'email_column_missing'],
        ['no header', CLEAN_LINES.slice(1).join('\n'), 'email_column_missing'],
        ['only a header', HEADER, 'file_empty'],
        ['two email columns', 'Email,E-mail\na@example.org,b@example.org', 'column_repeated'],
        [
            'a person below 10,000 empty rows',
            `Email${'\n'.repeat(10_001)}a@example.org`,
            'too_many_rows',
        ],
        [
            'an Email column after 200 others',
            `${'Other,'.repeat(200)}Email`,
            'email_column_missing',
        ],
        ['2,001 rows', `Email${'\na@example.org'.repeat(2_001)}`, 'too_many_rows'],
    ])('with %s gets its code', (_, content, code) => {
        expect(() => planFile(content)).toThrow(expect.objectContaining({ code }));
    });

    it('names the row of an unclosed quotation mark', () => {
        expect(() => planFile(`${CLEAN_TEXT}\n"Max,max@example.org\nBo,bo@example.org`)).toThrow(
            expect.objectContaining({ code: 'file_malformed', extensions: { rowNumber: 5 } }),
        );
    });
});
