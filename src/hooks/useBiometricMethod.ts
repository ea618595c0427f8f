import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { useServices } from '@/services/ServicesContext';
import type { BiometricKind } from '@/services/types/biometrics';

export interface BiometricMethod {
    /** Completes "Unlock with …". */
    name: string;
    icon: IconName;
}

const isAndroid = Platform.OS === 'android';

const METHODS: Record<BiometricKind, BiometricMethod> = {
    face: { name: isAndroid ? 'your face' : 'Face ID', icon: 'scan-outline' },
    fingerprint: { name: isAndroid ? 'your fingerprint' : 'Touch ID', icon: 'finger-print' },
};

/** Null when nothing is enrolled, and undefined until that is known. Rechecked on each resume. */
export function useBiometricMethod(): BiometricMethod | null | undefined {
    const { biometrics, appState } = useServices();
    const [kind, setKind] = useState<BiometricKind | null>();

    useEffect(() => {
        function loadKind(): void {
            biometrics.getEnrolledKind().then(setKind, () => setKind(null));
        }
        loadKind();
        return appState.subscribe((state) => {
            if (state === 'active') {
                loadKind();
            }
        });
    }, [appState, biometrics]);

    return kind && METHODS[kind];
}
