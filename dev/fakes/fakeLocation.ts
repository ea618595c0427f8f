import type { LocationPermission, LocationProvider, PositionFix } from '@/services/types/location';

export interface FakeLocation extends LocationProvider {
    permission: LocationPermission;
    /** The user's answer to the system prompt. */
    promptResult: LocationPermission;
    areServicesEnabled: boolean;
    /** With null, `getPosition` stays pending. */
    position: PositionFix | null;
    readCount: number;
}

export function createFakeLocation(): FakeLocation {
    const location: FakeLocation = {
        permission: 'undetermined',
        promptResult: 'granted',
        areServicesEnabled: true,
        position: { lat: 40.7359, lng: -73.9911, accuracyM: 20 },
        readCount: 0,
        getPermission: async () => location.permission,
        isEnabled: async () => location.areServicesEnabled,
        async requestPermission() {
            if (location.permission === 'undetermined') {
                location.permission = location.promptResult;
            }
            return location.permission;
        },
        async getPosition() {
            location.readCount += 1;
            return location.position ?? new Promise(() => undefined);
        },
    };
    return location;
}
