import type { ReactElement } from 'react';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { renderFeatureScreens } from './featureScreens';
import { Stack, STACK_OPTIONS } from './stack';
import { StaffTabs } from './StaffTabs';

export function StaffNavigator(): ReactElement {
    const { user } = useCurrentUser();
    return (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="StaffTabs" component={StaffTabs} />
            {renderFeatureScreens('staff')}
            {user.role === 'admin' && renderFeatureScreens('admin')}
            {renderFeatureScreens('signedIn')}
        </Stack.Navigator>
    );
}
