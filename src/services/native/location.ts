import * as Location from 'expo-location';
import type { LocationProvider } from '../types/location';

export const nativeLocation: LocationProvider = {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    isEnabled: () => Location.hasServicesEnabledAsync(),
    async getPosition() {
        const { coords } = await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
        });
        return {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy === null ? null : Math.round(coords.accuracy),
        };
    },
};
