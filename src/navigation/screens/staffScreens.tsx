import { MemberDetailScreen } from '@/screens/staff/MemberDetailScreen';
import { Stack, type FeatureScreens } from '../stack';

export const staffScreens: FeatureScreens = {
    staff: <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />,
};
