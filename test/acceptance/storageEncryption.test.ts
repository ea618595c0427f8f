import { screen, waitFor } from '@testing-library/react-native';
import { NOTE_LABEL, submitCheckIn } from './support/checkInSteps';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { createDevice, server } from './support/harness';

const PRIVATE_TEXT = 'Lighthouse at low tide';

const FLOWS = [
    {
        name: 'journal',
        storedRowQuery: 'SELECT 1 FROM journal_entries WHERE body = $1',
        async saveText() {
            await pressTab('Journal');
            await pressButton('Write about today');
            await fillField('Your entry', PRIVATE_TEXT);
            await pressButton('Save');
            await screen.findByRole('button', { name: new RegExp(PRIVATE_TEXT) });
        },
    },
    {
        name: 'check-in',
        storedRowQuery: 'SELECT 1 FROM check_ins WHERE note = $1',
        async saveText() {
            await pressButton('Check in');
            await fillField(NOTE_LABEL, PRIVATE_TEXT);
            await submitCheckIn('Good');
        },
    },
    {
        name: 'message',
        storedRowQuery: 'SELECT 1 FROM messages WHERE body = $1',
        async saveText() {
            await pressTab(/^Messages/);
            await fillField('Message your care team', PRIVATE_TEXT);
            await pressButton('Send');
            await screen.findByText('Sending…');
        },
    },
];

it.each(FLOWS)(
    'never writes $name text in the clear, as a draft, unsent or cached',
    async ({ storedRowQuery, saveText }) => {
        const device = await createDevice();
        const setItem = jest.spyOn(device.services.keyValueStorage, 'setItem');
        await device.launch((await server.createProgram()).member);
        await device.setOnline(false);
        await saveText();
        // The text reaches the server after a restart, which shows that it was in storage.
        await device.relaunch();
        await device.setOnline(true);
        await waitFor(async () =>
            expect(await server.query(storedRowQuery, [PRIVATE_TEXT])).toHaveLength(1),
        );
        await device.setAppState('background');
        await device.kill();

        const writtenTexts = setItem.mock.calls.flatMap(([key, value]) => [
            key,
            value,
            Buffer.from(value, 'base64').toString(),
        ]);
        expect(writtenTexts.filter((text) => text.includes(PRIVATE_TEXT))).toEqual([]);
    },
);
