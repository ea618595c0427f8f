import { screen, waitFor } from '@testing-library/react-native';
import type { TestUser } from '../support/TestServer';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';

let member: TestUser;
let coach: TestUser;

beforeEach(async () => {
    ({ member, coach } = await server.createProgram());
});

async function saveTriggers(text: string) {
    const updatedAt = new Date(await server.getTime()).toISOString();
    await server.request(member, 'PUT', '/me/plan/triggers', { text, updatedAt });
}

it('shows a prompt in each empty section, and says that staff can read the plan', async () => {
    await launchApp(member);
    await pressButton('Recovery plan');

    expect(await screen.findAllByText(/^(Which people|What helps|Who can).*\?$/)).toHaveLength(3);
    expect(screen.getByText('Your care team can read your plan.')).toBeOnTheScreen();
});

it('offers no editing until the plan has loaded', async () => {
    await saveTriggers('Payday');
    const device = await createDevice();
    device.services.network.setOnline(false);
    await device.launch(member);
    await pressButton('Recovery plan');

    await screen.findByText(/load your plan when you’re back online/);
    expect(screen.queryByRole('button', { name: /^(Add|Edit) triggers/ })).not.toBeOnTheScreen();
});

it("keeps another phone's edit of one section when an offline edit of another syncs", async () => {
    const device = await launchApp(member);
    await pressButton('Recovery plan');
    await pressButton('Add coping steps');
    await device.setOnline(false);
    await saveTriggers('Payday');
    await fillField('Coping steps', 'Walk for ten minutes');
    await pressButton('Save');
    await screen.findByText('Waiting to sync');
    await device.setOnline(true);

    await waitFor(async () =>
        expect(await server.request(member, 'GET', `/members/${member.id}/plan`)).toMatchObject({
            triggers: 'Payday',
            copingSteps: 'Walk for ten minutes',
        }),
    );
});

it('shows the plan to the coach, read-only', async () => {
    await saveTriggers('Payday');
    await launchApp(coach);
    await pressButton(/^Jordan Reyes/);
    await pressTab('Plan');

    await screen.findByText('Payday');
    expect(screen.queryByRole('button', { name: /^Edit/ })).not.toBeOnTheScreen();
});
