import { screen, waitFor } from '@testing-library/react-native';
import type { TestProgram } from '../support/TestServer';
import { openPeople } from './support/adminSteps';
import { fillField, pressButton, pressControl } from './support/controlSteps';
import { server } from './support/harness';

let program: TestProgram;

beforeEach(async () => {
    program = await server.createProgram();
});

function getPerson(userId: string) {
    return server.request(program.admin, 'GET', `/users/${userId}`);
}

async function openInvitedPerson() {
    const invitee = { email: 'ava@example.org', role: 'member', displayName: 'Ava Stone' };
    await server.request(program.admin, 'POST', '/invites', invitee);
    const device = await openPeople(program.admin);
    await pressButton(/^Ava Stone, Member, Invited/);
    return device;
}

describe('the list', () => {
    it('filters to the members without a coach', async () => {
        await server.createUser({ orgId: program.orgId, role: 'member', displayName: 'Noah Kim' });
        await openPeople(program.admin);
        await screen.findByText('Maya Okafor');
        await pressControl('checkbox', 'No coach · 1');
        await waitFor(() => expect(screen.queryByText('Maya Okafor')).not.toBeOnTheScreen());
        expect(
            screen.getByRole('button', { name: 'Noah Kim, Member, No coach' }),
        ).toBeOnTheScreen();
    });

    it('shows a change after going back', async () => {
        await openPeople(program.admin);
        await pressButton(/^Jordan Reyes, Member/);
        await pressButton('House, Maple Street House');
        await pressControl('radio', 'Oak House');
        await screen.findByRole('button', { name: 'House, Oak House' });
        await pressButton('Back');
        expect(
            await screen.findByRole('button', { name: 'Jordan Reyes, Member · Oak House' }),
        ).toBeOnTheScreen();
    });
});

describe('an invite', () => {
    it('is sent with a house and coach, and its link can be shared', async () => {
        const device = await openPeople(program.admin);
        await pressButton('Add people');
        await pressButton(/^Invite someone/);
        await fillField('Email', ' Ava@Example.org ');
        await pressButton('House, No house');
        await pressControl('radio', 'Oak House');
        await pressButton('Coach, No coach');
        await pressControl('radio', 'Maya Okafor');
        await pressButton('Send invite');
        await pressButton('Share link');
        expect(device.services.files.sharedTexts).toEqual([expect.stringContaining('/invite#')]);
        expect(
            await server.query(
                "SELECT house_id, coach_id FROM users WHERE email = 'ava@example.org'",
            ),
        ).toEqual([{ house_id: program.otherHouseId, coach_id: program.coach.id }]);
    });

    it('keeps the form when the email is taken', async () => {
        await openPeople(program.admin);
        await pressButton('Add people');
        await pressButton(/^Invite someone/);
        await fillField('Email', program.member.email);
        await pressButton('Send invite');
        await screen.findByText(/already has this email/);
        expect(screen.getByDisplayValue(program.member.email)).toBeOnTheScreen();
    });

    it('offers the new link after a resend', async () => {
        const device = await openInvitedPerson();
        await pressButton('Resend');
        await pressButton('Copy link');
        expect(await device.services.clipboard.getText()).toContain('/invite#');
    });

    it('can be revoked', async () => {
        await openInvitedPerson();
        await pressButton('Revoke');
        await pressButton('Revoke invite');
        expect(await screen.findByText('Their link no longer works')).toBeOnTheScreen();
    });
});

describe('a person', () => {
    async function startDeactivatingCoach() {
        await openPeople(program.admin);
        await pressButton(/^Maya Okafor, Coach/);
        await pressButton('Deactivate');
    }

    it('is not deactivated as a coach until a successor is chosen', async () => {
        await startDeactivatingCoach();
        await pressButton('Deactivate account');
        await screen.findByText('Choose who takes over.');
        expect(await getPerson(program.coach.id)).toMatchObject({ status: 'active' });
    });

    it('hands over their members when deactivated', async () => {
        await startDeactivatingCoach();
        await pressControl('radio', 'Luis Ortega');
        await pressButton('Deactivate account');
        await screen.findByRole('button', { name: 'Reactivate' });
        expect(await getPerson(program.member.id)).toMatchObject({ coachName: 'Luis Ortega' });
    });

    it('cannot give up being the last administrator', async () => {
        await openPeople(program.admin);
        await pressButton('Ruth Adler, Administrator');
        await pressButton('Role, Administrator');
        await pressControl('radio', 'Coach');
        await pressButton('Change role');
        expect(await screen.findByText(/needs an active administrator/)).toBeOnTheScreen();
    });

    it('can be signed out everywhere', async () => {
        await openPeople(program.admin);
        await pressButton(/^Jordan Reyes, Member/);
        await pressButton(/^Sign out everywhere/);
        await pressButton('Sign them out');
        await screen.findByText('Signed out everywhere');
        await expect(server.request(program.member, 'GET', '/me')).rejects.toThrow('401');
    });

    it('gets a coach on a retry after a lost connection', async () => {
        const device = await openPeople(program.admin);
        await pressButton(/^Jordan Reyes, Member/);
        await pressButton('Coach, Maya Okafor');
        await screen.findByRole('radio', { name: 'Luis Ortega' });
        await device.setOnline(false);
        await pressControl('radio', 'Luis Ortega');
        await screen.findByText(/We couldn’t connect/);
        await device.setOnline(true);
        await pressButton('Retry');
        expect(await screen.findByRole('button', { name: 'Coach, Luis Ortega' })).toBeOnTheScreen();
    });
});
