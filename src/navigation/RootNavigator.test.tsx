import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { StackScreenProps } from './types';

// The stubs print their route, so these tests do not depend on the real screens' requests.
jest.mock('./screens/accountScreens', () => {
    const { Text } = jest.requireActual<typeof import('react-native')>('react-native');
    const { Stack } = jest.requireActual<typeof import('./stack')>('./stack');
    function RouteStub({ route }: StackScreenProps<'AcceptInvite' | 'ResetPassword'>) {
        return <Text>{`${route.name} ${route.params.token}`}</Text>;
    }
    return {
        accountScreens: {
            // A getter, because this factory runs before the JSX runtime is imported.
            get signedOut() {
                return (
                    <>
                        <Stack.Screen name="AcceptInvite" component={RouteStub} />
                        <Stack.Screen name="ResetPassword" component={RouteStub} />
                    </>
                );
            },
        },
    };
});

describe('deep links while signed out', () => {
    it('opens the link that launched the app', async () => {
        const services = createFakeServices();
        services.links.initialUrl = 'handrail://invite#abc';
        render(<App services={services} />);
        expect(await screen.findByText('AcceptInvite abc')).toBeOnTheScreen();
    });

    it('opens a link that arrives while the app runs', async () => {
        const services = createFakeServices();
        render(<App services={services} />);
        await screen.findByRole('heading', { name: 'Handrail' });
        act(() => services.links.receiveUrl('handrail://reset-password#xyz'));
        expect(await screen.findByText('ResetPassword xyz')).toBeOnTheScreen();
    });
});
