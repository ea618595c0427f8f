import { NotificationsScreen } from '@/screens/account/NotificationsScreen';
import { PlaceCheckInScreen } from '@/screens/member/PlaceCheckInScreen';
import { Stack, type FeatureScreens } from '../stack';

export const notificationScreens: FeatureScreens = {
    signedIn: <Stack.Screen name="Notifications" component={NotificationsScreen} />,
    member: <Stack.Screen name="PlaceCheckIn" component={PlaceCheckInScreen} />,
};
