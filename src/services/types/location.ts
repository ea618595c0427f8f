export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface PositionFix {
    lat: number;
    lng: number;
    accuracyM: number | null;
}

/** Foreground location only. */
export interface LocationProvider {
    getPermission(): Promise<LocationPermission>;
    requestPermission(): Promise<LocationPermission>;
    isEnabled(): Promise<boolean>;
    /** Can stay pending indefinitely, so callers apply a timeout. */
    getPosition(): Promise<PositionFix>;
}
