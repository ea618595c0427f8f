import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    insertCheckIns,
    NOTE_LABEL,
    openWeeklyForm,
    selectMood,
    submitCheckIn,
    waitForStoredCheckIns,
} from './support/checkInSteps';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { launchApp, server } from './support/harness';

const HISTORY_ROW_NAME = /daily check-in, mood/;

describe('the daily check-in', () => {
    it('Acceptance check 2: shows Done on Home and one entry in History', async () => {
        await launchApp((await server.createProgram()).member);

        await pressButton('Check in');
        await submitCheckIn('Good', 2);

        expect(await screen.findByText('Done')).toBeOnTheScreen();
        await waitForStoredCheckIns([
            { local_date: '2027-01-11', mood: 4, craving: 2, sleep_hours: 7 },
        ]);
        await pressTab('History');
        expect(await screen.findAllByRole('button', { name: HISTORY_ROW_NAME })).toHaveLength(1);
    });

    it('Acceptance check 3: a second submission edits the first', async () => {
        await launchApp((await server.createProgram()).member);
        await pressButton('Check in');
        await submitCheckIn('Good', 2);
        await waitForStoredCheckIns([{ mood: 4 }]);

        await pressButton(/^Today’s check-in/);
        await submitCheckIn('Okay');

        await waitForStoredCheckIns([{ mood: 3, craving: 2 }]);
        await pressTab('History');
        expect(await screen.findAllByRole('button', { name: HISTORY_ROW_NAME })).toHaveLength(1);
    });

    it('asks for a mood, which has no default', async () => {
        await launchApp((await server.createProgram()).member);

        await pressButton('Check in');
        await pressButton('Save check-in');

        expect(await screen.findByText('Choose a mood.')).toBeOnTheScreen();
    });

    it('steps sleep from the last value entered', async () => {
        const { member } = await server.createProgram();
        await insertCheckIns(member.id, '2027-01-10', 1);
        await launchApp(member);

        await pressButton('Check in');
        await screen.findByText('6.5 h');
        await pressButton('Less sleep');

        expect(await screen.findByText('6 h')).toBeOnTheScreen();
    });

    it('lets a screen reader adjust cravings and hear the value', async () => {
        await launchApp((await server.createProgram()).member);
        await pressButton('Check in');
        const slider = await screen.findByRole('adjustable', { name: 'Cravings' });

        fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

        await waitFor(() => expect(slider).toHaveAccessibilityValue({ text: '1 of 10, Mild' }));
    });

    it('accepts a note of 2,000 emoji, as the server does', async () => {
        const note = '🙂'.repeat(2_000);
        await launchApp((await server.createProgram()).member);
        await pressButton('Check in');

        await fillField(NOTE_LABEL, note);
        await submitCheckIn('Good');

        await waitForStoredCheckIns([{ note }]);
    });

    it('stays open with an error when the phone cannot store the check-in', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await pressButton('Check in');
        await selectMood('Good');

        device.services.keyValueStorage.setWritesFailing(true);
        await pressButton('Save check-in');

        expect(await screen.findByText(/couldn’t save this on your phone/)).toBeOnTheScreen();
    });
});

describe('drafts', () => {
    it('restores the text after the app is backgrounded and killed', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await pressButton('Check in');
        await fillField(NOTE_LABEL, 'Long shift');

        await device.setAppState('background');
        await device.kill();
        device.services.appState.setState('active');
        await device.launch();
        await pressButton('Check in');

        expect(await screen.findByDisplayValue('Long shift')).toBeOnTheScreen();
    });

    it('keeps text that was typed just before leaving', async () => {
        await launchApp((await server.createProgram()).member);
        await pressButton('Check in');

        await fillField(NOTE_LABEL, 'abc');
        fireEvent.press(screen.getByRole('button', { name: 'Close' }));
        await pressButton('Check in');

        expect(await screen.findByDisplayValue('abc')).toBeOnTheScreen();
    });

    it('saves a form that was left open past midnight for the new day', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await pressButton('Check in');
        await fillField(NOTE_LABEL, 'Long shift');

        await device.setTime('2027-01-12T05:10:00Z');
        await screen.findByText('Started Monday, Jan 11');
        await submitCheckIn('Good');

        await waitForStoredCheckIns([{ local_date: '2027-01-12', note: 'Long shift' }]);
    });

    it('starts empty on the day after a saved check-in', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await pressButton('Check in');
        await fillField(NOTE_LABEL, 'Long shift');
        await submitCheckIn('Good');

        await device.setTime('2027-01-12T15:00:00Z');
        await pressButton('Check in');

        expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
    });
});

describe('the weekly check-in', () => {
    it('is a separate record, started from its card on the due day', async () => {
        await launchApp((await server.createProgram({ weeklyDueWeekday: 1 })).member);

        await pressButton('Start weekly check-in');
        await fillField('Wins (optional)', 'Three meetings');
        fireEvent.changeText(screen.getByLabelText('Challenges (optional)'), 'Sleep');
        await submitCheckIn('Good');

        await waitForStoredCheckIns([
            { kind: 'weekly', wins: 'Three meetings', challenges: 'Sleep' },
        ]);
        expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
    });

    it('is edited by a second submission later in the week', async () => {
        const device = await launchApp((await server.createProgram()).member);
        await openWeeklyForm();
        await submitCheckIn('Good', 3);
        await waitForStoredCheckIns([{ mood: 4 }]);

        await device.setTime('2027-01-14T15:00:00Z');
        await openWeeklyForm();
        await submitCheckIn('Low');

        await waitForStoredCheckIns([{ kind: 'weekly', mood: 2, craving: 3 }]);
    });

    it('is not offered when the program has turned it off', async () => {
        await launchApp(
            (await server.createProgram({ weeklyCheckinEnabled: false, weeklyDueWeekday: 1 }))
                .member,
        );

        await pressButton('Add');
        await screen.findByText('Daily check-in');

        await waitFor(() =>
            expect(
                screen.queryByText('Weekly check-in', { includeHiddenElements: true }),
            ).not.toBeOnTheScreen(),
        );
    });
});
