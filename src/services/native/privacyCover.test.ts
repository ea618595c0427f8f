import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { nativePrivacyCover } from './privacyCover';

jest.mock('expo-screen-capture', () => ({
    enableAppSwitcherProtectionAsync: jest.fn(),
    disableAppSwitcherProtectionAsync: jest.fn(),
    preventScreenCaptureAsync: jest.fn(),
    allowScreenCaptureAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

it("turns on the platform's app-switcher protection", async () => {
    await nativePrivacyCover.enable();
    expect(
        isIos
            ? ScreenCapture.enableAppSwitcherProtectionAsync
            : ScreenCapture.preventScreenCaptureAsync,
    ).toHaveBeenCalled();
});

it("turns off the platform's app-switcher protection", async () => {
    await nativePrivacyCover.disable();
    expect(
        isIos
            ? ScreenCapture.disableAppSwitcherProtectionAsync
            : ScreenCapture.allowScreenCaptureAsync,
    ).toHaveBeenCalled();
});
