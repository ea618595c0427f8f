export type BiometricKind = 'face' | 'fingerprint';
export type BiometricResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
    /** Resolves to null when the device has no sensor or nothing is enrolled. */
    getEnrolledKind(): Promise<BiometricKind | null>;
    authenticate(promptMessage: string): Promise<BiometricResult>;
}
