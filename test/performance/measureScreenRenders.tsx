import { NavigationContainer } from '@react-navigation/native';
import { cleanupAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { measureRenders } from 'reassure';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ServicesProvider } from '@/services/ServicesContext';
import { SessionProvider } from '@/session/SessionProvider';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { renderSignedIn } from '../support/renderSignedIn';

const WARMUP_RUN_COUNT = 5;

/** Measures the renders of `element` in a session with an empty cache, until `scenario` resolves. */
export async function measureScreenRenders(
    element: ReactElement,
    sessionOptions: Parameters<typeof renderSignedIn>[1],
    scenario: () => Promise<unknown>,
): Promise<void> {
    let services: FakeServices;
    await measureRenders(element, {
        warmupRuns: WARMUP_RUN_COUNT,
        async beforeEach() {
            services = await renderSignedIn(<></>, sessionOptions);
            // Otherwise a list that is small enough to persist would start from the cache.
            services.keyValueStorage.setWritesFailing(true);
            await cleanupAsync();
        },
        wrapper: ({ children }) => (
            <ServicesProvider services={services}>
                <SessionProvider>
                    <NavigationContainer>
                        <OverlayProvider>{children}</OverlayProvider>
                    </NavigationContainer>
                </SessionProvider>
            </ServicesProvider>
        ),
        scenario,
    });
}
