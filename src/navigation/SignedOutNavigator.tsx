import type { ReactElement } from 'react';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { renderFeatureScreens } from './featureScreens';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator(): ReactElement {
    return (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            {renderFeatureScreens('signedOut')}
        </Stack.Navigator>
    );
}
