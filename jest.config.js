const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    '@noble',
    'victory',
];

const IGNORED_DIRECTORIES = ['<rootDir>/server/', '<rootDir>/dist/'];

function createNativeProject({ displayName, platform, testMatch }) {
    return {
        displayName,
        preset: `jest-expo/${platform}`,
        testMatch,
        testEnvironment: '<rootDir>/test/support/nativeEnvironment.js',
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFiles: ['react-native-gesture-handler/jestSetup.js'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
        modulePathIgnorePatterns: IGNORED_DIRECTORIES,
        transformIgnorePatterns: [
            `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
    };
}

const platformProjects = ['ios', 'android'].flatMap((platform) => [
    createNativeProject({
        displayName: platform,
        platform,
        testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}', '<rootDir>/*.test.{ts,tsx}'],
    }),
    createNativeProject({
        displayName: `acceptance-${platform}`,
        platform,
        testMatch: ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
    }),
]);

module.exports = {
    // The first test of a file also loads React Native's modules, which are required lazily.
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1GB',
    projects: [
        ...platformProjects,
        createNativeProject({
            displayName: 'faults',
            platform: 'ios',
            testMatch: ['<rootDir>/test/faults/**/*.test.ts'],
        }),
        {
            displayName: 'build',
            testMatch: ['<rootDir>/test/build/**/*.test.ts'],
            modulePathIgnorePatterns: IGNORED_DIRECTORIES,
        },
    ],
};
