import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@/utils/timeUnits';
import { TEST_PASSWORD, type TestUser } from '../support/TestServer';
import { expectHome, NEW_PASSWORD, signIn } from './support/accountSteps';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

const LOCK_SWITCH = { name: /^Unlock with/ };
let member: TestUser;

beforeEach(async () => {
    ({ member } = await server.createProgram());
});

/** Ends on Account, with every later prompt set to be cancelled. */
async function launchWithLock(): Promise<TestDevice> {
    const device = await launchApp(member);
    await pressButton('Account');
    fireEvent.press(await screen.findByRole('switch', LOCK_SWITCH));
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Turn on');
    await screen.findByRole('switch', { ...LOCK_SWITCH, checked: true });
    device.services.biometrics.nextResult = 'cancelled';
    return device;
}

async function resumeAfter(device: TestDevice, durationMs: number): Promise<void> {
    await device.setAppState('background');
    await device.advanceTime(durationMs);
    await device.setAppState('active');
}

async function expectLocked(): Promise<void> {
    expect(await screen.findByText(/^Locked/)).toBeOnTheScreen();
    expect(screen.queryByText(/Jordan/)).not.toBeOnTheScreen();
}

async function expectUnlocked(): Promise<void> {
    await waitFor(() => expect(screen.queryAllByText(/^Locked/).length).toBe(0));
}

async function unlockWithPassword(password = TEST_PASSWORD): Promise<void> {
    await pressButton('Use password');
    await fillField('Password', password);
    await pressButton('Unlock');
}

it('Acceptance check 12: after 6 minutes away the prompt shows, and "Use password" works', async () => {
    const device = await launchWithLock();
    await resumeAfter(device, 6 * MINUTE_MS);
    await expectLocked();
    await waitFor(() => expect(device.services.biometrics.promptCount).toBe(1));
    await unlockWithPassword();
    expect(await screen.findByRole('button', { name: 'Name, Jordan Reyes' })).toBeOnTheScreen();
});

it('stays locked after a cancelled prompt and a relaunch', async () => {
    const device = await launchWithLock();
    await resumeAfter(device, 6 * MINUTE_MS);
    await device.relaunch();
    await expectLocked();
});

it('opens Home after a successful prompt at a cold start', async () => {
    const device = await launchWithLock();
    device.services.biometrics.nextResult = 'success';
    await device.relaunch();
    await expectHome();
});

it('shows the password screen when biometrics were removed from the phone', async () => {
    const device = await launchWithLock();
    device.services.biometrics.enrolledKind = null;
    await resumeAfter(device, 6 * MINUTE_MS);
    await expectLocked();
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('locks after 6 minutes away with the clock set back an hour', async () => {
    const device = await launchWithLock();
    await resumeAfter(device, (6 - 60) * MINUTE_MS);
    await expectLocked();
});

it('covers the journal in the app switcher', async () => {
    const device = await launchApp(member);
    await pressTab('Journal');
    await device.setAppState('inactive');
    expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
    expect(device.services.privacyCover.isEnabled).toBe(true);
});

it('keeps typed text through a lock and a wrong password', async () => {
    const device = await launchWithLock();
    await pressButton(/^Email/);
    await fillField('New email', 'half-typed@');
    await resumeAfter(device, 6 * MINUTE_MS);
    await unlockWithPassword('wrong');
    await screen.findByText(/That password isn’t right/);
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Unlock');
    expect(await screen.findByLabelText('New email')).toHaveDisplayValue('half-typed@');
});

it('unlocks offline with a changed password', async () => {
    const device = await launchWithLock();
    await pressButton('Change password');
    await fillField('Current password', TEST_PASSWORD);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');
    await screen.findByText('Password changed');
    await device.setOnline(false);
    await device.relaunch();
    await unlockWithPassword(NEW_PASSWORD);
    await expectHome();
});

it('offers the crisis line, and nothing private, while locked', async () => {
    await server.query("UPDATE organizations SET program_phone = '555-0100'");
    const device = await launchWithLock();
    await device.relaunch();
    await pressButton('Get help now');
    await pressButton(/988/);
    expect(device.services.links.dialedNumbers).toEqual(['988']);
    expect(screen.queryByText(/Riverside|555-0100/)).not.toBeOnTheScreen();
});

it('stays on for the same user after a revoked session', async () => {
    const device = await launchWithLock();
    await server.query('DELETE FROM sessions');
    await device.relaunch();
    await signIn(member);
    await expectHome();
    await device.setOnline(false);
    await resumeAfter(device, 6 * MINUTE_MS);
    await unlockWithPassword();
    await expectUnlocked();
});

it('hides its switch when nothing is enrolled', async () => {
    const device = await createDevice();
    device.services.biometrics.enrolledKind = null;
    await device.launch(member);
    await pressButton('Account');
    await screen.findByRole('button', { name: 'Sign out' });
    expect(screen.queryByRole('switch', LOCK_SWITCH)).not.toBeOnTheScreen();
});
