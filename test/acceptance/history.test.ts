import { fireEvent, screen } from '@testing-library/react-native';
import { insertCheckIns, submitCheckIn } from './support/checkInSteps';
import { pressButton, pressTab } from './support/controlSteps';
import { launchApp, server } from './support/harness';

async function openHistory(endDate: string, dayCount: number) {
    const { member } = await server.createProgram();
    await insertCheckIns(member.id, endDate, dayCount);
    const device = await launchApp(member);
    await pressTab('History');
    return device;
}

async function touchChart(locationX: number) {
    const chart = await screen.findByRole('img', { name: /^Mood and cravings/ });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX } });
}

it('shows the empty state without check-ins', async () => {
    await openHistory('2027-01-10', 0);

    expect(await screen.findByText('No check-ins yet.')).toBeOnTheScreen();
});

it('charts 2027-03-14, the day on which the clocks go forward', async () => {
    await server.setTime('2027-03-20T16:00:00Z');
    await openHistory('2027-03-14', 1);

    await touchChart(0);

    expect(await screen.findByText('Mood 3 · Okay')).toBeOnTheScreen();
});

it('says so when the touched day has no check-in', async () => {
    await openHistory('2027-01-10', 3);

    await touchChart(10_000);

    expect(await screen.findByText('No check-in')).toBeOnTheScreen();
});

it('covers 90 days from the cache after a cold start offline', async () => {
    const device = await openHistory('2027-01-11', 120);
    await screen.findByText('7 of 7');
    await device.setAppState('background');
    await device.setOnline(false);
    await device.kill();
    device.services.appState.setState('active');
    await device.launch();

    await pressTab('History');
    await pressTab('90 days');

    expect(await screen.findByText('90 of 90')).toBeOnTheScreen();
});

it('loads older pages for an earlier month of the calendar', async () => {
    await openHistory('2027-01-11', 140);
    await pressButton('Calendar');

    for (let monthCount = 0; monthCount < 4; monthCount += 1) {
        fireEvent.press(await screen.findByLabelText('Previous month'));
    }

    await screen.findByText('September 2026');
    expect(await screen.findByText('30 check-ins')).toBeOnTheScreen();
});

it('opens the detail of a check-in that has not synced', async () => {
    const device = await launchApp((await server.createProgram()).member);
    await device.setOnline(false);
    await pressButton('Check in');
    await submitCheckIn('Good', 6);

    await pressTab('History');
    await pressButton(/^Today, daily check-in.*Waiting to sync$/);

    expect(await screen.findByText('6 of 10')).toBeOnTheScreen();
});
