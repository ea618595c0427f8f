import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.handrail.mobile';
const BRAND_COLOR = '#0b66f0';

const androidMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

// Without this check the build would succeed, and the app would stop at launch.
if (
    process.env.EAS_BUILD_PROFILE === 'production' &&
    !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
    throw new Error('The production build profile requires an https EXPO_PUBLIC_API_URL.');
}

const config: ExpoConfig = {
    name: 'Handrail',
    slug: 'handrail',
    scheme: 'handrail',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: false,
        infoPlist: {
            // Local networking admits the development server. A release build refuses http itself.
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: BRAND_COLOR,
        },
        // A backup would restore the encrypted cache without the Keystore key that decrypts it.
        allowBackup: false,
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
        // Expo's template and libraries declare these, and no feature uses them.
        blockedPermissions: [
            'android.permission.ACCESS_BACKGROUND_LOCATION',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_IMAGES',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 120,
                backgroundColor: '#f3f5f9',
                dark: { image: './assets/splash-icon.png', backgroundColor: '#080b10' },
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Handrail shares your location with your team only while you are checked in to a place and the app is open.',
                motionUsagePermission: 'Handrail never reads your motion activity.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
            },
        ],
        [
            'expo-local-authentication',
            { faceIDPermission: 'Handrail uses Face ID to unlock the app.' },
        ],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
        ['expo-secure-store', { configureAndroidBackup: false }],
        ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
        '@react-native-community/datetimepicker',
    ],
    // Android crashes when it mounts a map without a key, so the app reads this flag first.
    extra: { hasAndroidMapsApiKey: Boolean(androidMapsApiKey) },
};

export default config;
