import * as LocalAuthentication from 'expo-local-authentication';
import type { Biometrics } from '../types/biometrics';

const CANCELLATION_ERRORS = ['user_cancel', 'user_fallback', 'system_cancel', 'app_cancel'];
const UNAVAILABILITY_ERRORS = ['not_enrolled', 'not_available', 'passcode_not_set', 'lockout'];

export const nativeBiometrics: Biometrics = {
    async getEnrolledKind() {
        if (!(await LocalAuthentication.isEnrolledAsync())) {
            return null;
        }
        const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
        return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
            ? 'fingerprint'
            : 'face';
    },
    async authenticate(promptMessage) {
        // Housemates can know the device's passcode, so the fallback is the account's password.
        const result = await LocalAuthentication.authenticateAsync({
            promptMessage,
            disableDeviceFallback: true,
            cancelLabel: 'Cancel',
            fallbackLabel: '',
        });
        if (result.success) {
            return 'success';
        }
        if (CANCELLATION_ERRORS.includes(result.error)) {
            return 'cancelled';
        }
        return UNAVAILABILITY_ERRORS.includes(result.error) ? 'unavailable' : 'failed';
    },
};
