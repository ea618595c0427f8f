import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { measureRenders } from 'reassure';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { MessagesScreen } from '@/screens/member/MessagesScreen';
import { ServicesProvider } from '@/services/ServicesContext';
import { SessionProvider } from '@/session/SessionProvider';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { renderSignedIn } from '../support/renderSignedIn';
import { createMessage, MEMBER_ID } from '../support/socketFixture';

// A phone's viewport. In the default one, the start of the list is in view and loads another page.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

/** The stub serves the whole thread in one response, where the server would send 50 messages. */
function measureThread(messageCount: number, interact?: () => void) {
    const items = Array.from({ length: messageCount }, (_, index) =>
        createMessage(messageCount - index, { readBy: [MEMBER_ID] }),
    );
    let services: FakeServices;
    return measureRenders(<MessagesScreen />, {
        warmupRuns: 5,
        async beforeEach() {
            services = await renderSignedIn(<></>, {
                responses: { [`GET /members/${MEMBER_ID}/messages`]: { items, nextCursor: null } },
            });
            await screen.unmountAsync();
        },
        wrapper: ({ children }: { children: ReactElement }) => (
            <ServicesProvider services={services}>
                <SessionProvider>
                    <NavigationContainer>
                        <OverlayProvider>{children}</OverlayProvider>
                    </NavigationContainer>
                </SessionProvider>
            </ServicesProvider>
        ),
        async scenario() {
            await screen.findByText(`Message ${messageCount}`);
            interact?.();
        },
    });
}

it.each([50, 5_000])('Thread with %i messages', async (messageCount) => {
    await measureThread(messageCount);
});

it('Thread with 5000 messages, then 20 keystrokes', async () => {
    await measureThread(5_000, () => {
        const composer = screen.getByLabelText('Message your care team');
        for (let length = 1; length <= 20; length += 1) {
            fireEvent.changeText(composer, 'a'.repeat(length));
        }
    });
});
