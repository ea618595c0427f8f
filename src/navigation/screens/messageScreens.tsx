import { ConversationScreen } from '@/screens/staff/ConversationScreen';
import { Stack, type FeatureScreens } from '../stack';

export const messageScreens: FeatureScreens = {
    staff: <Stack.Screen name="Conversation" component={ConversationScreen} />,
};
