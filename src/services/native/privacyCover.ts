import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { PrivacyCover } from '../types/privacyCover';

const MAXIMUM_BLUR_INTENSITY = 1;

/** On Android, only the flag that blocks screenshots also blanks the app switcher's preview. */
async function secureAndroidWindow(): Promise<void> {
    // The library ignores a repeated call, but a recreated activity has a window without the flag.
    await ScreenCapture.allowScreenCaptureAsync();
    await ScreenCapture.preventScreenCaptureAsync();
}

export const nativePrivacyCover: PrivacyCover = {
    enable: () =>
        Platform.OS === 'ios'
            ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
            : secureAndroidWindow(),
    disable: () =>
        Platform.OS === 'ios'
            ? ScreenCapture.disableAppSwitcherProtectionAsync()
            : ScreenCapture.allowScreenCaptureAsync(),
};
