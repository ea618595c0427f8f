import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CurrentUser, Organization, User } from '@/api/types';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { SessionProvider } from '@/session/SessionProvider';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { storeSession } from '../../dev/storeSession';
import { disableActEnvironment } from './disableActEnvironment';
import { renderWithProviders } from './renderWithProviders';

/** Monday, January 11, at 18:24 in the organization's zone. */
const START_TIME = '2027-01-11T23:24:00.000Z';
const ORGANIZATION_ID = '00000000-0000-4000-8000-000000000001';

const DEFAULT_USER: User = {
    id: '00000000-0000-4000-8000-000000000002',
    orgId: ORGANIZATION_ID,
    role: 'member',
    status: 'active',
    email: 'jordan@example.com',
    displayName: 'Jordan Reyes',
    houseId: null,
    houseName: null,
    coachId: null,
    coachName: null,
    createdAt: '2026-10-01T12:00:00.000Z',
};

const DEFAULT_ORGANIZATION: Organization = {
    id: ORGANIZATION_ID,
    name: 'Riverside Recovery',
    timezone: 'America/New_York',
    placeCheckinEnabled: false,
    weeklyCheckinEnabled: true,
    weeklyDueWeekday: 7,
    crisisPhone: '988',
    emergencyPhone: '911',
    programPhone: null,
    utcOffsets: [{ startsAt: '2026-01-01T00:00:00.000Z', offsetMinutes: -300 }],
};

interface RenderSignedInOptions {
    user?: Partial<User>;
    organization?: Partial<Organization>;
    /** JSON bodies by `METHOD /path`. Any other request fails as a network error. */
    responses?: Record<string, unknown>;
}

function createStubFetch(
    responses: Record<string, unknown>,
): (request: Request) => Promise<Response> {
    return async (request) => {
        const key = `${request.method} ${new URL(request.url).pathname}`;
        if (!(key in responses)) {
            throw new TypeError(`responses has no entry for ${key}.`);
        }
        return Response.json(responses[key]);
    };
}

/** Renders `element` inside a session and a navigation container, without a server. */
export async function renderSignedIn(
    element: ReactElement,
    { user, organization, responses }: RenderSignedInOptions = {},
): Promise<FakeServices> {
    disableActEnvironment();
    const currentUser: CurrentUser = {
        user: { ...DEFAULT_USER, ...user },
        organization: { ...DEFAULT_ORGANIZATION, ...organization },
    };
    const services = createFakeServices({
        fetch: createStubFetch({ 'GET /me': currentUser, ...responses }),
    });
    services.clock.setTime(START_TIME);
    await storeSession(services, { token: 'test-token', currentUser });

    renderWithProviders(
        <SessionProvider>
            <NavigationContainer>
                <OverlayProvider>
                    <View testID="session-root">{element}</View>
                </OverlayProvider>
            </NavigationContainer>
        </SessionProvider>,
        services,
    );
    await screen.findByTestId('session-root', { includeHiddenElements: true });
    return services;
}
