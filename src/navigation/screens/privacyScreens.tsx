import { DataAccessScreen } from '@/screens/account/DataAccessScreen';
import { DataDeletionScreen } from '@/screens/account/DataDeletionScreen';
import { DeletionRequestsScreen } from '@/screens/admin/DeletionRequestsScreen';
import { Stack, type FeatureScreens } from '../stack';

export const privacyScreens: FeatureScreens = {
    signedIn: <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />,
    member: <Stack.Screen name="DataAccess" component={DataAccessScreen} />,
    admin: <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />,
};
