import { fireEvent, screen } from '@testing-library/react-native';
import type { TestProgram } from '../support/TestServer';
import { expectHome, NEW_PASSWORD } from './support/accountSteps';
import { fillField, pressButton } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

const EMAIL = 'casey@example.org';
let program: TestProgram;
let invite: { id: string; userId: string; link: string };

beforeEach(async () => {
    program = await server.createProgram();
    invite = await server.request(program.admin, 'POST', '/invites', {
        email: EMAIL,
        role: 'member',
    });
});

function getToken(): string {
    return new URL(invite.link).hash.slice(1);
}

async function launchFromInvite(configure?: (device: TestDevice) => void): Promise<TestDevice> {
    const device = await createDevice();
    device.services.links.initialUrl = `handrail://invite#${getToken()}`;
    configure?.(device);
    await device.launch();
    return device;
}

async function fillInviteForm(): Promise<void> {
    await fillField('Your name', 'Casey Moore');
    await fillField('Choose a password', NEW_PASSWORD);
    fireEvent.press(screen.getByRole('checkbox', { name: 'I understand and agree' }));
}

it('Acceptance check 1: a fresh install offers sign-in and no sign-up', async () => {
    await launchApp();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText(/sign up|register|create (an )?account/i)).not.toBeOnTheScreen();
});

it('Acceptance check 1: accepting a pasted invite creates an active member', async () => {
    const device = await launchApp();
    await device.services.clipboard.setText((await server.listMails())[0]!.text);
    await pressButton('Use my invite link');
    await pressButton('Paste');
    await screen.findByDisplayValue(/invite#/);
    await pressButton('Continue');
    await screen.findByText('Join Riverside Recovery');
    await fillInviteForm();
    await pressButton('Join');
    await expectHome();
    expect(
        await server.query('SELECT role, status, display_name FROM users WHERE id = $1', [
            invite.userId,
        ]),
    ).toEqual([{ role: 'member', status: 'active', display_name: 'Casey Moore' }]);
});

it('refuses pasted text that holds no link', async () => {
    await launchApp();
    await pressButton('Use my invite link');
    await fillField('Link', 'hello');
    await pressButton('Continue');
    expect(await screen.findByText('Paste the whole link that you were sent.')).toBeOnTheScreen();
});

it('requires the agreement', async () => {
    await launchFromInvite();
    await pressButton('Join');
    expect(await screen.findByText('Tick the box to join.')).toBeOnTheScreen();
});

it('shows a taken email beside its field', async () => {
    await launchFromInvite();
    await fillInviteForm();
    await fillField('Email', program.member.email);
    await pressButton('Join');
    expect(await screen.findByText(/This email is already in use/)).toBeOnTheScreen();
});

it('keeps the form through a lost connection', async () => {
    const device = await launchFromInvite();
    await fillInviteForm();
    await device.setOnline(false);
    await pressButton('Join');
    await screen.findByText(/We couldn’t connect/);
    await device.setOnline(true);
    await pressButton('Retry');
    await expectHome();
});

it('signs in on a retry when the invite was accepted but the profile did not load', async () => {
    let isProfileFailing = true;
    await launchFromInvite(({ services }) => {
        const sendRequest = services.fetch;
        services.fetch = (request, ...rest) =>
            isProfileFailing && request.url.endsWith('/me')
                ? Promise.reject(new TypeError('Network request failed'))
                : sendRequest(request, ...rest);
    });
    await fillInviteForm();
    await pressButton('Join');
    await screen.findByText(/We couldn’t connect/);
    isProfileFailing = false;
    await pressButton('Retry');
    await expectHome();
});

it.each<[string, () => Promise<unknown>]>([
    ['This invite has expired', () => server.setTime(Date.parse('2027-01-19T00:00:00Z'))],
    [
        'This invite was withdrawn',
        () => server.request(program.admin, 'POST', `/invites/${invite.id}/revoke`),
    ],
    [
        'This invite has been used',
        () =>
            server.request(program.admin, 'POST', '/invites/accept', {
                token: getToken(),
                password: NEW_PASSWORD,
                displayName: 'Casey',
            }),
    ],
])('explains an unusable link: %s', async (expectedTitle, invalidateInvite) => {
    await invalidateInvite();
    await launchFromInvite();
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
