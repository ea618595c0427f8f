import type { Services } from '@/services/types/services';
import { createFakeAppState, type FakeAppState } from './fakeAppState';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock, type FakeClock } from './fakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { FakeMap } from './FakeMap';
import {
    createFakeNetwork,
    type FakeNetwork,
    createUnreachableSocket,
    wrapFetch,
    wrapSocketFactory,
} from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePrivacyCover, type FakePrivacyCover } from './fakePrivacyCover';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createWebCryptoCipher } from './webCryptoCipher';

/** One fake device. Mounting `App` again with the same object simulates a restart. */
export interface FakeServices extends Services {
    secureStorage: FakeStorage;
    keyValueStorage: FakeStorage;
    clock: FakeClock;
    network: FakeNetwork;
    appState: FakeAppState;
    links: FakeLinks;
    files: FakeFiles;
    biometrics: FakeBiometrics;
    privacyCover: FakePrivacyCover;
    location: FakeLocation;
    notifications: FakeNotifications;
}

export function createFakeServices<TOverrides extends Partial<Services> = object>(
    overrides: TOverrides = {} as TOverrides,
): FakeServices & TOverrides {
    const defaults: FakeServices = {
        secureStorage: createFakeStorage(),
        keyValueStorage: createFakeStorage(),
        clock: createFakeClock(),
        network: createFakeNetwork(),
        appState: createFakeAppState(),
        links: createFakeLinks(),
        files: createFakeFiles(),
        biometrics: createFakeBiometrics(),
        privacyCover: createFakePrivacyCover(),
        location: createFakeLocation(),
        notifications: createFakeNotifications(),
        apiBaseUrl: 'http://localhost:4000',
        fetch: (request) => fetch(request),
        createSocket: createUnreachableSocket,
        cipher: createWebCryptoCipher(),
        clipboard: createFakeClipboard(),
        haptics: { playSelection: () => undefined, playSuccess: () => undefined },
        hideSplashScreen: () => undefined,
        Map: FakeMap,
        DatePicker: FakeDatePicker,
    };
    const services = { ...defaults, ...overrides };
    return {
        ...services,
        fetch: wrapFetch(services.fetch, services.network),
        createSocket: wrapSocketFactory(services.createSocket, services.network),
    };
}
