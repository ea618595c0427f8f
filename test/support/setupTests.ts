import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

declare const nodeNetworkGlobals: Record<string, unknown>;

for (const [name, value] of Object.entries(nodeNetworkGlobals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// `findBy*` and `waitFor` can include a server round trip and a screen's first module load, on
// a busy two-core machine.
configure({ asyncUtilTimeout: 30_000 });

// TanStack Query cannot cancel the 1,000 ms delay before a retry, and Jest force-exits a worker that
// is still running 500 ms after its last test.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearInterval: (timer) => clearInterval(timer),
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => ({
    ...jest.requireActual<object>('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));

jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. FlashList renders the rows that fit, so the viewport fits 100 of them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 10_000 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 10_000 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// An icon whose font is not loaded sets state after the test's render has returned.
jest.mock('expo-font', () => ({
    ...jest.requireActual<object>('expo-font'),
    isLoaded: () => true,
}));
