import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@/utils/timeUnits';
import { fillField, pressButton, pressTab } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

type Program = Awaited<ReturnType<typeof server.createProgram>>;

let program: Program;
let device: TestDevice;

beforeEach(async () => {
    program = await server.createProgram({ placeCheckinEnabled: true });
    device = await createDevice();
});

const listSessions = () => server.query('SELECT * FROM place_sessions');

async function fillForm(): Promise<void> {
    await device.launch(program.member);
    await pressButton('Share a place');
    await fillField('Where are you?', 'Monday meeting');
}

async function submitForm(): Promise<void> {
    await fillForm();
    await pressButton('Check in here');
}

async function checkIn(): Promise<void> {
    await submitForm();
    await screen.findByText('At Monday meeting');
}

async function openPlaceTabAsCoach(): Promise<void> {
    await device.kill();
    await launchApp(program.coach);
    await pressButton(/Jordan Reyes/);
    await pressTab('Place');
}

it('Acceptance check 9: with location denied, no session is created and the explanation is shown', async () => {
    device.services.location.promptResult = 'denied';
    await submitForm();

    expect(await screen.findByText(/needs your location while the app is open/)).toBeOnTheScreen();
    expect(await listSessions()).toEqual([]);

    await pressButton('Open settings');
    expect(device.services.links.settingsOpenCount).toBe(1);
});

it("Acceptance check 10: after Check out, the coach's view shows no active session and endedAt is set", async () => {
    await checkIn();
    await pressButton('Check out');
    await waitFor(async () =>
        expect(await listSessions()).toMatchObject([{ ended_at: expect.any(String), lat: null }]),
    );

    await openPlaceTabAsCoach();
    expect(await screen.findByText('No place is shared right now.')).toBeOnTheScreen();
});

it('shows an open session to the coach', async () => {
    await checkIn();
    await openPlaceTabAsCoach();
    expect(await screen.findByLabelText('Map with a pin at Monday meeting')).toBeOnTheScreen();
});

describe('starting', () => {
    it('explains who sees the location before the system prompt', async () => {
        await fillForm();
        expect(screen.getByText('Your care team sees where you are')).toBeOnTheScreen();
        expect(device.services.location.permission).toBe('undetermined');
    });

    it('says when location services are off', async () => {
        device.services.location.areServicesEnabled = false;
        await submitForm();
        expect(await screen.findByText('Location is off on this phone')).toBeOnTheScreen();
    });

    it('starts with the typed label when a timed-out fix is retried', async () => {
        device.services.location.position = null;
        await submitForm();
        await waitFor(() => expect(device.services.location.readCount).toBe(1));
        await device.advanceTime(21_000);
        await screen.findByText('We couldn’t find your location');

        device.services.location.position = { lat: 41, lng: -74, accuracyM: 30 };
        await pressButton('Try again');
        expect(await screen.findByText('At Monday meeting')).toBeOnTheScreen();
    });

    it('shares nothing and keeps the draft when the member leaves before the fix arrives', async () => {
        const { location } = device.services;
        let resolveFix: (() => void) | undefined;
        location.getPosition = () =>
            new Promise((resolve) => {
                resolveFix = () => resolve({ lat: 1, lng: 2, accuracyM: 3 });
            });
        await submitForm();
        await waitFor(() => expect(resolveFix).toBeDefined());
        await pressButton('Back');
        await act(async () => resolveFix?.());

        await pressButton('Share a place');
        expect(await screen.findByLabelText('Where are you?')).toHaveDisplayValue('Monday meeting');
        expect(await listSessions()).toEqual([]);
    });

    it('needs a connection', async () => {
        await fillForm();
        await device.setOnline(false);
        expect(screen.getByRole('button', { name: 'Check in here' })).toBeDisabled();
    });
});

describe('tracking', () => {
    beforeEach(async () => {
        await checkIn();
        device.services.location.position = { lat: 41, lng: -74, accuracyM: null };
    });

    const waitForNewFix = () =>
        waitFor(async () => expect(await listSessions()).toMatchObject([{ lat: 41 }]));

    it('sends one fix after 5 minutes', async () => {
        await device.advanceTime(4 * MINUTE_MS);
        expect(device.services.location.readCount).toBe(1);

        await device.advanceTime(MINUTE_MS + 2_000);
        await waitForNewFix();
        expect(device.services.location.readCount).toBe(2);
    });

    it('reads no location in the background, and reads one on resume', async () => {
        await device.setAppState('background');
        await device.advanceTime(20 * MINUTE_MS);
        expect(device.services.location.readCount).toBe(1);

        await device.setAppState('active');
        await waitForNewFix();
    });

    it('continues after a restart', async () => {
        await device.relaunch();
        await screen.findByText('At Monday meeting');
        await device.advanceTime(6 * MINUTE_MS);
        await waitForNewFix();
    });

    it('reads no location on resume after 30 minutes away', async () => {
        await device.setAppState('background');
        await device.advanceTime(32 * MINUTE_MS);
        await device.setAppState('active');
        await pressButton('Share a place');

        expect(await screen.findByText(/Sharing stopped at/)).toBeOnTheScreen();
        expect(device.services.location.readCount).toBe(1);
    });

    it("reads no location on the member's other device", async () => {
        await server.query('UPDATE place_sessions SET device_session_id = gen_random_uuid()');
        await device.kill();
        const otherDevice = await launchApp(program.member);
        otherDevice.services.location.permission = 'granted';
        await screen.findByText('At Monday meeting');
        await otherDevice.advanceTime(6 * MINUTE_MS);
        expect(otherDevice.services.location.readCount).toBe(0);
    });

    it('stops at an offline check-out, which is sent after a restart and a reconnect', async () => {
        await device.setOnline(false);
        await pressButton('Check out');
        await screen.findByText('Checked out on this phone');
        await device.relaunch();
        await device.advanceTime(6 * MINUTE_MS);
        await device.setOnline(true);

        await waitFor(async () =>
            expect(await listSessions()).toMatchObject([{ end_reason: 'member' }]),
        );
        expect(device.services.location.readCount).toBe(1);
    });

    it('removes the banner when the organization turns the feature off', async () => {
        await server.request(program.admin, 'PATCH', '/organization', {
            placeCheckinEnabled: false,
        });
        await waitFor(() => expect(screen.queryByText('At Monday meeting')).not.toBeOnTheScreen());
    });
});
