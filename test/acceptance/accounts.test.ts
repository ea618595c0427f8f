import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD, type TestUser } from '../support/TestServer';
import { expectHome, NEW_PASSWORD, signIn, signOut } from './support/accountSteps';
import {
    insertCheckIns,
    NOTE_LABEL,
    submitCheckIn,
    waitForStoredCheckIns,
} from './support/checkInSteps';
import { fillField, pressButton } from './support/controlSteps';
import { launchApp, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

let member: TestUser;
let otherMember: TestUser;
let coach: TestUser;

beforeEach(async () => {
    ({ member, otherMember, coach } = await server.createProgram());
});

function listSessions(): Promise<unknown[]> {
    return server.query('SELECT id FROM sessions WHERE user_id = $1', [member.id]);
}

describe('signing in', () => {
    it('leads staff to the Roster', async () => {
        await launchApp();
        await signIn(coach);
        expect(await screen.findByRole('tab', { name: 'Roster' })).toBeOnTheScreen();
    });

    it('explains a wrong password and keeps the email', async () => {
        await launchApp();
        await signIn(member, 'wrong');
        await screen.findByText(/email and password don’t match/);
        expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
    });

    it('asks which program when the password matches in two', async () => {
        const { orgId } = await server.createProgram({ name: 'Alder Alumni' });
        await server.createUser({ orgId, role: 'coach', email: member.email });
        await launchApp();
        await signIn(member);
        await pressButton('Alder Alumni');
        expect(await screen.findByRole('tab', { name: 'Roster' })).toBeOnTheScreen();
    });

    it('resets a forgotten password through the emailed link', async () => {
        const device = await launchApp();
        await fillField('Email', member.email);
        await pressButton('Forgot password?');
        await pressButton('Send link');
        await screen.findByText('Check your email');
        const [mail] = await server.listMails();
        act(() =>
            device.services.links.receiveUrl(`handrail://reset-password${/#\S+/.exec(mail!.text)}`),
        );
        await screen.findByText(/at Riverside Recovery/);
        await fillField('New password', NEW_PASSWORD);
        await pressButton('Save and sign in');
        await expectHome();
    });
});

describe('Account', () => {
    it('changes the name', async () => {
        await launchApp(member);
        await pressButton('Account');
        await pressButton('Name, Jordan Reyes');
        await fillField('Your name', 'Jo Reyes');
        await pressButton('Save name');
        expect(await screen.findByRole('button', { name: 'Name, Jo Reyes' })).toBeOnTheScreen();
    });

    it('changes the email after a wrong password, without signing out', async () => {
        await launchApp(member);
        await pressButton('Account');
        await pressButton(/^Email/);
        await fillField('New email', 'jo@example.org');
        await fillField('Password', 'wrong');
        await pressButton('Save email');
        await screen.findByText(/That password isn’t right/);
        await fillField('Password', TEST_PASSWORD);
        await pressButton('Save email');
        expect(
            await screen.findByRole('button', { name: 'Email, jo@example.org' }),
        ).toBeOnTheScreen();
    });

    it('signs out other devices', async () => {
        await launchApp();
        await signIn(member);
        await pressButton('Account');
        await pressButton('Sign out other devices');
        await pressButton('Sign them out');
        await screen.findByText('Other devices are signed out');
        await expect(server.request(member, 'GET', '/me')).rejects.toThrow('401');
    });
});

describe('signing out', () => {
    /** Ends on Home, offline, with one unsent check-in. */
    async function launchWithUnsentCheckIn(): Promise<TestDevice> {
        const device = await launchApp(member);
        await device.setOnline(false);
        await pressButton('Check in');
        await submitCheckIn('Good');
        return device;
    }

    it('asks first about unsent writes', async () => {
        await launchWithUnsentCheckIn();
        await pressButton('Account');
        await pressButton('Sign out');
        expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
    });

    it("neither shows nor sends the first user's unsent write for the next user", async () => {
        const device = await launchWithUnsentCheckIn();
        await signOut();
        await device.setOnline(true);
        await signIn(otherMember);
        await pressButton('Check in');
        await submitCheckIn('Low');
        await waitForStoredCheckIns([{ mood: 2 }]);
    });

    it("sends an unsent write at the same user's next sign-in", async () => {
        const device = await launchWithUnsentCheckIn();
        await signOut();
        await device.setOnline(true);
        await signIn(member);
        await waitForStoredCheckIns([{ mood: 4 }]);
    });

    it("does not show the first user's draft to the next user", async () => {
        await launchApp(member);
        await pressButton('Check in');
        await fillField(NOTE_LABEL, 'Only for my coach');
        await pressButton('Close');
        await signOut();
        await signIn(otherMember);
        await pressButton('Check in');
        expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
    });

    it("does not show the first user's cached data to the next user", async () => {
        await insertCheckIns(member.id, '2027-01-11', 1);
        await launchApp(member);
        await screen.findByText('Done');
        await signOut();
        await signIn(otherMember);
        await expectHome();
        expect(screen.queryByText('Done')).not.toBeOnTheScreen();
    });

    it("cancels the user's reminders", async () => {
        const { services } = await launchApp(member);
        await waitFor(() => expect(services.notifications.scheduled.size).toBeGreaterThan(0));
        await signOut();
        await waitFor(() => expect(services.notifications.scheduled.size).toBe(0));
    });

    it("happens at a deactivated user's next request", async () => {
        const device = await launchApp(member);
        await expectHome();
        await server.query("UPDATE users SET status = 'deactivated' WHERE id = $1", [member.id]);
        await device.relaunch();
        expect(
            await screen.findByText(/Your program has turned your account off/),
        ).toBeOnTheScreen();
    });

    it('revokes the session and the push token at the next connection', async () => {
        const device = await launchApp(member);
        await server.request(member, 'PUT', '/me/device-token', {
            token: 'push-token',
            platform: 'ios',
        });
        await device.setOnline(false);
        await signOut();
        await device.setOnline(true);
        await waitFor(async () => expect(await listSessions()).toEqual([]));
        expect(await server.query('SELECT token FROM device_tokens')).toEqual([]);
    });
});
