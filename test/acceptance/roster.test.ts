import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveTodayCheckIn } from './support/checkInSteps';
import { pressControl } from './support/controlSteps';
import { launchApp, server } from './support/harness';

/** Launches the administrator's app on a roster of Jordan, with an alert, and Sam. */
async function launchRoster() {
    const program = await server.createProgram();
    await saveTodayCheckIn(program.member, { craving: 9 });
    const device = await launchApp(program.admin);
    await screen.findByText('Sam Kowalski');
    return device;
}

async function expectOnlyMember(expectedName: string, hiddenName: string) {
    await waitFor(() => expect(screen.queryByText(hiddenName)).not.toBeOnTheScreen());
    expect(screen.getByText(expectedName)).toBeOnTheScreen();
}

it("shows today's totals and each member's status", async () => {
    await launchRoster();

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(
        screen.getByLabelText(/^Jordan Reyes, High craving, checked in today/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sam Kowalski, not checked in today/)).toBeOnTheScreen();
});

it('filters to the members who need support', async () => {
    await launchRoster();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Needs support' }));

    await expectOnlyMember('Jordan Reyes', 'Sam Kowalski');
});

it('filters by house', async () => {
    await launchRoster();

    await pressControl('checkbox', 'Oak House');

    await expectOnlyMember('Sam Kowalski', 'Jordan Reyes');
});

it('searches by name', async () => {
    await launchRoster();

    fireEvent.changeText(screen.getByLabelText('Search members'), 'kowal');

    await expectOnlyMember('Sam Kowalski', 'Jordan Reyes');
});

it('starts new totals at midnight', async () => {
    const device = await launchRoster();

    await device.setTime('2027-01-12T05:00:30Z');

    expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
});

it("does not show yesterday's cached check-in as today's", async () => {
    const device = await launchRoster();
    await device.setOnline(false);

    await device.setTime('2027-01-12T05:00:30Z');

    expect(await screen.findByLabelText(/^Jordan Reyes.*not checked in today/)).toBeOnTheScreen();
});

it('tells a coach without members that there are none', async () => {
    const { orgId } = await server.createProgram();

    await launchApp(await server.createUser({ orgId, role: 'coach' }));

    expect(await screen.findByText('No members yet — invite someone.')).toBeOnTheScreen();
});
