import * as Location from 'expo-location';
import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getCurrentPositionAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

it('requests the foreground permission', async () => {
    expect(await nativeLocation.requestPermission()).toBe('granted');
});

it.each([
    [19.6, 20],
    [null, null],
    [-1, null],
])('reports an accuracy of %s as %s', async (accuracy, expected) => {
    const coords = { latitude: 40.7, longitude: -73.9, accuracy };
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
        coords,
    } as Location.LocationObject);
    expect(await nativeLocation.getPosition()).toEqual({
        lat: 40.7,
        lng: -73.9,
        accuracyM: expected,
    });
});
