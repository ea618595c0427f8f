import * as LocalAuthentication from 'expo-local-authentication';
import { nativeBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
    AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
    isEnrolledAsync: jest.fn(),
    supportedAuthenticationTypesAsync: jest.fn(),
    authenticateAsync: jest.fn(),
}));

const library = jest.mocked(LocalAuthentication);
const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;

it.each([
    [false, [FINGERPRINT], null],
    [true, [FINGERPRINT], 'fingerprint'],
    [true, [FACIAL_RECOGNITION], 'face'],
])('maps enrolment %s of types %j to %s', async (isEnrolled, types, expected) => {
    library.isEnrolledAsync.mockResolvedValue(isEnrolled);
    library.supportedAuthenticationTypesAsync.mockResolvedValue(types);
    expect(await nativeBiometrics.getEnrolledKind()).toBe(expected);
});

it("does not accept the device's passcode", async () => {
    library.authenticateAsync.mockResolvedValue({ success: true });
    await nativeBiometrics.authenticate('Unlock');
    expect(library.authenticateAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ disableDeviceFallback: true }),
    );
});

it.each([
    ['user_cancel', 'cancelled'],
    ['lockout', 'unavailable'],
    ['not_enrolled', 'unavailable'],
    ['authentication_failed', 'failed'],
] as const)('reports the error %s as %s', async (error, expected) => {
    library.authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await nativeBiometrics.authenticate('Unlock')).toBe(expected);
});
