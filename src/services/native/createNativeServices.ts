import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import type { Services } from '../types/services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { resolveApiBaseUrl } from './apiBaseUrl';
import { nativeAppState } from './appState';
import { nativeBiometrics } from './biometrics';
import { nativeCipher } from './cipher';
import { nativeClipboard } from './clipboard';
import { nativeClock } from './clock';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { NativeMap } from './NativeMap';
import { createNativeNetworkMonitor, createNativeSocket } from './network';
import { createNativeNotifications } from './notifications';
import { nativePrivacyCover } from './privacyCover';
import { nativeKeyValueStorage, nativeSecureStorage } from './storage';

export function createNativeServices(): Services {
    const apiBaseUrl = resolveApiBaseUrl({
        configuredUrl: process.env.EXPO_PUBLIC_API_URL,
        metroHostUri: Constants.expoConfig?.hostUri,
        isDevelopment: __DEV__,
    });
    return {
        apiBaseUrl,
        fetch: (request) => fetch(request),
        createSocket: createNativeSocket,
        secureStorage: nativeSecureStorage,
        keyValueStorage: nativeKeyValueStorage,
        cipher: nativeCipher,
        clock: nativeClock,
        network: createNativeNetworkMonitor(apiBaseUrl),
        appState: nativeAppState,
        haptics: nativeHaptics,
        clipboard: nativeClipboard,
        links: nativeLinks,
        biometrics: nativeBiometrics,
        privacyCover: nativePrivacyCover,
        location: nativeLocation,
        notifications: createNativeNotifications(),
        files: nativeFiles,
        Map: NativeMap,
        DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
        hideSplashScreen: () => SplashScreen.hide(),
    };
}
