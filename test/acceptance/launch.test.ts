import { screen } from '@testing-library/react-native';
import { launchApp, server } from './support/harness';

it('opens the member tabs for a member', async () => {
    const { member } = await server.createProgram();

    await launchApp(member);

    expect(await screen.findByRole('tab', { name: 'History' })).toBeOnTheScreen();
});

it('stays signed in across a restart without a connection', async () => {
    const { coach } = await server.createProgram();
    const device = await launchApp(coach);

    await device.setOnline(false);
    await device.relaunch();

    expect(await screen.findByRole('tab', { name: 'Roster' })).toBeOnTheScreen();
});

it('follows a change of role on the server', async () => {
    const { coach } = await server.createProgram();
    const device = await launchApp(coach);
    await device.setAppState('background');

    await server.query("UPDATE users SET role = 'admin' WHERE id = $1", [coach.id]);
    await device.advanceTime(60_000);
    await device.setAppState('active');

    expect(await screen.findByRole('tab', { name: 'People' })).toBeOnTheScreen();
});
