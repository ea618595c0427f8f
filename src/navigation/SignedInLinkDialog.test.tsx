import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui/Text';
import { renderSignedIn } from '../../test/support/renderSignedIn';
import { SignedInLinkDialog } from './SignedInLinkDialog';
import { Stack, STACK_OPTIONS } from './stack';

it('SignedInLinkDialog leads to Account, where the user can sign out', async () => {
    await renderSignedIn(
        <>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
                <Stack.Screen name="MemberTabs">{() => null}</Stack.Screen>
                <Stack.Screen name="Account">{() => <Text>Sign out</Text>}</Stack.Screen>
            </Stack.Navigator>
            <SignedInLinkDialog link={{ kind: 'invite', token: 'abc' }} onCancel={jest.fn()} />
        </>,
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Go to Account' }));

    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});
