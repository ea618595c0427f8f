import type { Services } from '@/services/types/services';
import { createFakeAppState } from './fakeAppState';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFiles } from './fakeFiles';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { FakeMap } from './FakeMap';
import {
    createFakeNetwork,
    createUnreachableSocket,
    wrapFetch,
    wrapSocketFactory,
} from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePrivacyCover } from './fakePrivacyCover';
import { createFakeStorage } from './fakeStorage';
import { createWebCryptoCipher } from './webCryptoCipher';

function createControllableServices() {
    return {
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
    };
}

/** One fake device. Mounting `App` again with the same object simulates a restart. */
export type FakeServices = Services & ReturnType<typeof createControllableServices>;

export function createFakeServices<TOverrides extends Partial<Services> = object>(
    overrides: TOverrides = {} as TOverrides,
): FakeServices & TOverrides {
    const defaults: FakeServices = {
        ...createControllableServices(),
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
