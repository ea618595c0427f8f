import { HelpScreen } from '@/screens/HelpScreen';
import { Stack, type FeatureScreens } from '../stack';

const helpScreen = <Stack.Screen name="Help" component={HelpScreen} />;

export const checkInScreens: FeatureScreens = { signedOut: helpScreen, signedIn: helpScreen };
