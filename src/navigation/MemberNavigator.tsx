import type { ReactElement } from 'react';
import { renderFeatureScreens } from './featureScreens';
import { MemberTabs } from './MemberTabs';
import { Stack, STACK_OPTIONS } from './stack';

export function MemberNavigator(): ReactElement {
    return (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="MemberTabs" component={MemberTabs} />
            {renderFeatureScreens('member')}
            {renderFeatureScreens('signedIn')}
        </Stack.Navigator>
    );
}
