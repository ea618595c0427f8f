import { screen, waitFor } from '@testing-library/react-native';
import type { TestProgram } from '../support/TestServer';
import { openPeople, openProgramScreen } from './support/adminSteps';
import { fillField, pressButton, pressControl, pressTab } from './support/controlSteps';
import { server } from './support/harness';

let program: TestProgram;

beforeEach(async () => {
    program = await server.createProgram();
});

async function expectOrganization(expectedSettings: object) {
    await waitFor(async () =>
        expect(await server.request(program.member, 'GET', '/me')).toMatchObject({
            organization: expectedSettings,
        }),
    );
}

describe('houses', () => {
    it('adds a house', async () => {
        await openProgramScreen(program.admin, /^Houses/);
        await pressButton('New house');
        await fillField('House name', 'Birch Court');
        await pressButton('Add house');
        expect(await screen.findByRole('button', { name: 'Birch Court, Empty' })).toBeOnTheScreen();
    });

    it('explains a name that is taken', async () => {
        await openProgramScreen(program.admin, /^Houses/);
        await pressButton(/^Oak House, /);
        await fillField('House name', 'maple street house');
        await pressButton('Save');
        expect(
            await screen.findByText('You already have a house with this name.'),
        ).toBeOnTheScreen();
    });

    it('removes an empty house', async () => {
        await server.request(program.admin, 'POST', '/houses', { name: 'Birch Court' });
        await openProgramScreen(program.admin, /^Houses/);
        await pressButton('Birch Court, Empty');
        await pressButton('Remove house');
        await pressButton('Remove');
        await waitFor(async () => expect(await server.query('SELECT FROM houses')).toHaveLength(2));
    });
});

describe('program settings', () => {
    it('turns on place check-in', async () => {
        await openProgramScreen(program.admin, /^Program settings/);
        await pressControl('switch', 'Place check-in');
        await expectOrganization({ placeCheckinEnabled: true });
    });

    it('reverts a switch that could not be saved', async () => {
        const device = await openProgramScreen(program.admin, /^Program settings/);
        await device.setOnline(false);
        await pressControl('switch', 'Place check-in');
        await screen.findByText(/We couldn’t connect/);
        expect(screen.getByRole('switch', { name: 'Place check-in' })).not.toBeChecked();
    });

    it('finds a time zone by search and changes to it', async () => {
        await openProgramScreen(program.admin, /^Program settings/);
        await pressButton('Time zone, New York');
        await fillField('Search', 'los ang');
        await pressControl('radio', 'Los Angeles');
        await pressButton('Change time zone');
        await expectOrganization({ timezone: 'America/Los_Angeles' });
    });

    it('changes a help number', async () => {
        await openProgramScreen(program.admin, /^Program settings/);
        await pressButton('Crisis line, 988');
        await fillField('Phone number', '116 123');
        await pressButton('Save');
        expect(
            await screen.findByRole('button', { name: 'Crisis line, 116 123' }),
        ).toBeOnTheScreen();
    });
});

describe('the import', () => {
    async function chooseFile(bytes: Uint8Array) {
        const device = await openPeople(program.admin);
        device.services.files.setPickedFile('people.csv', bytes);
        await pressButton('Add people');
        await pressButton(/^Import from a spreadsheet/);
        await pressButton('Choose a file');
    }

    it('names a bad row with its number and cause', async () => {
        await chooseFile(Buffer.from('Name,Email\nZoë,zoe@example.org\nTom,tom'));
        await screen.findByText('Row 3 · Tom');
        expect(screen.getByText('“tom” isn’t an email address.')).toBeOnTheScreen();
    });

    it('invites people with their accents intact', async () => {
        await chooseFile(Buffer.from('Name,Email\nZoë 李,zoe@example.org'));
        await pressButton('Send 1 invite');
        await screen.findByText('We’re emailing 1 invite');
        expect(
            await server.query("SELECT display_name FROM users WHERE status = 'invited'"),
        ).toEqual([{ display_name: 'Zoë 李' }]);
    });

    it.each([
        [
            'is not UTF-8',
            Buffer.from('Name,Email\nZoë,zoe@example.org', 'latin1'),
            /isn’t UTF-8.*CSV UTF-8/,
        ],
        ['is too large', Buffer.alloc(2 * 1024 * 1024), /over 1 MB.*CSV UTF-8/],
    ])('says how to save a file that %s', async (_, bytes, expectedMessage) => {
        await chooseFile(bytes);
        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });
});

it("words an administrator's change in the log", async () => {
    await server.request(program.admin, 'PATCH', `/users/${program.member.id}`, {
        coachId: program.otherCoach.id,
    });
    await openProgramScreen(program.admin, /^Activity log/);
    expect(await screen.findByText('Made Luis Ortega the coach of Jordan Reyes')).toBeOnTheScreen();
});

it('exports the report as a CSV file', async () => {
    const device = await openProgramScreen(program.admin, /^Report/);
    await screen.findByText('Active members');
    await pressTab('4 weeks');
    await pressButton('Export as CSV');
    await waitFor(() =>
        expect(device.services.files.sharedFiles).toMatchObject([
            {
                fileName: 'handrail-report-2026-12-21-to-2027-01-11.csv',
                content: expect.stringMatching(/^\ufeff"House",/),
            },
        ]),
    );
});
