import { screen } from '@testing-library/react-native';
import { pressButton } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';

async function launchWithProgramNumbers() {
    const { member } = await server.createProgram();
    await server.query(
        "UPDATE organizations SET crisis_phone = '116 123', emergency_phone = '999', program_phone = '555 0100'",
    );
    return launchApp(member);
}

it('dials the US crisis line on a fresh install without a connection', async () => {
    const device = await createDevice();
    await device.setOnline(false);
    await device.launch();

    await pressButton('Get help now');
    await pressButton('Call 988');

    expect(screen.getAllByText(/^US number/)).toHaveLength(2);
    expect(device.services.links.dialedNumbers).toEqual(['988']);
});

it("adds the program's phone for a signed-in member", async () => {
    await launchWithProgramNumbers();

    await pressButton('Get help');

    expect(await screen.findByRole('button', { name: 'Call 555 0100' })).toBeOnTheScreen();
});

it("keeps the organization's crisis line, but not the program's phone, once signed out", async () => {
    const device = await launchWithProgramNumbers();
    await screen.findByText('Set start date');
    await server.query('DELETE FROM sessions');
    await device.relaunch();

    await pressButton('Get help now');

    expect(await screen.findByRole('button', { name: 'Call 116 123' })).toBeOnTheScreen();
    expect(screen.queryByText(/555 0100|Riverside|US number/)).not.toBeOnTheScreen();
});

it('shows the number to dial when the device cannot call', async () => {
    const device = await launchApp();
    device.services.links.openDialer = () => Promise.reject(new Error('No dialer is installed.'));

    await pressButton('Get help now');
    await pressButton('Call 911');

    expect(await screen.findByText(/Dial 911 on any phone/)).toBeOnTheScreen();
});
