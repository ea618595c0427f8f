import type { BiometricKind, BiometricResult, Biometrics } from '@/services/types/biometrics';

export interface FakeBiometrics extends Biometrics {
    enrolledKind: BiometricKind | null;
    nextResult: BiometricResult;
    promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
    const biometrics: FakeBiometrics = {
        enrolledKind: 'face',
        nextResult: 'success',
        promptCount: 0,
        getEnrolledKind: async () => biometrics.enrolledKind,
        async authenticate() {
            biometrics.promptCount += 1;
            return biometrics.enrolledKind ? biometrics.nextResult : 'unavailable';
        },
    };
    return biometrics;
}
