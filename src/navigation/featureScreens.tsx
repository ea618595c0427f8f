import type { ReactElement } from 'react';
import { accountScreens } from './screens/accountScreens';
import { adminScreens } from './screens/adminScreens';
import { checkInScreens } from './screens/checkInScreens';
import { messageScreens } from './screens/messageScreens';
import { notificationScreens } from './screens/notificationScreens';
import { privacyScreens } from './screens/privacyScreens';
import { staffScreens } from './screens/staffScreens';
import { writingScreens } from './screens/writingScreens';
import { Stack, type FeatureScreens } from './stack';

const FEATURES = [
    accountScreens,
    adminScreens,
    checkInScreens,
    messageScreens,
    notificationScreens,
    privacyScreens,
    staffScreens,
    writingScreens,
];

export function renderFeatureScreens(audience: keyof FeatureScreens): ReactElement[] {
    return FEATURES.map((feature, index) => (
        <Stack.Group key={index}>{feature[audience]}</Stack.Group>
    ));
}
