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

beforeEach(() => jest.clearAllMocks());

it("turns on the platform's app-switcher protection", async () => {
    await nativePrivacyCover.enable();
    expect(
        isIos
            ? ScreenCapture.enableAppSwitcherProtectionAsync
            : ScreenCapture.preventScreenCaptureAsync,
    ).toHaveBeenCalled();
});

if (!isIos) {
    it('releases the earlier request first, so that a recreated activity is protected', async () => {
        const callNames: string[] = [];
        jest.mocked(ScreenCapture.allowScreenCaptureAsync).mockImplementationOnce(async () => {
            callNames.push('allow');
        });
        jest.mocked(ScreenCapture.preventScreenCaptureAsync).mockImplementationOnce(async () => {
            callNames.push('prevent');
        });
        await nativePrivacyCover.enable();
        expect(callNames).toEqual(['allow', 'prevent']);
    });
}

it("turns off the platform's app-switcher protection", async () => {
    await nativePrivacyCover.disable();
    expect(
        isIos
            ? ScreenCapture.disableAppSwitcherProtectionAsync
            : ScreenCapture.allowScreenCaptureAsync,
    ).toHaveBeenCalled();
});
