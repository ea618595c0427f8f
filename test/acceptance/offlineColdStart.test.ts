import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { submitCheckIn } from './support/checkInSteps';
import { fillField, pressButton, pressControl, pressTab } from './support/controlSteps';
import { createDevice, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

const MISSING_DATA_PATTERN = /No connection|We couldn.t (load|refresh)/;
let device: TestDevice;

async function waitUntilRequestsSettle(fetchSpy: jest.SpyInstance) {
    let settledCount = 0;
    await waitFor(async () => {
        const previousCount = settledCount;
        settledCount = (await Promise.allSettled(fetchSpy.mock.results.map(({ value }) => value)))
            .length;
        expect([previousCount, settledCount]).toEqual([settledCount, fetchSpy.mock.calls.length]);
    });
}

/** The app saves its cache on entering the background, where the system then kills it. */
async function killInBackground() {
    const writeSpy = jest.spyOn(device.services.keyValueStorage, 'setItem');
    await device.setAppState('background');
    await waitFor(() =>
        expect(writeSpy).toHaveBeenCalledWith(
            expect.stringMatching(/queryCache$/),
            expect.anything(),
        ),
    );
    await device.kill();
    await device.setAppState('active');
}

// The member opens only Home while online.
beforeEach(async () => {
    await server.reset({ hasDemoData: true });
    device = await createDevice();
    const fetchSpy = jest.spyOn(device.services, 'fetch');
    await device.launch(await server.signInDemoUser('jordan'));
    await screen.findByText('47');
    await waitUntilRequestsSettle(fetchSpy);
    await device.setOnline(false);
    await killInBackground();
    await device.launch();
});

/** `path` names the tabs (as `{ tab }`) and buttons to press, starting on Home. */
async function openScreen(path: (string | RegExp | { tab: string | RegExp })[]) {
    for (const target of path) {
        await (typeof target === 'object' && 'tab' in target
            ? pressTab(target.tab)
            : pressButton(target));
    }
}

const HISTORY_TAB = { tab: 'History' };
const JOURNAL_TAB = { tab: 'Journal' };
const GRATITUDE_PATH = [JOURNAL_TAB, { tab: 'Gratitude' }];
const MESSAGES_TAB = { tab: /^Messages/ };

describe('after a cold start without a network', () => {
    it.each([
        ['Home', [], 'Go to three meetings this week'],
        ['History', [HISTORY_TAB], 'Sunday, Jan 10'],
        ['the 90-day chart', [HISTORY_TAB, { tab: '90 days' }], / of 90$/],
        ['a check-in with its comments', [HISTORY_TAB, /\d comments?$/], /^Maya/],
        ['Sobriety', [/days sober/], '128 days'],
        ['Goals', ['See all goals'], 'Book a dentist appointment'],
        ['a coach-set goal', [/Set with coach/], /^Monday, Wednesday/],
        ['Journal', [JOURNAL_TAB], /^Cooked for the house/],
        ['Gratitude', GRATITUDE_PATH, 'Fresh sheets'],
        ['Recovery plan', ['Recovery plan'], /^Payday/],
        ['Messages', [MESSAGES_TAB], 'The van leaves at 6:30 tonight.'],
        ['Share a place', ['Share a place'], /connection/],
        ['Get help', ['Get help'], /^Ray \(sponsor\)/],
        ['Notifications', [/^Notifications/], /sent a message/],
        ['Account', ['Account'], '8:00 PM'],
        ['Who can see my data', ['Account', 'Who can see my data'], /^Maya/],
        ['Data deletion', ['Account', 'Request data deletion'], 'Your password'],
    ])('shows %s from the cache', async (_name, path, expectedText) => {
        await openScreen(path);

        expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
        expect(screen.queryAllByText(MISSING_DATA_PATTERN)).toHaveLength(0);
        expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    });

    it.each([
        ['journal entry', [JOURNAL_TAB, 'Write about today'], 'Your entry', 'Save'],
        ['gratitude item', [...GRATITUDE_PATH, /grateful for/], 'I’m grateful for', 'Save'],
        ['goal', ['See all goals', 'New goal'], 'Goal', 'Save goal'],
        ['plan section', ['Recovery plan', 'Edit triggers'], 'Triggers', 'Save'],
        ['message', [MESSAGES_TAB], 'Message your care team', 'Send'],
    ])('shows a new %s at once', async (_name, path, fieldLabel, submitLabel) => {
        await openScreen(path);
        await fillField(fieldLabel, 'Written offline');
        await pressButton(submitLabel);

        expect(await screen.findByText('Written offline')).toBeOnTheScreen();
        expect(screen.getByText(/^(Waiting to sync|Sending)/)).toBeOnTheScreen();
    });

    it('shows a check-in at once', async () => {
        await pressButton('Check in');
        await submitCheckIn('Good');

        expect(await screen.findByText('Done')).toBeOnTheScreen();
    });

    it('shows a corrected start date at once', async () => {
        await openScreen([/days sober/, /^Correct my date/, /^Start date,/]);
        fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-01');
        await pressButton('Save date');

        expect(
            await screen.findByRole('button', { name: 'Correct my date, January 1, 2027' }),
        ).toBeOnTheScreen();
    });

    it('shows a completed goal at once', async () => {
        await pressControl('checkbox', 'Update my résumé');

        expect(await screen.findByText('Completed today')).toBeOnTheScreen();
    });

    it('removes a deleted journal entry at once', async () => {
        await openScreen([JOURNAL_TAB, /Cooked for the house/, 'Delete entry', 'Delete']);

        await screen.findByText(/^Bad night/);
        expect(screen.queryByText(/^Cooked for the house/)).not.toBeOnTheScreen();
    });
});
