import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestUser } from '../support/TestServer';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { launchApp, server } from './support/harness';

let member: TestUser;

beforeEach(async () => {
    ({ member } = await server.createProgram());
});

/** Inserts "Entry 1" to "Entry `count`", each one day older than the one before. */
function insertEntries(count: number) {
    return server.query(
        `INSERT INTO journal_entries (member_id, id, body, created_at, updated_at)
        SELECT $1, gen_random_uuid(), 'Entry ' || day_count, time, time
        FROM generate_series(1, $2) day_count,
            LATERAL (SELECT timestamptz '2027-01-11 18:00Z' - day_count * interval '1 day') t (time)`,
        [member.id, count],
    );
}

function expectStoredBodies(expectedBodies: string[]) {
    return waitFor(async () => {
        const rows = await server.query(
            'SELECT body FROM journal_entries WHERE deleted_at IS NULL',
        );
        expect(rows.map(({ body }) => body)).toEqual(expectedBodies);
    });
}

async function openJournal() {
    const device = await launchApp(member);
    await pressTab('Journal');
    return device;
}

async function typeEntry(text: string) {
    await pressButton('Write about today');
    await fillField('Your entry', text);
}

describe('an entry', () => {
    it('is saved once when Save is tapped three times', async () => {
        await openJournal();
        await typeEntry('A quiet day');
        const saveButton = screen.getByRole('button', { name: 'Save' });
        [1, 2, 3].forEach(() => fireEvent.press(saveButton));

        await screen.findByRole('button', { name: 'January 11, 2027, A quiet day' });
        await expectStoredBodies(['A quiet day']);
    });

    it('keeps its date when edited', async () => {
        await insertEntries(1);
        await openJournal();
        await pressButton(/Entry 1$/);
        await fillField('Your entry', 'Edited');
        await pressButton('Save');

        await screen.findByRole('button', { name: 'January 10, 2027, Edited' });
        await expectStoredBodies(['Edited']);
    });

    it('is deleted after asking', async () => {
        await insertEntries(1);
        await openJournal();
        await pressButton(/Entry 1$/);
        await pressButton('Delete entry');
        await pressButton('Delete');

        await screen.findByText('No entries yet.');
        await expectStoredBodies([]);
    });

    it('stays in the form when the phone cannot store it', async () => {
        const device = await openJournal();
        await typeEntry('A quiet day');
        device.services.keyValueStorage.setWritesFailing(true);
        await pressButton('Save');

        await screen.findByText(/couldn’t save this on your phone/);
        expect(screen.getByDisplayValue('A quiet day')).toBeOnTheScreen();
    });

    it('keeps an edit made after another phone deleted it, and saves it as a new one', async () => {
        await insertEntries(1);
        await openJournal();
        await pressButton(/Entry 1$/);
        await server.query(`UPDATE journal_entries SET body = '', deleted_at = updated_at`);
        await fillField('Your entry', 'Edited');
        await pressButton('Save');
        await screen.findByText(/deleted on another phone/);
        await pressButton('Retry');

        await expectStoredBodies(['Edited']);
        await waitFor(() => expect(screen.queryAllByText('Edited').length).toBe(1));
    });
});

describe('a draft', () => {
    it('is restored after the app is killed in the background', async () => {
        const device = await openJournal();
        await typeEntry('Half a thought');
        await device.setAppState('background');
        await device.kill();
        await device.setAppState('active');
        await device.launch();
        await pressTab('Journal');
        await pressButton('Continue your draft');

        expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
    });

    it('is kept when the form is closed at once', async () => {
        await openJournal();
        await typeEntry('abc');
        await pressButton('Close');
        await pressButton('Continue your draft');

        expect(await screen.findByDisplayValue('abc')).toBeOnTheScreen();
    });

    it('is cleared by saving', async () => {
        const device = await openJournal();
        await device.setOnline(false);
        await typeEntry('abc');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Write about today' })).toBeOnTheScreen();
    });

    it('can be discarded', async () => {
        await openJournal();
        await typeEntry('abc');
        await pressButton('Discard draft');
        await pressButton('Discard');
        await pressButton('Close');

        expect(await screen.findByRole('button', { name: 'Write about today' })).toBeOnTheScreen();
    });
});

describe('search', () => {
    async function searchJournal(text: string) {
        await pressButton('Search your journal');
        await fillField('Search entries', text);
    }

    it('finds and opens an entry that the phone has not loaded', async () => {
        await insertEntries(1_000);
        await openJournal();
        await searchJournal('ENTRY 999');
        await pressButton(/Entry 999$/);

        expect(await screen.findByDisplayValue('Entry 999')).toBeOnTheScreen();
    });

    it('covers the loaded entries offline, and says so', async () => {
        await insertEntries(1_000);
        const device = await openJournal();
        await screen.findByText('Entry 1');
        await device.setOnline(false);
        await searchJournal('entry 140');

        await screen.findByRole('button', { name: /Entry 140$/ });
        expect(screen.getByText(/search covers the recent entries/)).toBeOnTheScreen();
    });
});

it('refuses a gratitude item over its limit, and keeps the text', async () => {
    await openJournal();
    await pressTab('Gratitude');
    await pressButton(/grateful for/);
    await fillField('I’m grateful for', '🌱'.repeat(281));
    await pressButton('Save');

    await screen.findByText('Use 280 characters or fewer.');
    expect(screen.getByDisplayValue('🌱'.repeat(281))).toBeOnTheScreen();
});
