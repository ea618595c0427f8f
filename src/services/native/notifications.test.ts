import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { LOW: 4, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const notifications = createNativeNotifications();
const reminder = { id: 'r1', title: 'Title', body: 'Body', date: new Date(2027, 0, 11), data: {} };

beforeEach(() => jest.clearAllMocks());

it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
])('reads the status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
    expo.getPermissionsAsync.mockResolvedValue({
        status,
        canAskAgain,
    } as ExpoNotifications.NotificationPermissionsStatus);
    expect(await notifications.getPermission()).toBe(expected);
});

it('returns the device token with its platform', async () => {
    expo.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc123' });
    expect(await notifications.getPushToken()).toEqual({ token: 'abc123', platform: Platform.OS });
});

it('returns no token on a build that cannot receive pushes', async () => {
    expo.getDevicePushTokenAsync.mockRejectedValue(new Error('No FCM configuration.'));
    expect(await notifications.getPushToken()).toBeNull();
});

it('creates the channels that the server names, on Android only', async () => {
    await notifications.getPushToken();
    const channelIds = expo.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ['default', 'quiet'] : []);
});

it('schedules a notification for its date', async () => {
    await notifications.replaceScheduled([reminder]);
    expect(expo.scheduleNotificationAsync.mock.calls).toMatchObject([
        [{ identifier: 'r1', trigger: { type: 'date', date: reminder.date } }],
    ]);
});

it('leaves nothing scheduled when a cancellation overlaps a refill', async () => {
    let scheduledCount = 0;
    expo.scheduleNotificationAsync.mockImplementation(async () => String((scheduledCount += 1)));
    expo.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
        scheduledCount = 0;
    });
    await Promise.all([
        notifications.replaceScheduled([reminder, { ...reminder, id: 'r2' }]),
        notifications.replaceScheduled([]),
    ]);
    expect(scheduledCount).toBe(0);
});

it('reports the tap that launched the app to the first subscriber only', () => {
    const data = { notificationId: 'n1' };
    const response = { notification: { request: { content: { data } } } };
    expo.getLastNotificationResponse.mockReturnValue(
        response as unknown as ExpoNotifications.NotificationResponse,
    );
    expo.clearLastNotificationResponse.mockImplementation(() => {
        expo.getLastNotificationResponse.mockReturnValue(null);
    });

    const listener = jest.fn();
    notifications.subscribeToTaps(listener)();
    notifications.subscribeToTaps(listener)();
    expect(listener.mock.calls).toEqual([[data]]);
});
