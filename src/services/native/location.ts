import * as Location from 'expo-location';
import type { LocationProvider } from '../types/location';

export const nativeLocation: LocationProvider = {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    isEnabled: () => Location.hasServicesEnabledAsync(),
    async getPosition() {
        const { coords } = await Location.getCurrentPositionAsync({
            // Balanced gets no fix on an Android phone that has network location turned off.
            accuracy: Location.Accuracy.High,
            // The dialog would interrupt the member at every periodic fix.
            mayShowUserSettingsDialog: false,
        });
        const { latitude, longitude, accuracy } = coords;
        return {
            lat: latitude,
            lng: longitude,
            // iOS reports an unknown accuracy as a negative number.
            accuracyM: accuracy === null || accuracy < 0 ? null : Math.round(accuracy),
        };
    },
};
