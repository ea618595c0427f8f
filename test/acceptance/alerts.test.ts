import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveTodayCheckIn } from './support/checkInSteps';
import { fillField, pressButton, pressControl, pressTab } from './support/controlSteps';
import { launchApp, server } from './support/harness';

const NOTE = 'Called Jordan. Meeting at 7.';

/** Launches the coach's app with the form of a high-craving alert open, and NOTE typed. */
async function openResolveForm() {
    const program = await server.createProgram();
    await saveTodayCheckIn(program.member, { craving: 8 });
    const device = await launchApp(program.coach);
    await pressTab(/^Alerts/);
    await pressButton(/^Resolve: Jordan Reyes/);
    await fillField('Note (optional)', NOTE);
    return { ...program, device };
}

it('Acceptance check 4: craving 9 shows a high-craving alert to the coach', async () => {
    const { member, coach } = await server.createProgram();
    const memberDevice = await launchApp(member);
    await pressButton('Check in');
    await pressControl('radio', 'Low');
    fireEvent(screen.getByLabelText('Cravings'), 'valueChange', 9);
    await pressButton('Save check-in');
    await waitFor(async () => expect(await server.query('SELECT FROM check_ins')).toHaveLength(1));
    await memberDevice.kill();

    await launchApp(coach);
    await pressTab('Alerts, 1 open');

    expect(await screen.findByText(/^Cravings 9 of 10, mood low/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Jordan Reyes, High craving/ })).toBeOnTheScreen();
});

it('Acceptance check 5: a missed check-in alerts the coach, and spares a member whose toggle is off', async () => {
    const { member, otherMember, coach } = await server.createProgram();
    await server.request(member, 'PATCH', '/me/notification-prefs', { missedCheckins: false });
    await server.setTime('2027-01-13T05:00:00Z');
    await server.runScheduledJobs('record_missed_check_ins');

    await launchApp(coach);
    await pressTab('Alerts, 1 open');

    expect(await screen.findByText('No check-in on Tuesday, Jan 12.')).toBeOnTheScreen();
    const recipientIds = (await server.listPushes()).map(({ userId }) => userId);
    expect(recipientIds).toEqual(expect.arrayContaining([coach.id, otherMember.id]));
    expect(recipientIds).not.toContain(member.id);
});

it('shows who acknowledged an alert', async () => {
    const { member, coach } = await server.createProgram();
    await saveTodayCheckIn(member, { craving: 9 });
    await launchApp(coach);
    await pressTab(/^Alerts/);

    await pressButton(/^Acknowledge: Jordan Reyes/);

    expect(await screen.findByText(/^Acknowledged by Maya Okafor/)).toBeOnTheScreen();
});

it('moves a resolved alert to the resolved list with its note', async () => {
    await openResolveForm();

    await pressButton('Resolve alert');
    await screen.findByText('No open alerts.');
    await pressTab('Resolved');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

it("shows a colleague's resolution and keeps the typed note", async () => {
    const { houseManager } = await openResolveForm();
    const [alert] = await server.query<{ id: string }>('SELECT id FROM alerts');
    await server.request(houseManager, 'PATCH', `/alerts/${alert!.id}`, { status: 'resolved' });

    await pressButton('Resolve alert');

    expect(await screen.findByText(/^Resolved by Dev Lal/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(NOTE);
});

it('shows an occurrence that arrived during typing before it resolves the alert', async () => {
    const { member, device } = await openResolveForm();
    await device.advanceTime(60_000);
    await saveTodayCheckIn(member, { craving: 10 });

    await pressButton('Resolve alert');
    await screen.findByText(/^Cravings 10 of 10/);
    await screen.findByText(/^This has happened again/);
    await pressButton('Resolve alert');

    expect(await screen.findByText('No open alerts.')).toBeOnTheScreen();
});

it('restores the note of an unsent resolution after a restart', async () => {
    const { device } = await openResolveForm();
    await device.setAppState('background');
    await device.kill();
    await device.setAppState('active');
    await device.launch();

    await pressTab(/^Alerts/);
    await pressButton(/^Resolve: Jordan Reyes/);

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});
