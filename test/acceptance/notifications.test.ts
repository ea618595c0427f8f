import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@/utils/timeUnits';
import { TEST_PASSWORD, type TestUser } from '../support/TestServer';
import { NOTE_LABEL, openWeeklyForm } from './support/checkInSteps';
import { fillField, pressButton, pressControl } from './support/controlSteps';
import { createDevice, launchApp, server } from './support/harness';
import type { TestDevice } from './support/TestDevice';

/** Reminders use the phone's zone, so the organization is given the zone of this process. */
const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const listReminderTimes = (device: TestDevice) =>
    [...device.services.notifications.scheduled.values()].map(({ date }) => date.getTime());

/** Returns the id of the notification, which is all that its push holds. */
async function notifyOfMessage(recipient: TestUser, member: TestUser): Promise<string> {
    const now = new Date(await server.getTime()).toISOString();
    await server.query("SELECT create_notifications($1, 'message', $2, NULL, $3)", [
        [recipient.id],
        member.id,
        now,
    ]);
    const [notification] = await server.query('SELECT id FROM notifications');
    return String(notification?.id);
}

async function saveCheckIn(): Promise<void> {
    await pressButton('Check in');
    await pressControl('radio', /Good/);
    await pressButton('Save check-in');
    await screen.findByText('Done');
}

const findMessagesTab = () => screen.findByRole('tab', { name: /Messages/, selected: true });

describe('the bell', () => {
    it('counts a notification that arrives while the app is open', async () => {
        const { member } = await server.createProgram();
        await launchApp(member);
        await screen.findByRole('button', { name: 'Notifications' });
        await notifyOfMessage(member, member);
        expect(
            await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
        ).toBeOnTheScreen();
    });

    it('opens the subject of a listed notification and marks it read', async () => {
        const { member } = await server.createProgram();
        await notifyOfMessage(member, member);
        await launchApp(member);
        await pressButton('Notifications, 1 unread');
        await pressButton(/sent a message.*unread/);

        await findMessagesTab();
        expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
    });

    it('marks all as read', async () => {
        const { member, coach } = await server.createProgram();
        await notifyOfMessage(coach, member);
        await launchApp(coach);
        await pressButton('Notifications, 1 unread');
        await pressButton('Mark all as read');
        expect(
            await screen.findByRole('button', { name: 'Jordan Reyes sent a message, Just now' }),
        ).toBeOnTheScreen();
    });
});

describe('a tapped push', () => {
    it('opens its subject from a cold start', async () => {
        const { member } = await server.createProgram();
        const device = await createDevice();
        device.services.notifications.tapNotification({
            notificationId: await notifyOfMessage(member, member),
        });
        await device.launch(member);
        expect(await findMessagesTab()).toBeOnTheScreen();
    });

    it('opens its subject only after the unlock', async () => {
        const { member } = await server.createProgram();
        const device = await launchApp(member);
        await pressButton('Account');
        await pressControl('switch', /^Unlock with/);
        await fillField('Password', TEST_PASSWORD);
        await pressButton('Turn on');
        await screen.findByRole('switch', { name: /^Unlock with/, checked: true });
        device.services.biometrics.nextResult = 'cancelled';
        await device.setAppState('background');
        await device.advanceTime(DAY_MS);
        await device.setAppState('active');

        const notificationId = await notifyOfMessage(member, member);
        await act(async () => device.services.notifications.tapNotification({ notificationId }));
        await pressButton('Use password');
        await fillField('Password', TEST_PASSWORD);
        expect(await server.query('SELECT read_at FROM notifications')).toEqual([
            { read_at: null },
        ]);

        await pressButton('Unlock');
        expect(await findMessagesTab()).toBeOnTheScreen();
    });

    it("opens only the list when it is another user's", async () => {
        const { member, otherMember } = await server.createProgram();
        const notificationId = await notifyOfMessage(otherMember, otherMember);
        const device = await launchApp(member);
        await act(async () => device.services.notifications.tapNotification({ notificationId }));
        expect(await screen.findByText('No notifications yet.')).toBeOnTheScreen();
    });
});

describe('permission', () => {
    async function launchWithoutPermission(user: TestUser): Promise<TestDevice> {
        const device = await createDevice();
        device.services.notifications.permission = 'undetermined';
        device.services.notifications.pushToken = { token: 'abc123', platform: 'ios' };
        await device.launch(user);
        return device;
    }

    it('is asked of staff at sign-in, and the token is then registered', async () => {
        const { coach } = await server.createProgram();
        await launchWithoutPermission(coach);
        await waitFor(async () =>
            expect(await server.query('SELECT user_id, token FROM device_tokens')).toEqual([
                { user_id: coach.id, token: 'abc123' },
            ]),
        );
    });

    it('is asked of a member only after a check-in', async () => {
        const { notifications } = (
            await launchWithoutPermission((await server.createProgram()).member)
        ).services;
        await screen.findByRole('button', { name: 'Check in' });
        expect(notifications.promptCount).toBe(0);

        await saveCheckIn();
        await waitFor(() => expect(notifications.promptCount).toBe(1));
    });

    it('shows as off in Account until the phone allows it again', async () => {
        const device = await createDevice();
        device.services.notifications.permission = 'denied';
        await device.launch((await server.createProgram()).member);
        await pressButton('Account');
        await screen.findByText('Notifications are off');

        await device.setAppState('background');
        device.services.notifications.permission = 'granted';
        await device.setAppState('active');
        await waitFor(() =>
            expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen(),
        );
    });
});

it('saves a toggle that was changed offline', async () => {
    const device = await launchApp((await server.createProgram()).member);
    await pressButton('Account');
    const toggle = await screen.findByRole('switch', { name: 'Missed check-ins' });
    await device.setOnline(false);
    fireEvent.press(toggle);
    await screen.findByRole('switch', { name: 'Missed check-ins', checked: false });

    await device.setOnline(true);
    await waitFor(async () =>
        expect(await server.query('SELECT missed_checkins FROM notification_prefs')).toEqual([
            { missed_checkins: false },
        ]),
    );
});

describe('the reminder', () => {
    const TONIGHT = new Date(2027, 0, 13, 20, 0).getTime();
    let device: TestDevice;

    const waitForFirstReminder = (time: number | undefined) =>
        waitFor(() => expect(listReminderTimes(device)[0]).toBe(time));

    beforeEach(async () => {
        await server.setTime(new Date(2027, 0, 13, 19, 0).getTime());
        device = await launchApp((await server.createProgram({ timezone })).member);
        await waitForFirstReminder(TONIGHT);
    });

    it("is skipped at 20:00 after a check-in at 19:00, and tomorrow's remains", async () => {
        await saveCheckIn();
        await waitForFirstReminder(TONIGHT + DAY_MS);
    });

    it('is refilled on resume', async () => {
        await device.setAppState('background');
        await device.advanceTime(10 * DAY_MS);
        await device.setAppState('active');
        await waitForFirstReminder(TONIGHT + 10 * DAY_MS);
        expect(listReminderTimes(device)).toHaveLength(30);
    });

    it('moves to the chosen time', async () => {
        await pressButton('Account');
        await pressButton(/Reminder time/);
        fireEvent.changeText(screen.getByTestId('date-picker'), '21:30');
        await waitForFirstReminder(new Date(2027, 0, 13, 21, 30).getTime());
    });

    it('is cancelled by its switch', async () => {
        await pressButton('Account');
        await pressControl('switch', 'Check-in reminder');
        await waitForFirstReminder(undefined);
    });

    it('opens the check-in form when tapped', async () => {
        const { notifications } = device.services;
        const [reminder] = notifications.scheduled.values();
        await act(async () => notifications.tapNotification(reminder?.data ?? {}));
        expect(await screen.findByRole('button', { name: 'Save check-in' })).toBeOnTheScreen();
    });

    it('does not move the answers of an open weekly form into the daily one', async () => {
        await openWeeklyForm();
        await fillField(NOTE_LABEL, 'About my week');
        const { notifications } = device.services;
        const [reminder] = notifications.scheduled.values();
        await act(async () => notifications.tapNotification(reminder?.data ?? {}));
        await screen.findByText('How is your mood?');
        expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
    });
});
