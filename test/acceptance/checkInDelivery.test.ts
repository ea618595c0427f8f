import { screen, waitFor } from '@testing-library/react-native';
import { openWeeklyForm, submitCheckIn, waitForStoredCheckIns } from './support/checkInSteps';
import { pressButton } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

const SENT_TEXT = /^Your care team has your check-in/;

/** Records the device's check-in writes. The first `lostCount` reach the server but get no response. */
function interceptWrites({ services }: TestDevice, lostCount = 0) {
    const sendRequest = services.fetch;
    const writeUrls: string[] = [];
    services.fetch = async (request) => {
        const response = await sendRequest(request);
        if (request.method === 'PUT' && request.url.includes('/check-ins/')) {
            writeUrls.push(request.url);
            if (writeUrls.length <= lostCount) {
                throw new TypeError('The response was lost.');
            }
        }
        return response;
    };
    return writeUrls;
}

it('delivers a check-in saved offline exactly once after the app is killed', async () => {
    const device = await createDevice();
    const writeUrls = interceptWrites(device);
    await device.launch((await server.createProgram()).member);
    await device.setOnline(false);
    await pressButton('Check in');
    await submitCheckIn('Good', 2);

    await device.relaunch();
    await screen.findByText('Waiting to sync');
    await device.setOnline(true);
    await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
    await device.relaunch();
    await screen.findByText('Done');

    await waitForStoredCheckIns([{ mood: 4, craving: 2 }]);
    expect(writeUrls).toHaveLength(1);
});

it('stores one check-in when its response is lost and it is sent again', async () => {
    const device = await createDevice();
    const writeUrls = interceptWrites(device, 1);
    await device.launch((await server.createProgram()).member);
    await pressButton('Check in');
    await submitCheckIn('Good');
    await waitFor(() => expect(writeUrls).not.toHaveLength(0));

    await device.relaunch();
    await waitFor(() => expect(writeUrls).toHaveLength(2));

    await waitForStoredCheckIns([{ mood: 4 }]);
});

it('keeps the date of a check-in saved at 23:58 and sent at 00:10, which resolves the missed alert', async () => {
    const { member } = await server.createProgram();
    await server.query("UPDATE users SET activated_at = '2027-01-10T17:00Z' WHERE id = $1", [
        member.id,
    ]);
    const device = await launchApp(member);
    await device.setTime('2027-01-12T04:58:00Z');
    await device.setOnline(false);
    await pressButton('Check in');
    await submitCheckIn('Good');

    await device.setTime('2027-01-12T05:10:00Z');
    await server.runScheduledJobs();
    await device.setOnline(true);

    await waitForStoredCheckIns([{ local_date: '2027-01-11' }]);
    expect(
        await server.query('SELECT type, status FROM alerts WHERE member_id = $1', [member.id]),
    ).toEqual([{ type: 'missed_checkin', status: 'resolved' }]);
});

it("dates a check-in by the server's day when the phone's clock ran ahead offline", async () => {
    const device = await launchApp((await server.createProgram()).member);
    await screen.findByText('Set start date');
    await device.setOnline(false);
    device.services.clock.setTime('2027-01-14T15:00:00Z');
    await pressButton('Check in');
    await submitCheckIn('Good');

    await device.setOnline(true);

    await waitForStoredCheckIns([{ local_date: '2027-01-11' }]);
});

it('says that the care team has a hard check-in only once it is sent', async () => {
    const device = await launchApp((await server.createProgram()).member);
    await device.setOnline(false);
    await pressButton('Check in');
    await submitCheckIn('Low', 9);
    expect(await screen.findByText(/care team doesn’t have it yet/)).toBeOnTheScreen();

    await device.setOnline(true);

    expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
});

it('keeps a refused check-in from an earlier day on Home until Retry sends it', async () => {
    const device = await launchApp((await server.createProgram()).member);
    await device.setOnline(false);
    await openWeeklyForm();
    await submitCheckIn('Good');
    await server.query('UPDATE organizations SET weekly_checkin_enabled = false');
    await device.setTime('2027-01-13T15:00:00Z');
    await device.setOnline(true);
    await screen.findByText('Weekly check-in not sent');

    await server.query('UPDATE organizations SET weekly_checkin_enabled = true');
    await pressButton('Retry');

    await waitForStoredCheckIns([{ kind: 'weekly', local_date: '2027-01-11' }]);
});
